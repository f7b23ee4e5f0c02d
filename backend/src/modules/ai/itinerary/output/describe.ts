import type { SuggestedStop } from '@dayfarer/core/api';
import { clockTimeAt } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { roundMoney } from '@dayfarer/core/money';
import type Big from 'big.js';
import { excerptOf } from '../../excerpt';
import { transferCost, visitCost, type Comfort, type Pricing } from '../costs/prices';
import { includedMealNote } from '../days/ownItems';
import { KIND_RULES } from '../stops/kinds';
import type { Candidate, DayPlan, Hop, MealVisit, Span, StopVisit, Transfer } from '../types';
import { durationText } from '../../words';
import { whereToEat } from './whereToEat';

const BOOK_AHEAD_USD = 15;
const LONG_HOP_MIN = 60;

const WAYS: Record<Exclude<Hop['mode'], 'unknown'>, string> = {
  walk: 'on foot',
  transit: 'by public transport',
  regional: 'by train or bus',
  car: 'by car or taxi',
};
const MEAL_NOTES: Record<Comfort, string> = {
  generous: '',
  standard: '',
  thrifty: 'Priced for a casual place or a set menu.',
  shoestring: 'Priced for food from a market, bakery or supermarket.',
};

export function describeTransfer(
  transfer: Transfer,
  day: DayPlan,
  pricing: Pricing
): SuggestedStop {
  const { title, note, journey } = transfer;
  const label = journey && `${journey.mode} · ${Math.round(journey.km).toLocaleString('en')} km`;
  return {
    ...entry(title, transfer, day, transferCost(transfer, pricing), pricing),
    kind: 'travel',
    label,
    note,
  };
}

export function describeMeal(visit: MealVisit, day: DayPlan, pricing: Pricing): SuggestedStop {
  const { phrase, stop } = whereToEat(visit, day);
  const title = `${visit.meal.name} ${phrase}`.trim();
  const cost = visitCost(visit, day, pricing);
  return {
    ...entry(title, visit, day, cost, pricing),
    kind: 'meal',
    label: null,
    note: MEAL_NOTES[pricing.comfort],
    titleDependency: stop && { stopTitle: fitTitle(stop.title), fallbackTitle: visit.meal.name },
  };
}

export function describeStop(visit: StopVisit, day: DayPlan, pricing: Pricing): SuggestedStop {
  const { stop } = visit;
  const cost = visitCost(visit, day, pricing);
  const notes = [
    sourceNote(stop),
    timingNote(visit, day),
    wayNote(visit, day),
    priceNote(visit, cost),
  ];
  return {
    ...entry(stop.title, visit, day, cost, pricing),
    ...stop.position,
    placeName: stop.placeName && fitTitle(stop.placeName),
    kind: stop.origin === 'idea' ? 'idea' : 'sight',
    label: labelOf(stop),
    note: notes.filter(Boolean).join(' '),
    unverified: stop.origin === 'model',
  };
}

function entry(
  title: string,
  { start, end }: Span,
  { frame }: DayPlan,
  cost: Big,
  { currency }: Pricing
): Omit<SuggestedStop, 'kind' | 'label' | 'note'> {
  return {
    dayDate: frame.date,
    time: clockTimeAt(start),
    title: fitTitle(title),
    placeName: null,
    lat: null,
    lng: null,
    durationMin: end - start,
    estimatedCost: roundMoney(cost, currency),
    unverified: false,
  };
}

/** A typed destination can be as long as a title, and an item must still be storable. */
function fitTitle(title: string): string {
  return excerptOf(title, LIMITS.titleLength - 1);
}

function labelOf({ origin, kind }: Candidate): string {
  if (origin === 'idea') return 'General idea';
  return origin === 'nearbyTown' ? 'Nearby town' : KIND_RULES[kind].label;
}

function sourceNote({ origin }: Candidate): string {
  if (origin === 'model') return 'Unverified: check that this place exists before you go.';
  if (origin === 'nearbyTown') return 'The guide lists no sights here, so look up what to see.';
  return origin === 'idea' ? 'A general idea: ask locally where to go.' : '';
}

function timingNote({ stop, start, end }: StopVisit, { frame }: DayPlan): string {
  const { sunset } = frame.daylight;
  if (stop.timeOfDay === 'sunset' && sunset !== null && sunset > start && sunset <= end + 15) {
    return `The sun sets at ${clockTimeAt(sunset)}.`;
  }
  return stop.timeOfDay === 'morning' && stop.origin !== 'idea' ? 'Best early in the day.' : '';
}

function wayNote({ hop, stop, start }: StopVisit, { visits, frame }: DayPlan): string {
  if (hop.mode === 'unknown' || !stop.position) return '';
  const way = `${durationText(hop.minutes)} ${WAYS[hop.mode]}`;
  const earlier = [...visits.filter(({ type }) => type === 'stop'), ...frame.commitments];
  const isFirst = earlier.every((each) => each.start >= start);
  const from = isFirst ? ' from the centre' : '';
  const setOut =
    isFirst && hop.minutes >= LONG_HOP_MIN
      ? `, so set out by ${clockTimeAt(start - hop.minutes)}`
      : '';
  return `About ${way}${from}${setOut}.${hop.mode === 'regional' ? ' Check the timetable.' : ''}`;
}

function priceNote({ stop, includedMeal }: StopVisit, cost: Big): string {
  if (includedMeal) return includedMealNote(includedMeal.name);
  if (stop.ticketUsd >= BOOK_AHEAD_USD) return 'Check whether you need to book ahead.';
  return stop.ticketUsd === 0 && cost.gt(0) ? 'The estimate is for fares.' : '';
}
