import type { ReactNode } from 'react';

/** Values are `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export interface DateTimeTriggerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** The value in words. */
  text: string | undefined;
  /** Where a phone's picker starts while there is no value. */
  suggested: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  onClear?: () => void;
  disabled?: boolean;
  testID?: string;
  children: ReactNode;
}
