import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/** Names one field of a react-hook-form form. */
export interface Binding<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** A field's own props, less those that the form supplies. */
export type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onClear' | 'error'>;

interface BoundField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: unknown) => void;
  onClear: (() => void) | undefined;
}

export function useBoundField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  clearable,
}: Binding<Values, Name, Output> & { clearable?: boolean }): BoundField<
  FieldPathValue<Values, Name>
> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
    onClear: clearable ? () => field.onChange(null) : undefined,
  };
}
