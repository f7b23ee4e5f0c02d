import { decimalsOf } from '@dayfarer/core/currencies';
import Big from 'big.js';
import { minBy } from '../../lists';
import type { DayPlan, Hop, Meal, Town, Transfer, Visit } from '../types';

export type Comfort = 'generous' | 'standard' | 'thrifty' | 'shoestring';

/** Dollars at United States prices: a meal for one, a room for two, and a factor on long fares. */
const COMFORTS: Record<Comfort, Record<Meal['name'] | 'room' | 'fares', number>> = {
  // `room` equals the standard one, so that spare budget does not inflate the lodging allowance.
  generous: { Lunch: 30, Dinner: 60, room: 150, fares: 1.15 },
  standard: { Lunch: 20, Dinner: 36, room: 150, fares: 1 },
  thrifty: { Lunch: 12, Dinner: 19, room: 95, fares: 0.85 },
  shoestring: { Lunch: 6, Dinner: 9, room: 60, fares: 0.7 },
};
const CHILD_SHARE = 0.6;
const SINGLE_ROOM_SHARE = 0.65;
const TRANSIT_FARE_USD = 2.5;
const REGIONAL_USD_PER_KM = 0.2;
const CAR = { seats: 4, baseUsd: 3, usdPerKm: 0.55 };

/** Turns dollars into the plan's currency, for one party. */
export interface Pricing {
  currency: string;
  perDollar: number;
  partySize: number;
  withChildren: boolean;
  comfort: Comfort;
}

export function sumMoney(amounts: readonly (Big | string)[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

export function dayCost(day: DayPlan, pricing: Pricing): Big {
  const visits = day.visits.map((visit) => visitCost(visit, day, pricing));
  return sumMoney(visits).plus(day.frame.transfer ? transferCost(day.frame.transfer, pricing) : 0);
}

export function transferCost({ journey }: Transfer, pricing: Pricing): Big {
  const fares = journey?.mode === 'Flight' ? pricing.partySize : adultPrices(pricing);
  return estimate((journey?.fareUsd ?? 0) * fares * COMFORTS[pricing.comfort].fares, pricing);
}

/** A stop's cost holds its tickets and the fare to it. */
export function visitCost(visit: Visit, day: DayPlan, pricing: Pricing): Big {
  const { town } = day.frame;
  if (visit.type === 'meal') return estimate(mealUsd(visit.meal.name, town, pricing), pricing);
  const fares = [visit.hop, ...hopsBackFrom(visit, day)].map((hop) => fareUsd(hop, town, pricing));
  const meal = visit.includedMeal ? mealUsd(visit.includedMeal.name, town, pricing) : 0;
  const tickets = visit.stop.ticketUsd * adultPrices(pricing);
  // What the guide gives as the price of a place to eat is the price of its food.
  const onSite = visit.stop.kind === 'food' ? Math.max(tickets, meal) : tickets + meal;
  return estimate(
    fares.reduce((sum, fare) => sum + fare, onSite),
    pricing
  );
}

export function nightCost(town: Town, pricing: Pricing): Big {
  const rooms = Math.max(SINGLE_ROOM_SHARE, adultPrices(pricing) / 2);
  return estimate(rooms * COMFORTS[pricing.comfort].room * town.priceLevel, pricing);
}

/** The fares back to town are counted with the stop that takes the longest ride to reach. */
function hopsBackFrom(visit: Visit, { visits, wayBack }: DayPlan): Hop[] {
  const furthest = minBy(
    visits.filter(({ type }) => type === 'stop'),
    ({ hop }) => -hop.km
  );
  if (furthest?.start !== visit.start) return [];
  return [wayBack, ...visits.filter(({ type }) => type === 'meal').map(({ hop }) => hop)];
}

function mealUsd(name: Meal['name'], town: Town, pricing: Pricing): number {
  return COMFORTS[pricing.comfort][name] * town.priceLevel * adultPrices(pricing);
}

function fareUsd({ mode, km }: Hop, { priceLevel }: Town, pricing: Pricing): number {
  if (mode === 'walk' || mode === 'unknown') return 0;
  if (mode === 'car') {
    return (
      Math.ceil(pricing.partySize / CAR.seats) * (CAR.baseUsd + km * CAR.usdPerKm) * priceLevel
    );
  }
  const fare = TRANSIT_FARE_USD + (mode === 'regional' ? km * REGIONAL_USD_PER_KM : 0);
  return fare * adultPrices(pricing) * priceLevel;
}

/** How many adults' prices the party pays. A party with children is taken to have up to two adults. */
function adultPrices({ partySize, withChildren }: Pricing): number {
  const adults = withChildren ? Math.min(2, Math.max(1, partySize - 1)) : partySize;
  return adults + (partySize - adults) * CHILD_SHARE;
}

/** Rounds to the power of ten that is worth about a dollar: €1, ¥100, KWD 0.1. */
function estimate(usd: number, { perDollar, currency }: Pricing): Big {
  if (usd === 0) return new Big(0);
  const exponent = Math.max(-decimalsOf(currency), Math.floor(Math.log10(perDollar * 1.6)));
  const steps = Math.max(1, Math.round((usd * perDollar) / 10 ** exponent));
  return new Big(`${steps}e${exponent}`);
}
