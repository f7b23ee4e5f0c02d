import { dayCount, type CalendarDate } from '@dayfarer/core/dates';
import {
  amountPerDay,
  remainingBudget,
  signOf,
  spendingOf,
  withoutSign,
} from '@dayfarer/core/money';
import type { Expense, Trip } from '@dayfarer/core/records';

/** In the home currency. */
export type Allowance = { needingRate: number } & (
  | { status: 'noBudget'; spentToday: string; spent: string }
  | { status: 'left'; perDay: string; left: string; days: number }
  | { status: 'over'; by: string; spentToday: string }
);

/** What is left of the budget, shared among today and the trip's remaining days. */
export function allowanceOf(
  trip: Trip,
  expenses: readonly Expense[],
  today: CalendarDate
): Allowance {
  const { homeCurrency, endDate } = trip;
  const spending = spendingOf(expenses, homeCurrency);
  const needingRate = spending.needingRate.length;
  const todaysExpenses = expenses.filter(({ date }) => date === today);
  const spentToday = spendingOf(todaysExpenses, homeCurrency).total;

  const left = remainingBudget(trip, spending.total);
  if (left === null) return { status: 'noBudget', spentToday, spent: spending.total, needingRate };
  if (signOf(left) < 0) return { status: 'over', by: withoutSign(left), spentToday, needingRate };
  const days = dayCount({ startDate: today, endDate });
  return {
    status: 'left',
    perDay: amountPerDay(left, days, homeCurrency),
    left,
    days,
    needingRate,
  };
}
