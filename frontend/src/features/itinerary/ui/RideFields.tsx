import { arrivalDayMark } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { DateField } from '@/shared/ui/DateField';
import { FieldPair } from '@/shared/ui/FieldPair';
import { FormCodeField } from '@/shared/ui/form/FormCodeField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { FormTimeField } from '@/shared/ui/form/FormTimeField';
import { Text } from '@/shared/ui/Text';
import { computeDatesAfterMove } from '../model/stopEdits';
import type { StopValues } from '../model/stopForm';
import { TitleField } from './TitleField';

export function RideFields({ form: { control } }: { form: UseFormReturn<StopValues> }): ReactNode {
  const departure = useController({ control, name: 'dayDate' });
  const arrival = useController({ control, name: 'arrivalDate' });
  const [time, arrivalTime, arrivalDayOffset] = useWatch({
    control,
    name: ['time', 'arrivalTime', 'arrivalDayOffset'],
  });
  const dates = {
    dayDate: departure.field.value,
    arrivalDate: arrival.field.value,
    arrivalDayOffset,
  };
  const dayMark = arrivalDayMark(dates);
  const mayBeOvernight = !dayMark && !!time && !!arrivalTime && arrivalTime < time;

  return (
    <>
      <FieldPair>
        <FormTextField control={control} name="fromName" label="From" autoCapitalize="words" />
        <FormTextField control={control} name="toName" label="To" autoCapitalize="words" />
      </FieldPair>
      <FieldPair>
        <DateField
          label="Departure date"
          value={dates.dayDate}
          onChange={(date) => {
            departure.field.onChange(date);
            arrival.field.onChange(computeDatesAfterMove(dates, date).arrivalDate);
          }}
        />
        <FormTimeField control={control} name="time" label="Departure time" clearable />
      </FieldPair>
      <FieldPair>
        <DateField
          label="Arrival date"
          value={dates.arrivalDate ?? dates.dayDate}
          hint={dayMark ?? undefined}
          error={arrival.fieldState.error?.message}
          onChange={arrival.field.onChange}
        />
        <FormTimeField control={control} name="arrivalTime" label="Arrival time" clearable />
      </FieldPair>
      <Text variant="secondary" tone={mayBeOvernight ? 'warn' : 'quiet'}>
        {mayBeOvernight
          ? 'It arrives at an earlier hour than it leaves. If it runs overnight, change the arrival date.'
          : 'Enter local times at each end, as on the ticket.'}
      </Text>
      <FormCodeField control={control} name="confirmationCode" />
      <TitleField control={control} placeholder="Carrier and number" />
    </>
  );
}
