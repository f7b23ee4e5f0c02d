import { dayCount } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useToday } from '@/shared/time/useToday';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { DateField } from '@/shared/ui/DateField';
import { FieldPair } from '@/shared/ui/FieldPair';
import { datePresets, endDateFor } from '../model/datePresets';
import type { TripForm } from '../model/tripForm';

export function TripDatesFields({ form }: { form: TripForm }): ReactNode {
  const start = useController({ control: form.control, name: 'startDate' });
  const end = useController({ control: form.control, name: 'endDate' });
  const [startDate, endDate] = [start.field.value, end.field.value];
  const presets = datePresets(useToday(), startDate);
  const days = startDate && endDate ? dayCount({ startDate, endDate }) : 0;

  function pick(newStart: string | null, newEnd: string): void {
    start.field.onChange(newStart);
    end.field.onChange(newEnd);
    void form.trigger('endDate');
  }

  return (
    <>
      <FieldPair>
        <DateField
          label="Start date"
          value={startDate}
          error={start.fieldState.error?.message}
          onChange={(date) => pick(date, endDateFor(date, { startDate, endDate }))}
        />
        <DateField
          label="End date"
          value={endDate}
          error={end.fieldState.error?.message}
          hint={days > 0 ? countOf(days, 'day') : undefined}
          onChange={(date) => pick(startDate, date)}
        />
      </FieldPair>
      <ChipRow role="radiogroup" aria-label="Quick dates">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            selected={preset.startDate === startDate && preset.endDate === endDate}
            onPress={() => pick(preset.startDate, preset.endDate)}
          />
        ))}
      </ChipRow>
    </>
  );
}
