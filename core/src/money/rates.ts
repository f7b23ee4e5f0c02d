import Big from 'big.js';
import type { Price, Trip } from '../records';

type Rated = Omit<Price, 'amount'>;

/** One unit of `from`, the old home currency, is worth `rate` in `to`. */
export interface HomeCurrencyChange {
  from: string;
  to: string;
  rate: string;
}

// Enough that no amount which can be typed converts a cent off.
const INVERSE_DIGITS = 15;
const SMALLEST_RATE = new Big('1e-20');

export function inverseOf(rate: Big | string): string {
  return storableRate(new Big(1).div(rate).prec(INVERSE_DIGITS));
}

/** Null for a price that needs a rate, because its own is for another home currency. */
export function rateInto(price: Rated, homeCurrency: string): string | null {
  if (price.rateHomeCurrency === homeCurrency) return price.rateToHome;
  return price.currency === homeCurrency ? '1' : null;
}

/** The rate of an expense or a payment after the change. One that needed a rate may still do. */
export function rateAfterChange(price: Rated, change: HomeCurrencyChange): Omit<Rated, 'currency'> {
  if (price.currency === change.to) return { rateToHome: '1', rateHomeCurrency: change.to };
  const oldRate = rateInto(price, change.from);
  if (oldRate === null || price.rateHomeCurrency === change.to) {
    return { rateToHome: price.rateToHome, rateHomeCurrency: price.rateHomeCurrency };
  }
  return { rateToHome: chain(oldRate, change.rate), rateHomeCurrency: change.to };
}

/** A trip's `budgetRateToHome` after the change. The budget keeps its amount and currency. */
export function budgetRateAfterChange(
  budget: Pick<Trip, 'currency' | 'budgetRateToHome'>,
  change: HomeCurrencyChange
): string | null {
  if (budget.currency === change.to) return null;
  const oldRate = budget.currency === change.from ? '1' : budget.budgetRateToHome;
  return oldRate === null ? null : chain(oldRate, change.rate);
}

function chain(first: string, second: string): string {
  return storableRate(new Big(first).times(second));
}

function storableRate(rate: Big): string {
  return (rate.lt(SMALLEST_RATE) ? SMALLEST_RATE : rate.round(-SMALLEST_RATE.e)).toFixed();
}
