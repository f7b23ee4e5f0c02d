import { useMemo, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { formatDate } from '@/shared/format/dates';
import { formatDuration } from '@/shared/format/times';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { FormCodeField } from '@/shared/ui/form/FormCodeField';
import { FormPickerField } from '@/shared/ui/form/FormPickerField';
import { FormTimeField } from '@/shared/ui/form/FormTimeField';
import type { Day } from '../model/rows';
import type { StopValues } from '../model/stopForm';
import { dayOptions } from './dayLabels';
import { PlaceField } from './PlaceField';
import { TitleField } from './TitleField';

const DURATIONS = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480].map((value) => ({
  value,
  label: formatDuration(value),
}));

interface VisitFieldsProps {
  form: UseFormReturn<StopValues>;
  days: readonly Day[];
  autoFocus: boolean;
  onSubmit: () => void;
}

export function VisitFields({ form, days, autoFocus, onSubmit }: VisitFieldsProps): ReactNode {
  const { control } = form;
  const [dayDate, durationMin] = useWatch({ control, name: ['dayDate', 'durationMin'] });
  const [hadCode] = useState(() => form.getValues('confirmationCode') !== '');
  const [showsCode, setShowsCode] = useState(hadCode);
  const options = useMemo(() => dayOptions(days), [days]);
  const destination = days.find(({ date }) => date === dayDate)?.destination;

  return (
    <>
      <TitleField
        control={control}
        placeholder="What’s the plan?"
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      <PlaceField form={form} near={destination ?? days[0]?.destination} />
      <ChipRow>
        <FormPickerField
          control={control}
          name="dayDate"
          label="Day"
          appearance="chip"
          icon="calendar-outline"
          options={options}
          text={dayDate ? formatDate(dayDate) : undefined}
        />
        <FormTimeField control={control} name="time" label="Time" appearance="chip" clearable />
        <FormPickerField
          control={control}
          name="durationMin"
          label="Length"
          appearance="chip"
          icon="timer-sand"
          options={DURATIONS}
          text={durationMin ? formatDuration(durationMin) : undefined}
          clearable
        />
        {!showsCode && (
          <Chip
            label="Confirmation code"
            icon="ticket-confirmation-outline"
            onPress={() => setShowsCode(true)}
          />
        )}
      </ChipRow>
      {showsCode && (
        <FormCodeField control={control} name="confirmationCode" autoFocus={!hadCode} />
      )}
    </>
  );
}
