import { getDistanceKm } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { containsPhrase } from '@dayfarer/core/text';
import { minBy } from '../../lists';
import { DAY_MIN, roundUp, spansOverlap, toMinutes } from '../numbers';
import type { Journey, Span, Town, TownDay, Transfer } from '../types';
import { isLocated } from '../where/towns';
import { durationText } from '../../words';
import { utcOffsetMin } from './daylight';
import { journeyBetween } from './journeys';
import { isRide, ownSpansOn, type OwnSpan } from './ownItems';

const USUAL_DEPARTURE = toMinutes(9);
const EARLIEST_DEPARTURE = toMinutes(5);
const LATEST_DEPARTURE = toMinutes(23);
const UNKNOWN_JOURNEY_MIN = 180;
const DROP_BAGS_MIN = 30;
/** However long the flight, the day after it keeps its evening. */
const LATEST_LANDING = toMinutes(18);

/** A day, with the part of it that is left between getting to its town and leaving. */
export interface TravelDay extends TownDay {
  ownSpans: OwnSpan[];
  transfer: Transfer | null;
  /** Starts at 0 after a night in town, and ends at `DAY_MIN` unless a booked ride leaves. */
  inTown: Span;
}

type Arrival = Pick<TravelDay, 'transfer'> & { at: number };

/** Adds travel wherever the town changes, unless the trip already has a ride for it. */
export function addTravel(days: readonly TownDay[], items: readonly ItineraryItem[]): TravelDay[] {
  const planned: TravelDay[] = [];
  for (const [index, day] of days.entries()) {
    const ownSpans = ownSpansOn(day.date, items);
    const outbound = outboundRide(day, days[index - 1], days[index + 1], ownSpans);
    const others = ownSpans.filter((span) => span !== outbound);
    const previous = planned.at(-1);
    const arrival =
      previous && !previous.isOnTheWay
        ? arrivalAfter(previous, day, ownSpans, inboundRide(day, others), items)
        : firstArrival(day, ownSpans, inboundRide(day, others), days.length);
    const inTown = { start: arrival.at, end: outbound?.start ?? DAY_MIN };
    planned.push({ ...day, ownSpans, transfer: arrival.transfer, inTown });
  }
  return planned;
}

function goesTo({ toName, title }: ItineraryItem, town: Town): boolean {
  return containsPhrase(
    toName ??
      title
        .split(/\bto\b|→/i)
        .slice(1)
        .join(' to '),
    town.name
  );
}

function inboundRide({ town }: TownDay, spans: OwnSpan[]): OwnSpan | undefined {
  return (
    spans.find(({ item }) => isRide(item) && goesTo(item, town)) ??
    spans.findLast(({ item }) => item.ride === 'flight') ??
    spans.find(({ item }) => item.ride)
  );
}

function outboundRide(
  day: TownDay,
  previous: TownDay | undefined,
  next: TownDay | undefined,
  spans: OwnSpan[]
): OwnSpan | undefined {
  if (next?.town === day.town) return undefined;
  const rides = spans.filter(({ item }) => isRide(item));
  const onward = rides.slice(rides.findLastIndex(({ item }) => goesTo(item, day.town)) + 1);
  const named = onward.find(({ item }) =>
    next ? goesTo(item, next.town) : /\bhome\b/i.test(item.title)
  );
  // On a day of both arriving and leaving, a morning ride is taken to be the one that arrives.
  const notBefore = previous?.town === day.town ? 0 : toMinutes(13);
  return named ?? onward.find(({ item, start }) => item.ride && start >= notBefore);
}

