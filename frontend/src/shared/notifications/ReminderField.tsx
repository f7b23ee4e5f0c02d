import type { ClockTime } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { PickerField } from '../ui/PickerField';
import { useNotificationPermission } from './permission';
import { ALL_OFFSETS, describeOffset } from './reminderOffsets';

interface ReminderFieldProps {
  /** Minutes before `time`. */
  value: number | null;
  time: ClockTime | null;
  onChange: (offsetMin: number | null) => void;
  offsets?: readonly number[];
  appearance?: 'field' | 'chip';
}

/** Setting a reminder is what asks for permission. Put a `ReminderNotice` near it. */
export function ReminderField({
  value,
  time,
  onChange,
  offsets = ALL_OFFSETS,
  appearance,
}: ReminderFieldProps): ReactNode {
  const permission = useNotificationPermission();
  return (
    <PickerField
      label="Reminder"
      placeholder="Remind me"
      icon="bell-outline"
      appearance={appearance}
      options={offsets.map((offset) => ({ value: offset, label: describeOffset(offset, time) }))}
      value={value ?? undefined}
      text={value === null ? undefined : describeOffset(value, time)}
      onClear={() => onChange(null)}
      onChange={(offset) => {
        onChange(offset);
        if (permission.status !== 'granted') permission.request();
      }}
    />
  );
}
