import { budgetRateAfterChange, type HomeCurrencyChange } from '@dayfarer/core/money';
import { checkTripDates, KINDS, type Price, type Trip } from '@dayfarer/core/records';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  amountText,
  rateText,
  readTypedAmount,
  readTypedRate,
  valueOrIssue,
} from '@/shared/money/typedMoney';
import { asRefinement } from '@/shared/ui/form/asRefinement';

/** Amounts and rates are the text that was typed. */
export interface TripValues {
  name: string;
  startDate: string | null;
  endDate: string | null;
  colorIndex: number;
  budget: string;
  currency: string;
  budgetRate: string;
  homeCurrency: string;
  /** From the old home currency to the new. */
  homeRate: string;
}

type Basics = Pick<Trip, 'name' | 'startDate' | 'endDate' | 'colorIndex'>;
type Money = Pick<Trip, 'budget' | 'currency' | 'budgetRateToHome' | 'homeCurrency'> & {
  homeChange: HomeCurrencyChange | null;
};
type MoneyValues = Pick<TripValues, 'budget' | 'currency' | 'homeCurrency'>;

export type CheckedTrip = Basics & Money;
export type TripForm = UseFormReturn<TripValues, unknown, CheckedTrip>;

/** The trip as it was when the editor opened, with its expenses and payments. */
export interface OpenedTrip {
  trip: Trip;
  prices: readonly Price[];
}

const basicsSchema = z
  .object(KINDS.trip.fields)
  .pick({ name: true, startDate: true, endDate: true, colorIndex: true })
  .superRefine(asRefinement(checkTripDates));

export function tripFormSchema(opened: OpenedTrip | null): z.ZodType<CheckedTrip, TripValues> {
  const typed = z.custom<TripValues>();
  // Both halves are checked, so that every mistake shows at once.
  return z.intersection(
    z.preprocess((values: TripValues) => values, basicsSchema),
    typed.transform((values, context) => readMoney(values, opened, context))
  );
}

export function newTripValues(currency: string, colorIndex: number): TripValues {
  const blank = { name: '', startDate: null, endDate: null, budget: '', budgetRate: '' };
  return { ...blank, colorIndex, currency, homeCurrency: currency, homeRate: '' };
}

export function tripValuesOf(trip: Trip): TripValues {
  return {
    name: trip.name,
    startDate: trip.startDate,
    endDate: trip.endDate,
    colorIndex: trip.colorIndex,
    budget: amountText(trip.budget, trip.currency),
    currency: trip.currency,
    budgetRate: rateText(trip.budgetRateToHome),
    homeCurrency: trip.homeCurrency,
    homeRate: '',
  };
}

/** A new home currency takes one rate, if there is spending to convert. */
export function needsHomeRate({ homeCurrency }: MoneyValues, opened: OpenedTrip | null): boolean {
  if (!opened || opened.trip.homeCurrency === homeCurrency) return false;
  return opened.prices.some((price) => price.currency !== homeCurrency);
}

/** A foreign budget has its own rate, unless the home currency's one rate settles it too. */
export function needsBudgetRate(values: MoneyValues, opened: OpenedTrip | null): boolean {
  if (values.budget.trim() === '' || values.currency === values.homeCurrency) return false;
  return !opened || !needsHomeRate(values, opened) || oldRateOf(values, opened.trip) === null;
}

function oldRateOf({ currency }: MoneyValues, trip: Trip): string | null {
  if (currency === trip.homeCurrency) return '1';
  return currency === trip.currency ? trip.budgetRateToHome : null;
}

function readMoney(values: TripValues, opened: OpenedTrip | null, context: z.RefinementCtx): Money {
  const { currency, homeCurrency } = values;
  const rateIn = (field: 'budgetRate' | 'homeRate'): string =>
    valueOrIssue(readTypedRate(values[field]), context, field);
  const amount = readTypedAmount(values.budget, currency, { allowZero: true });
  const money: Money = {
    currency,
    homeCurrency,
    budget: values.budget.trim() === '' ? null : valueOrIssue(amount, context, 'budget'),
    budgetRateToHome: needsBudgetRate(values, opened) ? rateIn('budgetRate') : null,
    homeChange: null,
  };
  if (!opened || !needsHomeRate(values, opened)) return money;

  const homeChange = { from: opened.trip.homeCurrency, to: homeCurrency, rate: rateIn('homeRate') };
  if (context.issues.length > 0) return money;
  const oldBudget = { currency, budgetRateToHome: oldRateOf(values, opened.trip) };
  const budgetRateToHome = money.budgetRateToHome ?? budgetRateAfterChange(oldBudget, homeChange);
  return { ...money, budgetRateToHome, homeChange };
}
