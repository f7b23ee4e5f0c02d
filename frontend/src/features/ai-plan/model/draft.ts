import type { ItineraryResult } from '@dayfarer/core/api';
import type { CalendarDate } from '@dayfarer/core/dates';
import { sumOf } from '@dayfarer/core/money';
import { byOrder } from '@dayfarer/core/order';
import type { ItineraryItem } from '@dayfarer/core/records';
import { placeByTime, stopsOn } from '@dayfarer/core/trips';
import { applyChoices, type Choices, type Suggestion } from './choices';

/** A place in a day's order, for one of the trip's own items or for a suggestion. */
export type Slot = Pick<ItineraryItem, 'id' | 'time' | 'order'> &
  ({ type: 'kept'; stop: ItineraryItem } | ({ type: 'suggested' } & Suggestion));

export interface DraftDay {
  date: CalendarDate;
  placeName: string | null;
  slots: Slot[];
  /** Of the suggestions alone: the budget has already allowed for the kept items. */
  cost: string;
  removedPositions: number[];
}

/** The itinerary as accepting would leave it. The preview shows it, and Accept writes it. */
export interface Draft {
  days: DraftDay[];
  newStopCount: number;
  cost: string;
}

export function draftOf(
  plan: ItineraryResult,
  choices: Choices,
  ownItems: readonly ItineraryItem[]
): Draft {
  const suggestions = applyChoices(plan.items, choices);
  const days = plan.days.map(({ dayDate: date, placeName }): DraftDay => {
    const kept = stopsOn(ownItems, date);
    const offered = suggestions.filter((each) => each.stop.dayDate === date && isNew(each, kept));
    const added = offered.filter(({ isRemoved }) => !isRemoved);
    const costs = added.map(({ stop }) => stop.estimatedCost);
    return {
      date,
      placeName,
      slots: added.reduce(insertSuggestion, kept.map(keptSlot)),
      cost: sumOf(costs, plan.currency),
      removedPositions: offered.flatMap(({ isRemoved, position }) => (isRemoved ? position : [])),
    };
  });
  const newStops = days.flatMap(({ slots }) => slots).filter(({ type }) => type === 'suggested');
  const dayCosts = days.map(({ cost }) => cost);
  return { days, newStopCount: newStops.length, cost: sumOf(dayCosts, plan.currency) };
}

/** Another member can accept the same plan while this preview is open. */
function isNew({ stop }: Suggestion, kept: readonly ItineraryItem[]): boolean {
  return !kept.some(({ title, time }) => title === stop.title && time === stop.time);
}

function keptSlot(stop: ItineraryItem): Slot {
  return { type: 'kept', id: stop.id, time: stop.time, order: stop.order, stop };
}

function insertSuggestion(day: Slot[], suggestion: Suggestion): Slot[] {
  const { position, stop } = suggestion;
  const id = `suggestion-${position}`;
  const added: Slot = { type: 'suggested', id, time: stop.time, order: 0, ...suggestion };
  const writes = placeByTime(day, id, stop.time);
  return [...day, added]
    .map((slot) => ({ ...slot, ...writes.find((write) => write.id === slot.id) }))
    .sort(byOrder);
}
