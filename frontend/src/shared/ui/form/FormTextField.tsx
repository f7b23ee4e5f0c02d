import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';
import type { Binding, Unbound } from './useBoundField';

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Binding<Values, Name, Output> & Omit<Unbound<TextFieldProps>, 'ref' | 'onBlur'>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