function firstArrival(
  { town, isOnTheWay }: TownDay,
  spans: OwnSpan[],
  ride: OwnSpan | undefined,
  tripDays: number
): Arrival {
  if (ride) return { at: isOnTheWay ? DAY_MIN : ride.end, transfer: null };
  if (isOnTheWay) {
    const slot = freeSlot(UNKNOWN_JOURNEY_MIN, spans, () => 0);
    const note = 'This day is before your arrival date.';
    return {
      at: DAY_MIN,
      transfer: slot && { ...slot, title: `Travel to ${town.name}`, note, journey: null },
    };
  }
  // People set out early for a trip of a day or two.
  const start = tripDays <= 2 ? toMinutes(9, 30) : toMinutes(13);
  const slot = { start, end: start + (tripDays <= 2 ? 30 : 45) };
  if (spans.some((span) => span.start < slot.end)) return { at: slot.end, transfer: null };
  const title = town.name ? `Arrive in ${town.name}` : 'Arrive and settle in';
  const note = 'Add your flight or train to the itinerary, and a new plan will fit around it.';
  return { at: slot.end, transfer: { ...slot, title, note, journey: null } };
}

function arrivalAfter(
  previous: TravelDay,
  day: TownDay,
  spans: OwnSpan[],
  ride: OwnSpan | undefined,
  items: readonly ItineraryItem[]
): Arrival {
  const landsAt = Math.min(LATEST_LANDING, Math.max(0, previous.inTown.start - DAY_MIN));
  if (previous.town === day.town) return { at: landsAt, transfer: null };

  const [from, to] = [previous.town, day.town];
  const journey = isLocated(from) && isLocated(to) ? journeyBetween(from, to) : null;
  const durationMin = journey?.durationMin ?? UNKNOWN_JOURNEY_MIN;
  // Hours gained by flying west go to rest, and are not planned.
  const minutesLost = journey
    ? Math.max(0, utcOffsetMin(to, day.date) - utcOffsetMin(from, day.date))
    : 0;
  const settledAfter = (start: number): number => start + durationMin + minutesLost + DROP_BAGS_MIN;

  if (ride) return { at: ride.item.ride ? ride.end : settledAfter(ride.start), transfer: null };
  if (previous.inTown.end < DAY_MIN) return { at: 0, transfer: null };
  const hasUntimedRide = items.some(
    (item) =>
      item.dayDate === day.date &&
      item.time === null &&
      (item.ride || (isRide(item) && goesTo(item, to)))
  );
  if (hasUntimedRide) return { at: settledAfter(USUAL_DEPARTURE), transfer: null };

  const taken = [{ start: 0, end: landsAt }, ...spans];
  const slot = freeSlot(durationMin, taken, (option) =>
    countUnreachableItems(option, spans, from, to)
  );
  if (!slot) return { at: DAY_MIN, transfer: null };
  const transfer = {
    ...slot,
    title: `Travel to ${to.name}`,
    note: journeyNote(from, journey),
    journey,
  };
  return { at: settledAfter(slot.start), transfer };
}

/** The slot nearest the usual departure among those with the fewest conflicts. */
function freeSlot(
  durationMin: number,
  taken: Span[],
  countConflicts: (slot: Span) => number
): Span | null {
  const starts = taken.flatMap(({ start, end }) => [start - durationMin - 45, end + 15]);
  const slots = [USUAL_DEPARTURE, ...starts.map((start) => roundUp(start, 15))]
    .filter((start) => start >= EARLIEST_DEPARTURE && start <= LATEST_DEPARTURE)
    .map((start) => ({ start, end: Math.min(DAY_MIN - 1, start + durationMin) }))
    .filter((slot) => !taken.some((span) => spansOverlap(slot, span)));
  return (
    minBy(
      slots,
      (slot) => countConflicts(slot) * DAY_MIN + Math.abs(slot.start - USUAL_DEPARTURE)
    ) ?? null
  );
}

/** How many of the day's own items would be in one town while the traveller is in the other. */
function countUnreachableItems(slot: Span, spans: OwnSpan[], from: Town, to: Town): number {
  return spans.filter(({ position, start }) => {
    if (!position || !from.position || !to.position) return false;
    const isAtOrigin =
      getDistanceKm(position, from.position) < getDistanceKm(position, to.position);
    const isBeforeLeaving = start < slot.start;
    return isAtOrigin !== isBeforeLeaving;
  }).length;
}

function journeyNote(from: Town, journey: Journey | null): string {
  if (!journey)
    return `From ${from.name}. The distance is unknown, so check the time and the fare.`;
  return `About ${durationText(journey.durationMin)} from ${from.name}, door to door. Check the timetable.`;
}
