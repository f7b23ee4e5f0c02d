import { convertFromHome } from '@dayfarer/core/money';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { amountText, readTypedRate } from '@/shared/money/typedMoney';
import type { PaymentValues } from './paymentForm';

/**
 * Keeps the form's amount worth `homeAmount` when its currency or rate changes. An amount that the
 * user typed is never overwritten.
 */
export function useSuggestedAmount<Output>(
  { control, getValues, setValue }: UseFormReturn<PaymentValues, unknown, Output>,
  homeAmount: string | null
): void {
  const suggestedText = useWatch({
    control,
    compute: (values) => (homeAmount === null ? '' : formatSuggestedAmount(homeAmount, values)),
  });
  const previousText = useRef(suggestedText);
  useEffect(() => {
    if (getValues('amount') === previousText.current) setValue('amount', suggestedText);
    previousText.current = suggestedText;
  }, [suggestedText, getValues, setValue]);
}

/** Returns an empty string while a foreign `currency` has no valid `rate`. */
function formatSuggestedAmount(homeAmount: string, values: PaymentValues): string {
  const { currency, rate, homeCurrency } = values;
  if (currency === homeCurrency) return amountText(homeAmount, currency);
  const parsedRate = readTypedRate(rate);
  if (!parsedRate.ok) return '';
  return amountText(convertFromHome(homeAmount, parsedRate.value, currency), currency);
}
