import { sortByDescending } from '../../lists';
import { spansOverlap, toMinutes } from '../numbers';
import type { Candidate, DayPlan } from '../types';
import { isMustSee } from './appeal';
import { isSight } from './candidates';
import { findCompleteDay } from './completeDay';
import {
  affinity,
  effortOf,
  growNearby,
  lacksSights,
  maySeed,
  withSeed,
  topUp,
  travelMinOf,
} from './growDay';
import { isOutOfTown } from './hops';
import { isOuting } from './outings';
import { solveDay } from './solver';

/** A day that uses less of its time than this is given general ideas. */
const THIN_DAY_SHARE = { withSights: 0.5, withoutEnough: 0.6 };
const MOST_IDEAS_A_DAY = { full: 4, light: 2 };
const AFTERNOON = { start: toMinutes(14), end: toMinutes(17) };
/** In order of preference. The second still allows a stop that must start in the morning. */
const LATE_START_TIMES = [toMinutes(10, 45), toMinutes(10, 15)];

export function unusedOf(candidates: readonly Candidate[], days: readonly DayPlan[]): Candidate[] {
  const used = new Set(days.flatMap(({ stops }) => stops));
  return candidates.filter((candidate) => !used.has(candidate));
}

export function withoutStops(day: DayPlan, dropped: readonly Candidate[]): DayPlan {
  if (dropped.length === 0) return day;
  return (
    solveDay(
      day.frame,
      day.stops.filter((stop) => !dropped.includes(stop))
    ) ?? day
  );
}

/**
 * Gives each thin day of one town what is left: sights first, then a nearby town, then general
 * ideas. With `onlyIndex`, the other days change only when they give up a sight.
 */
export function fillGaps(
  townDays: readonly DayPlan[],
  candidates: readonly Candidate[],
  onlyIndex?: number
): DayPlan[] {
  let days = [...townDays];
  const indexes: number[] = [];
  for (const index of townDays.keys()) {
    const hasLostSights = days[index] !== townDays[index];
    if (index !== (onlyIndex ?? index) && !hasLostSights) continue;
    days = withEnoughSights(days, index, candidates);
    indexes.push(index);
  }
  for (const [turn, index] of indexes.entries()) {
    const day = days[index];
    const thinDays = days.filter((each, at) => indexes.includes(at, turn) && isThin(each)).length;
    if (day) days[index] = delayStart(withFallbacks(day, unusedOf(candidates, days), thinDays));
  }
  return days;
}

function withEnoughSights(
  days: DayPlan[],
  index: number,
  candidates: readonly Candidate[]
): DayPlan[] {
  const day = days[index];
  if (!day || !lacksSights(day)) return days;
  const unusedSights = unusedOf(candidates, days).filter(isSight);
  const toppedUp = topUp(day, unusedSights);
  if (!lacksSights(toppedUp)) return days.with(index, toppedUp);

  const isAvailable = (stop: Candidate): boolean => isSight(stop) && candidates.includes(stop);
  const spare = days.flatMap(spareSightOf).filter(isAvailable);
  let helped = topUp(toppedUp, spare);
  if (lacksSights(helped) && day.frame.isFull) {
    // Taking from the last days first leaves the thin days at the end of the stay.
    const laterStops = days.slice(index + 1).flatMap(({ stops }) => stops);
    const others = [...unusedSights, ...spare, ...laterStops.filter(isAvailable).reverse()];
    helped = rebuildDay(day, others) ?? reseedDay(helped, unusedSights);
  }
  return days.map((other) =>
    other === day
      ? helped
      : withoutStops(
          other,
          other.stops.filter((stop) => helped.stops.includes(stop))
        )
  );
}

/** A day with its `minSights`, which keeps the best of its own sights that it can. */
function rebuildDay(day: DayPlan, otherSights: Candidate[]): DayPlan | null {
  const emptyDay = withoutStops(day, day.stops);
  const ownSights = sortByDescending(day.stops.filter(isSight), ({ appeal }) => appeal);
  const sights = [...new Set([...ownSights, ...otherSights])];
  // With no sunset to wait for, a sunset spot is visited by day.
  const daylight = { ...day.frame.daylight, sunset: null };
  for (const start of [emptyDay, { ...emptyDay, frame: { ...day.frame, daylight } }]) {
    const completeDay = findCompleteDay(
      start,
      sights.filter((sight) => maySeed(start, sight))
    );
    if (completeDay) return completeDay;
  }
  return null;
}

/** Once the guide has run out, an empty day takes any of `sights`, and a thin one a better must-see. */
function reseedDay(day: DayPlan, sights: Candidate[]): DayPlan {
  const emptyDay = withoutStops(day, day.stops);
  const seeds = sights.filter((sight) =>
    day.stops.every((stop) => isMustSee(sight) && sight.appeal > stop.appeal)
  );
  for (const sight of seeds) {
    const seeded = withSeed(emptyDay, sight);
    if (seeded) return topUp(seeded, day.stops.filter(isSight));
  }
  return day;
}

/** Of a day with more sights than it needs, the one that belongs there least. */
function spareSightOf(day: DayPlan): Candidate[] {
  const sights = day.stops.filter(isSight);
  if (sights.length <= Math.max(1, day.frame.minSights)) return [];
  const looseness = (sight: Candidate): number =>
    sight.appeal / affinity({ ...day, stops: day.stops.filter((stop) => stop !== sight) }, sight);
  return sortByDescending(
    sights.filter((sight) => !isOutOfTown(sight) && !isOuting(sight) && !sight.isPinned),
    looseness
  ).slice(0, 1);
}

function isThin(day: DayPlan): boolean {
  const share = lacksSights(day) ? THIN_DAY_SHARE.withoutEnough : THIN_DAY_SHARE.withSights;
  return (day.frame.isFull || lacksSights(day)) && effortOf(day) < day.frame.effortMin * share;
}

function withFallbacks(start: DayPlan, unused: Candidate[], thinDays: number): DayPlan {
  let day = start;
  if (day.stops.length === 0) {
    day = growNearby(
      day,
      unused.filter(({ origin }) => origin === 'nearbyTown'),
      1
    );
  }
  if (isThin(day)) {
    const ideas = unused.filter(({ origin }) => origin === 'idea');
    const most = day.frame.isFull ? MOST_IDEAS_A_DAY.full : MOST_IDEAS_A_DAY.light;
    const share = Math.min(most - day.stops.length, Math.floor(ideas.length / thinDays));
    day = growNearby(day, ideas, day.stops.length + Math.max(1, share));
  }
  return day;
}

/** A full day that would be over by lunch starts later instead, unless that lengthens its route. */
function delayStart(day: DayPlan): DayPlan {
  const { frame, visits, stops } = day;
  const usesAfternoon = visits.some(
    (visit) => visit.type === 'stop' && spansOverlap(visit, AFTERNOON)
  );
  if (!frame.isFull || usesAfternoon) return day;
  for (const firstStopAt of LATE_START_TIMES) {
    const delayedDay = solveDay({ ...frame, firstStopAt }, stops);
    if (delayedDay && travelMinOf(delayedDay) <= travelMinOf(day)) return { ...delayedDay, frame };
  }
  return day;
}
