import type { ClockTime } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { formatTime } from '../format/times';
import { DateTimeTrigger } from './DateTimeTrigger';
import { PickedValue, type PickedFieldProps } from './PickedValue';

export interface TimeFieldProps extends PickedFieldProps {
  value: ClockTime | null;
  onChange: (time: ClockTime) => void;
}

export function TimeField(props: TimeFieldProps): ReactNode {
  const text = props.value ? formatTime(props.value) : undefined;
  return (
    <PickedValue
      icon="clock-outline"
      {...props}
      text={text}
      renderTrigger={(face) => (
        <DateTimeTrigger {...props} mode="time" text={text} suggested="09:00">
          {face}
        </DateTimeTrigger>
      )}
    />
  );
}
