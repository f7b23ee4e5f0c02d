import type { ItineraryParameters } from '@dayfarer/core/api';
import { isWithin } from '@dayfarer/core/dates';
import { homeValueOf, roundMoney } from '@dayfarer/core/money';
import type { Expense, Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { lodgingForNight } from '@dayfarer/core/trips';
import Big from 'big.js';
import { unitsPerDollar } from '../../../countries';
import type { TripSnapshot } from '../../tripSnapshot';
import type { Town, TownDay } from '../types';
import { nightCost, sumMoney, type Pricing } from './prices';

const SMALLEST_FAMILY = 2;

/** Amounts are in the plan's currency. */
export interface Funds {
  /** The budget less expenses and `forExistingItems`; negative when it is already overspent. */
  available: Big;
  forExistingItems: Big;
  /** The town of each night that is still to be paid for. */
  unpaidNights: Town[];
}

/** Prices are in the budget's currency, or in dollars if no rate is known for it. */
export function pricingFor(
  { trip, travellers }: TripSnapshot,
  parameters: ItineraryParameters
): Pricing {
  const { withChildren } = parameters;
  const perDollar = unitsPerDollar(trip.currency);
  const going = travellers.filter(({ role }) => role !== 'former').length;
  return {
    currency: perDollar ? trip.currency : 'USD',
    perDollar: perDollar ?? 1,
    partySize: parameters.partySize ?? Math.max(going, withChildren ? SMALLEST_FAMILY : 1),
    withChildren,
    comfort: 'standard',
  };
}

/** Null when there is no budget that the plan's prices can be held against. */
export function fundsOf(
  snapshot: TripSnapshot,
  days: readonly TownDay[],
  pricing: Pricing
): Funds | null {
  const { trip, expenses, itineraryItems, today } = snapshot;
  if (trip.budget === null || trip.currency !== pricing.currency) return null;

  // On a trip that is under way, what past items cost is among the expenses.
  const ahead = { ...trip, startDate: isWithin(today, trip) ? today : trip.startDate };
  const estimates = itineraryItems
    .filter((item) => isWithin(item.dayDate, ahead))
    .map((item) =>
      atDollarRates(item.estimatedCost ?? '0', item.estimatedCurrency ?? trip.currency, pricing)
    );
  const forExistingItems = new Big(roundMoney(sumMoney(estimates), trip.currency));
  return {
    available: new Big(trip.budget).minus(spentOn(expenses, trip, pricing)).minus(forExistingItems),
    forExistingItems,
    unpaidNights: unpaidNightsOf(snapshot, days, pricing),
  };
}

function spentOn(expenses: Expense[], trip: Trip, pricing: Pricing): Big {
  const budgetRate = trip.currency === trip.homeCurrency ? '1' : trip.budgetRateToHome;
  const amounts = expenses.map((expense) => {
    const atHome = homeValueOf(expense, trip.homeCurrency);
    if (atHome && budgetRate) return atHome.div(budgetRate);
    return atDollarRates(expense.amount, expense.currency, pricing);
  });
  return new Big(roundMoney(sumMoney(amounts), trip.currency));
}

function atDollarRates(amount: string, currency: string, pricing: Pricing): Big {
  const perDollar = unitsPerDollar(currency);
  return new Big(amount).times(perDollar ? pricing.perDollar / perDollar : 0);
}

/**
 * Nothing links an expense to a booking, so each lodging expense is taken to pay for one booking,
 * the earliest first. Any further ones pay for as many nights as they would buy in a modest room.
 */
function unpaidNightsOf(
  { trip, expenses, lodgings }: TripSnapshot,
  days: readonly TownDay[],
  pricing: Pricing
): Town[] {
  const payments = expenses
    .filter(({ category }) => category === 'lodging')
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));
  const paidBookings = lodgings
    .toSorted((a, b) => compareText(a.checkIn, b.checkIn))
    .slice(0, payments.length);
  let credit = spentOn(payments.slice(paidBookings.length), trip, pricing);

  const unpaid: Town[] = [];
  for (const { date, town, isOnTheWay } of days.slice(0, -1)) {
    if (isOnTheWay || lodgingForNight(paidBookings, date)) continue;
    if (credit.lte(0)) unpaid.push(town);
    credit = credit.minus(nightCost(town, { ...pricing, comfort: 'thrifty' }));
  }
  return unpaid;
}
