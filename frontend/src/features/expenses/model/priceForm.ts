import { rateInto } from '@dayfarer/core/money';
import { currencySchema, type Price, type Trip } from '@dayfarer/core/records';
import { z } from 'zod';
import {
  amountText,
  rateText,
  readTypedAmount,
  readTypedRate,
  valueOrIssue,
} from '@/shared/money/typedMoney';
import type { Plans } from '@/shared/sync';

/** The part that the forms for an expense and for a payment share. Numbers are text as typed. */
export const priceFormSchema = z.object({
  amount: z.string(),
  currency: currencySchema,
  rate: z.string(),
  /** As it was when the form opened: a rate must not be saved for a currency it was not typed for. */
  homeCurrency: currencySchema,
});

export type PriceValues = z.input<typeof priceFormSchema>;

export function readPrice(values: PriceValues, context: z.RefinementCtx): Price {
  const { amount, currency, rate, homeCurrency } = values;
  return {
    amount: valueOrIssue(readTypedAmount(amount, currency), context, 'amount'),
    currency,
    rateToHome:
      currency === homeCurrency ? '1' : valueOrIssue(readTypedRate(rate), context, 'rate'),
    rateHomeCurrency: homeCurrency,
  };
}

export const typedPriceSchema = priceFormSchema.transform(readPrice);

export function priceValues(price: Price, homeCurrency: string): PriceValues {
  const isForeign = price.currency !== homeCurrency;
  return {
    amount: amountText(price.amount, price.currency),
    currency: price.currency,
    rate: rateText(isForeign ? rateInto(price, homeCurrency) : null),
    homeCurrency,
  };
}

/** The rate last used for `currency` on the trip, as a field's text. Empty if there is none. */
export function lastRateText(
  plans: Plans,
  { id, homeCurrency }: Pick<Trip, 'id' | 'homeCurrency'>,
  currency: string
): string {
  if (currency === homeCurrency) return '';
  const prices = [...plans.inTrip('expense', id), ...plans.inTrip('settlement', id)].filter(
    (price) => price.currency === currency && price.rateHomeCurrency === homeCurrency
  );
  const trip = plans.find('trip', { id });
  const isBudgetPair = trip?.currency === currency && trip.homeCurrency === homeCurrency;
  return rateText(lastSaved(prices)?.rateToHome ?? (isBudgetPair ? trip.budgetRateToHome : null));
}

export function lastSaved<Item extends { updatedAt: string }>(
  items: readonly Item[]
): Item | undefined {
  return items.reduce<Item | undefined>(
    (last, item) => (last && last.updatedAt > item.updatedAt ? last : item),
    undefined
  );
}
