import type { ItineraryResult, SuggestedStop } from '@dayfarer/core/api';
import { isWithin, minutesOfDay } from '@dayfarer/core/dates';
import Big from 'big.js';
import type { TripSnapshot } from '../../tripSnapshot';
import { sumMoney } from '../costs/prices';
import { ownSpansOn } from '../days/ownItems';
import { DAY_MIN, spansOverlap } from '../numbers';
import type { Span } from '../types';

/** The invariants that `plan` violates. A plan with a violation fails its job. */
export function findViolations(plan: ItineraryResult, snapshot: TripSnapshot): string[] {
  const outside = plan.items.filter(({ dayDate }) => !isWithin(dayDate, snapshot.trip));
  return [
    ...outside.map(({ dayDate }) => `${dayDate} is outside the trip`),
    ...findOverlaps(plan, snapshot),
    ...findRepeats(plan, snapshot),
    ...findCostErrors(plan),
  ];
}

function spanOf({ time, durationMin }: SuggestedStop): Span {
  return { start: minutesOfDay(time), end: minutesOfDay(time) + durationMin };
}

function findOverlaps(
  { days, items }: ItineraryResult,
  { itineraryItems }: TripSnapshot
): string[] {
  return days.flatMap(({ dayDate }) => {
    const own = ownSpansOn(dayDate, itineraryItems);
    const suggested = items.filter((item) => item.dayDate === dayDate);
    return suggested.flatMap((item) => {
      const others = [...own, ...suggested.filter((other) => other !== item).map(spanOf)];
      const hasClash = [item, ...item.alternatives]
        .map(spanOf)
        .some((span) => span.end > DAY_MIN || others.some((other) => spansOverlap(span, other)));
      return hasClash ? [`the stop on ${dayDate} at ${item.time} overlaps another`] : [];
    });
  });
}

function findRepeats({ items }: ItineraryResult, { itineraryItems, trip }: TripSnapshot): string[] {
  const seen = new Set(
    itineraryItems.filter(({ dayDate }) => isWithin(dayDate, trip)).map(({ title }) => title)
  );
  return items
    .flatMap((item) => [item, ...item.alternatives])
    .filter(({ kind }) => kind === 'sight')
    .flatMap(({ title, dayDate, time }) => {
      const isRepeat = seen.has(title);
      seen.add(title);
      return isRepeat ? [`the sight on ${dayDate} at ${time} is a repeat`] : [];
    });
}

function findCostErrors({ items, estimatedTotal, budget }: ItineraryResult): string[] {
  const total = sumMoney(items.map(({ estimatedCost }) => estimatedCost));
  if (!total.eq(estimatedTotal)) return ['the total is not the sum of the items'];
  const isSilentlyOver =
    budget !== null && total.gt(budget.left) && new Big(budget.shortfall).eq(0);
  return isSilentlyOver ? ['the plan is over the budget and does not say so'] : [];
}
