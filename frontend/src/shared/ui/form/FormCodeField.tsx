import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from './FormTextField';
import type { Binding } from './useBoundField';

export function FormCodeField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: Binding<Values, Name, Output> & { autoFocus?: boolean }
): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Confirmation code"
      icon="ticket-confirmation-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
