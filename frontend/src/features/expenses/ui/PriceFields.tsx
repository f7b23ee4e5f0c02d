import { CURRENCIES } from '@dayfarer/core/currencies';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { currenciesOfTrip } from '@/shared/money/currencyOptions';
import { FormAmountField } from '@/shared/money/FormAmountField';
import { FormCurrencyField } from '@/shared/money/FormCurrencyField';
import { FormRateField } from '@/shared/money/FormRateField';
import { useWorkspace } from '@/shared/sync';
import { lastRateText, type PriceValues } from '../model/priceForm';

interface PriceFieldsProps {
  tripId: string;
  autoFocus?: boolean;
  disabled?: boolean;
  onSubmit: () => void;
}

/** The amount, its currency and, for a foreign one, the rate. */
export function PriceFields({
  tripId,
  autoFocus,
  disabled,
  onSubmit,
}: PriceFieldsProps): ReactNode {
  const { plans } = useWorkspace();
  const { control, setValue } = useFormContext<PriceValues>();
  const [currency, homeCurrency] = useWatch({ control, name: ['currency', 'homeCurrency'] });
  const [tripCurrencies] = useState(() => currenciesOfTrip(plans(), tripId));

  function offerLastRate(picked: string): void {
    setValue('rate', lastRateText(plans(), { id: tripId, homeCurrency }, picked));
  }

  return (
    <>
      <View className="flex-row gap-2">
        <FormAmountField
          control={control}
          name="amount"
          label="Amount"
          currency={currency}
          hint={CURRENCIES.get(currency)?.name}
          autoFocus={autoFocus}
          disabled={disabled}
          onSubmitEditing={disabled ? undefined : onSubmit}
          className="flex-[2]"
        />
        <FormCurrencyField
          control={control}
          name="currency"
          label="Currency"
          compact
          preferred={tripCurrencies}
          disabled={disabled}
          onPick={offerLastRate}
          className="flex-1"
        />
      </View>
      {currency !== homeCurrency && (
        <FormRateField
          control={control}
          name="rate"
          from={currency}
          to={homeCurrency}
          disabled={disabled}
        />
      )}
    </>
  );
}
