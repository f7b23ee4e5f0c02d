import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { minBy, sumBy } from '../../lists';
import type { Candidate, DayFrame, DayPlan } from '../types';
import { isMustSee } from './appeal';
import { isSight } from './candidates';
import { isOutOfTown } from './hops';
import { KIND_RULES } from './kinds';
import { startWindowOf } from './openingHours';
import { solveDay } from './solver';

const NEIGHBOURHOOD_KM = 4;
/** Out of town, two places lie together when they are this much nearer each other than the town. */
const SAME_DIRECTION_SHARE = 0.7;
const SAME_KIND_FACTOR = 0.8;
const SETTLING_IN_MIN = 10;
/** How far past its pace a day may go to reach its fewest sights. */
export const TOP_UP_STRETCH = 1.8;
const SEED_STRETCH = { mustSee: 2.5, full: 2, light: 1.15 };
/** Only a single sight or outing may make a day longer than this. */
const MAX_COMBINED_EFFORT_MIN = 12 * 60;
const MOST_ROAD_MIN = 9.5 * 60;
const MOST_FAILED_TRIES = 14;
const SMALL_TOWN_POPULATION = 30_000;

/** What a day takes out of its travellers, in minutes. */
export function effortOf(day: DayPlan): number {
  return sumBy(day.stops, effortOfStop) + travelMinOf(day);
}

/** An evening out comes after a rest, and so counts for half. */
export function effortOfStop(stop: Candidate): number {
  return (isEveningOut(stop) ? stop.durationMin / 2 : stop.durationMin) + SETTLING_IN_MIN;
}

export function isEveningOut({ timeOfDay, kind }: Candidate): boolean {
  return timeOfDay === 'evening' || timeOfDay === 'dark' || kind === 'nightlife';
}

export function travelMinOf({ visits, wayBack }: DayPlan): number {
  return sumBy(visits, ({ hop }) => hop.minutes) + wayBack.minutes;
}

export function countSights({ stops }: DayPlan): number {
  return sumBy(stops, (stop) => (isSight(stop) ? 1 + stop.outingStops.length : 0));
}

export function lacksSights(day: DayPlan): boolean {
  return countSights(day) < day.frame.minSights;
}

/** The day with one more stop, if it suits the day and fits `stretch` times its pace. */
export function withStop(day: DayPlan, stop: Candidate, stretch = 1): DayPlan | null {
  return mayJoin(day, stop, stretch) ? solveWithStop(day, stop, stretch) : null;
}

/** Like `withStop`, but checks only the clock and the pace. */
export function solveWithStop(day: DayPlan, stop: Candidate, stretch: number): DayPlan | null {
  const effortLimit = getEffortLimit(day, stretch);
  if (effortOf(day) + effortOfStop(stop) > effortLimit) return null;
  const grown = solveDay(day.frame, [...day.stops, stop]);
  const fits = grown && effortOf(grown) <= effortLimit && travelMinOf(grown) <= MOST_ROAD_MIN;
  return fits ? grown : null;
}

function getEffortLimit({ frame, stops }: DayPlan, stretch: number): number {
  return Math.min(frame.effortMin * stretch, stops.length > 0 ? MAX_COMBINED_EFFORT_MIN : Infinity);
}

/** The day with its first sight, which may take all of a full day at any pace. */
export function withSeed(day: DayPlan, sight: Candidate): DayPlan | null {
  return withStop(day, sight, getSeedStretch(day, sight));
}

export function maySeed(day: DayPlan, sight: Candidate): boolean {
  return mayJoin(day, sight, getSeedStretch(day, sight));
}

function getSeedStretch({ frame }: DayPlan, sight: Candidate): number {
  if (!frame.isFull) return SEED_STRETCH.light;
  return isMustSee(sight) ? SEED_STRETCH.mustSee : SEED_STRETCH.full;
}

/** Adds the best of the candidates that lie together with the day's stops, up to `maxStops`. */
export function growNearby(
  day: DayPlan,
  candidates: readonly Candidate[],
  maxStops: number
): DayPlan {
  return grow(day, candidates, {
    stretch: 1,
    wantsMore: ({ stops }) => stops.length < maxStops,
    valueOf: (current, stop) => (liesTogether(current, stop) ? affinity(current, stop) : 0),
  });
}

