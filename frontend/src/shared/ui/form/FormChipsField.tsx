import type { ReactNode } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { ChipsField, type ChipsFieldProps } from '../ChipsField';
import { useBoundField, type Binding, type Unbound } from './useBoundField';

export function FormChipsField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: Binding<Values, Name, Output> & Unbound<ChipsFieldProps<FieldPathValue<Values, Name>>>
): ReactNode {
  const bound = useBoundField(props);
  return <ChipsField {...props} {...bound} />;
}
