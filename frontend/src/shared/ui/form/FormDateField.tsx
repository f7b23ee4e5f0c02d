import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from '../DateField';
import { useBoundField, type Binding, type Unbound } from './useBoundField';

export function FormDateField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: Binding<Values, Name, Output> & Unbound<DateFieldProps> & { clearable?: boolean }
): ReactNode {
  const bound = useBoundField(props);
  return <DateField {...props} {...bound} />;
}
