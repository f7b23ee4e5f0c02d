import type { CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { formatDate, formatRelativeDate } from '../format/dates';
import { useToday } from '../time/useToday';
import { DateTimeTrigger } from './DateTimeTrigger';
import { PickedValue, type PickedFieldProps } from './PickedValue';

export interface DateFieldProps extends PickedFieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  min?: CalendarDate;
  max?: CalendarDate;
}

export function DateField(props: DateFieldProps): ReactNode {
  const today = useToday();
  const isChip = props.appearance === 'chip';
  const inWords = (date: CalendarDate): string =>
    isChip ? formatRelativeDate(date, today) : formatDate(date, 'shortWithYear');
  const text = props.value ? inWords(props.value) : undefined;
  return (
    <PickedValue
      icon="calendar-outline"
      {...props}
      text={text}
      renderTrigger={(face) => (
        <DateTimeTrigger {...props} mode="date" text={text} suggested={props.min ?? today}>
          {face}
        </DateTimeTrigger>
      )}
    />
  );
}