/** Brings a day up to its fewest sights, with short ones, from further away if need be. */
export function topUp(day: DayPlan, candidates: readonly Candidate[]): DayPlan {
  const valueOf = (current: DayPlan, stop: Candidate): number =>
    isOutOfTown(stop) && !liesTogether(current, stop) ? 0 : affinity(current, stop);
  const atPace = grow(day, candidates, { stretch: 1, wantsMore: lacksSights, valueOf });
  if (!lacksSights(atPace) || !day.frame.isFull) return atPace;

  const shortFirst: Growth = {
    stretch: TOP_UP_STRETCH,
    wantsMore: lacksSights,
    valueOf: (current, stop) => valueOf(current, stop) / effortOfStop(stop) ** 2,
  };
  const stretched = [atPace, day].map((start) => grow(start, candidates, shortFirst));
  return stretched.find((option) => !lacksSights(option)) ?? atPace;
}

export function liesTogether(day: DayPlan, { position, kmFromTown }: Candidate): boolean {
  const centre = day.frame.town.position;
  const places = placesOf(day);
  if (!position || !centre || places.length === 0) return true;
  return places.some((place) => {
    const furthestKm = Math.max(kmFromTown, getDistanceKm(centre, place));
    return (
      getDistanceKm(place, position) <=
      Math.max(NEIGHBOURHOOD_KM, SAME_DIRECTION_SHARE * furthestKm)
    );
  });
}

/** How well a candidate goes with a day: appealing, close to its stops, and of another kind. */
export function affinity(day: DayPlan, { appeal, kind, position, kmFromTown }: Candidate): number {
  const distances = position ? placesOf(day).map((place) => getDistanceKm(place, position)) : [];
  const km = distances.length > 0 ? Math.min(...distances) : 0;
  const halvingKm = Math.max(1.2, kmFromTown / 3);
  const sameKind = day.stops.filter((stop) => stop.kind === kind).length;
  return (appeal * SAME_KIND_FACTOR ** sameKind) / (1 + km / halvingKm);
}

export function placesOf({ stops, frame }: DayPlan): Coordinates[] {
  return [...frame.anchors, ...stops.map(({ position }) => position)].filter(
    (place) => place !== null
  );
}

interface Growth {
  stretch: number;
  wantsMore(day: DayPlan): boolean;
  /** 0 rules a candidate out. */
  valueOf(day: DayPlan, stop: Candidate): number;
}

function grow(start: DayPlan, candidates: readonly Candidate[], growth: Growth): DayPlan {
  let day = start;
  let open = candidates;
  const failed = new Set<Candidate>();
  while (growth.wantsMore(day) && failed.size < MOST_FAILED_TRIES) {
    const current = day;
    open = open.filter((stop) => !failed.has(stop) && mayJoin(current, stop, growth.stretch));
    const best = minBy(open, (stop) => -growth.valueOf(current, stop));
    if (!best || growth.valueOf(day, best) === 0) break;
    day = withStop(day, best, growth.stretch) ?? day;
    if (day === current) failed.add(best);
  }
  return day;
}

/** The checks that need no solving. */
function mayJoin(day: DayPlan, stop: Candidate, stretch: number): boolean {
  const { frame, stops } = day;
  return (
    stops.length < frame.maxStops &&
    !stops.includes(stop) &&
    effortOf(day) + effortOfStop(stop) <= getEffortLimit(day, stretch) &&
    stops.filter(({ kind }) => kind === stop.kind).length < getDailyKindLimit(stop, frame) &&
    suitsDay(stop, frame) &&
    startWindowOf(stop, frame) !== null
  );
}

/** Two viewpoints in one city show the same skyline. */
function getDailyKindLimit(stop: Candidate, { town }: DayFrame): number {
  const isCityViewpoint =
    stop.kind === 'views' && town.guide?.spread === 'city' && !isOutOfTown(stop);
  return isCityViewpoint ? 1 : KIND_RULES[stop.kind].mostInADay;
}

/** Keeps day trips off days of travel, and from crowding out the town that was asked for. */
function suitsDay(stop: Candidate, { town, isFull, dayInTown, transfer }: DayFrame): boolean {
  const isNearbyTown = stop.origin === 'nearbyTown';
  if (!isNearbyTown && !isOutOfTown(stop)) return true;
  if (isNearbyTown || !town.guide) {
    const firstOuting = town.population < SMALL_TOWN_POPULATION ? 1 : 2;
    return (
      isFull &&
      dayInTown >= firstOuting &&
      (dayInTown - firstOuting) % 2 === 0 &&
      !isEveningOut(stop)
    );
  }
  if (transfer?.journey) return false;
  if (isMustSee(stop) || town.guide.spread === 'region') return true;
  return isFull && !isEveningOut(stop);
}
