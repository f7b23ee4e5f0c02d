import { useState, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useWorkspace } from '@/shared/sync';
import type { FieldProps } from '@/shared/ui/Field';
import { useBoundField, type Binding, type Unbound } from '@/shared/ui/form/useBoundField';
import { PickerField } from '@/shared/ui/PickerField';
import { currencyOptions, recentCurrencies } from './currencyOptions';
import { deviceCurrency } from './deviceCurrency';

interface CurrencyFieldProps extends Unbound<FieldProps> {
  /** Listed first, before the device's currency and those of recent trips. */
  preferred?: readonly string[];
  /** Shows the code in place of the name, beside an amount. */
  compact?: boolean;
  /** Runs before the form takes and checks a new currency: the place to replace a stale rate. */
  onPick?: (currency: string) => void;
}

export function FormCurrencyField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  preferred = [],
  compact,
  onPick,
  ...field
}: Binding<Values, Name, Output> & CurrencyFieldProps): ReactNode {
  const workspace = useWorkspace();
  const [recent] = useState(() => recentCurrencies(workspace.plans()));
  const { value, error, onChange } = useBoundField({ control, name });
  return (
    <PickerField<string>
      {...field}
      searchable
      options={currencyOptions([...preferred, value, deviceCurrency, ...recent])}
      text={compact ? value : undefined}
      value={value}
      error={error}
      onChange={(currency) => {
        if (currency === value) return;
        onPick?.(currency);
        onChange(currency);
      }}
    />
  );
}
