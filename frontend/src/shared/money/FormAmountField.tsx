import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatAmount } from '@/shared/format/money';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import type { Binding, Unbound } from '@/shared/ui/form/useBoundField';
import type { TextFieldProps } from '@/shared/ui/TextField';
import { readTypedAmount } from './typedMoney';

type AmountFieldProps = Omit<Unbound<TextFieldProps>, 'ref' | 'onBlur'> & { currency: string };

/** Holds the text as typed, and shows the amount that it reads. Read it with `readTypedAmount`. */
export function FormAmountField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ currency, hint, ...field }: Binding<Values, Name, Output> & AmountFieldProps): ReactNode {
  const text: string = useWatch({ control: field.control, name: field.name }) ?? '';
  const reading = readTypedAmount(text, currency, { allowZero: true });
  return (
    <FormTextField
      inputMode="decimal"
      autoComplete="off"
      placeholder="0"
      {...field}
      hint={reading.ok ? formatAmount(reading.value, currency) : hint}
    />
  );
}
