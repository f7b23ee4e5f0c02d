import type { ReactNode } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { PickerField, type PickerFieldProps } from '../PickerField';
import { useBoundField, type Binding, type Unbound } from './useBoundField';

export function FormPickerField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: Binding<Values, Name, Output> &
    Unbound<PickerFieldProps<FieldPathValue<Values, Name>>> & { clearable?: boolean }
): ReactNode {
  const bound = useBoundField(props);
  return <PickerField {...props} {...bound} />;
}
