import { dayCount } from '@dayfarer/core/dates';
import { formatEstimate, remainingBudget, spendingOf, type Spending } from '@dayfarer/core/money';
import type { Expense, Trip } from '@dayfarer/core/records';
import { phaseOf } from '@dayfarer/core/trips';
import Big from 'big.js';
import { listOf } from '../words';
import type { TripSnapshot } from '../tripSnapshot';
import { spellOutCount, type Sentences } from './wording';

const CATEGORY_WORDS: Record<Expense['category'], string> = {
  lodging: 'lodging',
  transport: 'transport',
  food: 'food',
  activity: 'activities',
  other: 'other things',
};

export function spending({ trip, expenses, today }: TripSnapshot): Sentences {
  const isOver = phaseOf(trip, today) === 'past';
  const { total, byCategory, needingRate } = spendingOf(expenses, trip.homeCurrency);
  if (byCategory.length === 0) {
    return [
      trip.budget !== null &&
        `The budget ${isOver ? 'was' : 'is'} ${money(trip.budget, trip.currency)}.`,
    ];
  }
  const amount = money(total, trip.homeCurrency);
  const daily = new Big(total).div(dayCount(trip)).round();
  const aDay =
    dayCount(trip) > 1 && daily.gt(1)
      ? `, about ${money(daily.toFixed(), trip.homeCurrency)} a day`
      : '';
  return [
    isOver ? `Spending came to ${amount}${aDay}.` : `Spending so far comes to ${amount}.`,
    needingRate.length > 0 &&
      `That leaves out ${spellOutCount(needingRate.length, 'expense')} with no exchange rate.`,
    categoriesSentence(byCategory, trip.homeCurrency),
    budgetSentence(trip, total, isOver),
  ];
}

function categoriesSentence(byCategory: Spending['byCategory'], currency: string): string {
  const [only] = byCategory;
  if (only && byCategory.length === 1) return `All of it went on ${CATEGORY_WORDS[only.category]}.`;
  const shares = byCategory
    .slice(0, 3)
    .map(
      ({ category, total }, index) =>
        `${money(total, currency)} ${index === 0 ? 'went on' : 'on'} ${CATEGORY_WORDS[category]}`
    );
  return `Of the total, ${listOf(shares)}.`;
}

function budgetSentence(trip: Trip, total: string, isOver: boolean): string | null {
  const remaining = remainingBudget(trip, total);
  if (remaining === null || trip.budget === null) return null;
  const left = new Big(remaining);
  const gap = money(left.abs().toFixed(), trip.homeCurrency);
  const budget = `the ${money(trip.budget, trip.currency)} budget`;
  if (left.eq(0)) return `That is exactly ${budget}.`;
  if (isOver) return `The trip ended ${gap} ${left.gt(0) ? 'under' : 'over'} ${budget}.`;
  return left.gt(0) ? `There is ${gap} left of ${budget}.` : `The trip is ${gap} over ${budget}.`;
}

function money(amount: string, currency: string): string {
  return formatEstimate(amount, currency, 'en');
}
