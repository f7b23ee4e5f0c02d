import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { TimeField, type TimeFieldProps } from '../TimeField';
import { useBoundField, type Binding, type Unbound } from './useBoundField';

export function FormTimeField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: Binding<Values, Name, Output> & Unbound<TimeFieldProps> & { clearable?: boolean }
): ReactNode {
  const bound = useBoundField(props);
  return <TimeField {...props} {...bound} />;
}
