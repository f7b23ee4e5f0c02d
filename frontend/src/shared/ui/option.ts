import type { IconName } from './Icon';

/** One of the choices that segments, chips or a picker offer. */
export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  /** Other names that a search finds it by. */
  keywords?: readonly string[];
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
