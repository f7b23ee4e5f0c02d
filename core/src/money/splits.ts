import { decimalsOf } from '../currencies';
import type { Expense } from '../records';
import { compareText } from '../text';
import { fromUnits, toUnits } from './units';

/** One person's part of an expense, in the expense's own currency. */
export interface Share {
  travellerId: string;
  amount: string;
}

export type SharedCost = Pick<Expense, 'amount' | 'currency' | 'payerId' | 'split'>;

/** Whom an expense was for. The shares add up to its amount exactly. */
export function sharesOf({ amount, currency, payerId, split }: SharedCost): Share[] {
  if (split === null) return [{ travellerId: payerId, amount }];
  return split.mode === 'equal' ? splitEqually(amount, currency, split.travellerIds) : split.shares;
}

/** The coins left over go one each to the lowest ids, so that every device agrees. */
export function splitEqually(
  amount: string,
  currency: string,
  travellerIds: readonly string[]
): Share[] {
  const decimals = decimalsOf(currency);
  const units = toUnits(amount, decimals);
  const ids = [...new Set(travellerIds)].sort(compareText);
  const count = BigInt(ids.length);
  return ids.map((travellerId, index) => ({
    travellerId,
    amount: fromUnits(units / count + (index < units % count ? 1n : 0n), decimals),
  }));
}
