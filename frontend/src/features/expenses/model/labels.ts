import { homeValueOf } from '@dayfarer/core/money';
import type { Expense, Price } from '@dayfarer/core/records';
import { formatAmount } from '@/shared/format/money';
import { CATEGORY_LABELS } from '@/shared/money/expenseLabels';

/** By the sign of the user's balance. */
export const YOUR_BALANCE = { 1: 'You are owed', 0: 'You are settled up', [-1]: 'You owe' };

/** Null for a price that needs a rate. */
export function formatHomeValue(price: Price, homeCurrency: string): string | null {
  const value = homeValueOf(price, homeCurrency);
  return value && formatAmount(value.toFixed(), homeCurrency);
}

/** "Food · you paid". Without a note, the category is the title already. */
export function expenseSubtitle({ note, category }: Expense, payer: string | null): string | null {
  if (note.trim() === '') return payer && `Paid by ${payer}`;
  return CATEGORY_LABELS[category] + (payer ? ` · ${payer} paid` : '');
}
