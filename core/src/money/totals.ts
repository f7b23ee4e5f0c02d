import Big from 'big.js';
import { decimalsOf } from '../currencies';
import type { Expense, Price, Trip } from '../records';
import { rateInto } from './rates';

type Cost = Price & Pick<Expense, 'category'>;
type Budgeted = Pick<Trip, 'budget' | 'currency' | 'budgetRateToHome' | 'homeCurrency'>;

/** Amounts are in the home currency, each an exact sum rounded once. */
export interface Spending<Item = Expense> {
  total: string;
  /** The categories with any spending, the largest first. */
  byCategory: { category: Expense['category']; total: string }[];
  /** Left out of the totals, because their rate is for another home currency. */
  needingRate: Item[];
}

/** Rounds half up, to the currency's ISO 4217 decimals. */
export function roundMoney(amount: Big | string, currency: string): string {
  const decimals = decimalsOf(currency);
  return new Big(amount).round(decimals, Big.roundHalfUp).toFixed(decimals);
}

export function sumOf(amounts: readonly string[], currency: string): string {
  const sum = amounts.reduce((all, amount) => all.plus(amount), new Big(0));
  return roundMoney(sum, currency);
}

/** Rounded down, so that spending it on each of the days stays within `amount`. */
export function amountPerDay(amount: string, days: number, currency: string): string {
  return new Big(amount).div(days).toFixed(decimalsOf(currency), Big.roundDown);
}

/** What is left of `amount` after `parts`: negative when they come to more. */
export function amountLeft(amount: string, parts: readonly string[], currency: string): string {
  const left = parts.reduce((rest, part) => rest.minus(part), new Big(amount));
  return roundMoney(left, currency);
}

export function signOf(amount: string): -1 | 0 | 1 {
  return new Big(amount).cmp(0);
}

export function withoutSign(amount: string): string {
  return amount.replace('-', '');
}

/** The exact, unrounded value at home, or null for a price that needs a rate. */
export function homeValueOf(price: Price, homeCurrency: string): Big | null {
  const rate = rateInto(price, homeCurrency);
  return rate === null ? null : new Big(price.amount).times(rate);
}

/** The amount in `currency` that is worth `homeAmount`, rounded to the currency's decimals. */
export function convertFromHome(homeAmount: string, rateToHome: string, currency: string): string {
  return roundMoney(new Big(homeAmount).div(rateToHome), currency);
}

export function spendingOf<Item extends Cost>(
  expenses: readonly Item[],
  homeCurrency: string
): Spending<Item> {
  const sums = new Map<Expense['category'], Big>();
  const needingRate: Item[] = [];
  for (const expense of expenses) {
    const value = homeValueOf(expense, homeCurrency);
    if (value) sums.set(expense.category, value.plus(sums.get(expense.category) ?? 0));
    else needingRate.push(expense);
  }
  const total = [...sums.values()].reduce((all, sum) => all.plus(sum), new Big(0));
  const byCategory = [...sums]
    .sort(([, a], [, b]) => b.cmp(a))
    .map(([category, sum]) => ({ category, total: roundMoney(sum, homeCurrency) }));
  return { total: roundMoney(total, homeCurrency), byCategory, needingRate };
}

/** Null with no budget, and for a foreign budget that has no rate. */
export function budgetAtHome(trip: Budgeted): string | null {
  const rate = trip.currency === trip.homeCurrency ? '1' : trip.budgetRateToHome;
  if (trip.budget === null || rate === null) return null;
  return roundMoney(new Big(trip.budget).times(rate), trip.homeCurrency);
}

/** In the home currency, and negative when `total` is over the budget. */
export function remainingBudget(trip: Budgeted, total: string): string | null {
  const budget = budgetAtHome(trip);
  return budget === null ? null : amountLeft(budget, [total], trip.homeCurrency);
}
