import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormAmountField } from '@/shared/money/FormAmountField';
import { FormCurrencyField } from '@/shared/money/FormCurrencyField';
import { FormRateField } from '@/shared/money/FormRateField';
import { Banner } from '@/shared/ui/Banner';
import { needsBudgetRate, needsHomeRate, type OpenedTrip, type TripForm } from '../model/tripForm';

interface TripMoneyFieldsProps {
  form: TripForm;
  opened: OpenedTrip | null;
  /** Those of the destinations. */
  localCurrencies: readonly string[];
  /** Focuses the budget. */
  autoFocus: boolean;
}

export function TripMoneyFields({
  form,
  opened,
  localCurrencies,
  autoFocus,
}: TripMoneyFieldsProps): ReactNode {
  const { control, setValue } = form;
  const [budget, currency, homeCurrency] = useWatch({
    control,
    name: ['budget', 'currency', 'homeCurrency'],
  });
  const values = { budget, currency, homeCurrency };

  function followHomeCurrency(picked: string): void {
    setValue('budgetRate', '');
    setValue('homeRate', '');
    if (budget.trim() === '' && currency === homeCurrency) setValue('currency', picked);
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <FormAmountField
          control={control}
          name="budget"
          label="Budget"
          placeholder="No limit"
          currency={currency}
          autoFocus={autoFocus}
          className="flex-[3]"
        />
        <FormCurrencyField
          control={control}
          name="currency"
          label="Currency"
          compact
          preferred={[homeCurrency, ...localCurrencies]}
          onPick={() => setValue('budgetRate', '')}
          className="flex-[2]"
        />
      </View>
      <FormCurrencyField
        control={control}
        name="homeCurrency"
        label="Home currency"
        hint="Totals are shown in this currency."
        onPick={followHomeCurrency}
      />
      {needsBudgetRate(values, opened) && (
        <FormRateField
          control={control}
          name="budgetRate"
          label="Rate for the budget"
          from={currency}
          to={homeCurrency}
        />
      )}
      {opened && needsHomeRate(values, opened) && (
        <>
          <FormRateField
            control={control}
            name="homeRate"
            label="Rate for the new home currency"
            from={opened.trip.homeCurrency}
            to={homeCurrency}
          />
          <Banner message="This rate converts the totals. Each expense keeps its own amount and currency." />
        </>
      )}
    </View>
  );
}
