import { homeValueOf } from '@dayfarer/core/money';
import type { Price } from '@dayfarer/core/records';
import { formatAmount } from '@/shared/format/money';

/** By the sign of the user's balance. */
export const YOUR_BALANCE = { 1: 'You are owed', 0: 'You are settled up', [-1]: 'You owe' };

/** Null for a price that needs a rate. */
export function formatHomeValue(price: Price, homeCurrency: string): string | null {
  const value = homeValueOf(price, homeCurrency);
  return value && formatAmount(value.toFixed(), homeCurrency);
}
