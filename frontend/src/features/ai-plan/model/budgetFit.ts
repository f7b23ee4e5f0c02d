import type { ItineraryResult } from '@dayfarer/core/api';
import { amountLeft, signOf, withoutSign } from '@dayfarer/core/money';

export type BudgetFit =
  | { status: 'noBudget' }
  | { status: 'usedUp' }
  | { status: 'within'; left: string; share: number }
  | { status: 'over'; left: string; by: string };

/** How a plan that costs `cost`, after any swaps and removals, stands against the budget. */
export function budgetFit({ budget, currency }: ItineraryResult, cost: string): BudgetFit {
  if (!budget) return { status: 'noBudget' };
  const { left, shortfall } = budget;
  if (signOf(left) === 0 && signOf(shortfall) > 0) return { status: 'usedUp' };
  const spare = amountLeft(left, [cost], currency);
  return signOf(spare) < 0
    ? { status: 'over', left, by: withoutSign(spare) }
    : { status: 'within', left, share: signOf(left) > 0 ? Number(cost) / Number(left) : 0 };
}
