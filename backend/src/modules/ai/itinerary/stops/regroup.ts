import { sortByDescending, sumBy } from '../../lists';
import { seededFraction } from '../numbers';
import type { Candidate, DayPlan } from '../types';
import { isMustSee } from './appeal';
import { unusedOf, withoutStops } from './fillGaps';
import { isEveningOut, liesTogether, topUp, placesOf, withSeed, withStop } from './growDay';
import { hopBetween, isOutOfTown } from './hops';
import { scoreOf } from './score';

const MOST_ROUNDS = 36;
/** How many rounds in a row may bring nothing before the search gives up. */
const MAX_STALLED_ROUNDS = { base: 6, perDay: 2 };
const LEFTOVERS_TRIED = 8;
/** A sight starts a day of its own when every other is further away than about this. */
const OWN_DAY_MIN = 18;
const STRETCH = 1.06;
const MISSED_SIGHT_BOOST = 1.8;

/** From 0 to 1, and the same for one key throughout a round. */
type SeededRandom = (key: string | number) => number;

/** What a town's days choose from, best first. */
export interface Choice {
  sights: Candidate[];
  /** As many of the best as the days have time for. */
  shortlist: Candidate[];
  stopsOn(day: DayPlan): number;
}

/**
 * Mends what planning one day at a time got wrong, such as a famous sight left out or two
 * neighbours on different days. It empties a few days, refills them, and keeps the better version.
 */
export async function regroup(
  start: DayPlan[],
  choice: Choice,
  pause: () => Promise<void>
): Promise<DayPlan[]> {
  let days = start;
  const open = [...days.keys()].filter((index) => days[index]?.stops.length);
  const maxStalledRounds =
    open.length > 0 ? MAX_STALLED_ROUNDS.base + open.length * MAX_STALLED_ROUNDS.perDay : 0;
  let lastGain = 0;
  for (let round = 0; round < Math.min(MOST_ROUNDS, lastGain + maxStalledRounds); round++) {
    const random: SeededRandom = (key) => seededFraction(`${round} ${key}`);
    const indexes = sortByDescending(open, random).slice(0, round % 3 === 0 ? 3 : 2);
    const before = indexes.flatMap((index) => days[index] ?? []);
    const after = refill(before, days, choice, random);
    if (sumBy(after, scoreOf) > sumBy(before, scoreOf)) {
      days = days.map((day) => after[before.indexOf(day)] ?? day);
      lastGain = round;
    }
    await pause();
  }
  return days;
}

function refill(
  emptied: DayPlan[],
  all: DayPlan[],
  choice: Choice,
  random: SeededRandom
): DayPlan[] {
  const leftovers = unusedOf(choice.shortlist, all).slice(0, LEFTOVERS_TRIED);
  const waiting = [...emptied.flatMap(getMovableStops), ...leftovers];
  const days = emptied.map((day) => withoutStops(day, getMovableStops(day)));

  // A famous sight that was left out needs a head start, or the days fill up without it again.
  const missed = leftovers.filter(isMustSee);
  const urgencyOf = (sight: Candidate): number =>
    sight.appeal * (0.5 + random(sight.title)) * (missed.includes(sight) ? MISSED_SIGHT_BOOST : 1);

  for (const sight of sortByDescending(waiting, urgencyOf)) {
    const nearestFirst = sortByDescending(days, (day) => -minutesFrom(day, sight, random));
    for (const day of nearestFirst.filter((each) => each.stops.length < choice.stopsOn(each))) {
      const grown = joined(day, sight);
      if (!grown) continue;
      days[days.indexOf(day)] = grown;
      break;
    }
  }

  const kept = all.filter((day) => !emptied.includes(day));
  for (const [index, day] of days.entries()) {
    days[index] = topUp(day, unusedOf(choice.sights, [...kept, ...days]));
  }
  return days;
}

function getMovableStops({ stops }: DayPlan): Candidate[] {
  return stops.filter(({ isPinned }) => !isPinned);
}

function minutesFrom(day: DayPlan, sight: Candidate, random: SeededRandom): number {
  const hops = placesOf(day).map((place) => hopBetween(place, sight.position, day.frame.town));
  if (hops.length === 0) return OWN_DAY_MIN * (0.5 + random(day.frame.date));
  return Math.min(...hops.map(({ minutes }) => minutes));
}

function joined(day: DayPlan, sight: Candidate): DayPlan | null {
  const followsAnyDay = isEveningOut(sight) && !isOutOfTown(sight);
  if (!followsAnyDay && !liesTogether(day, sight)) return null;
  return day.stops.length === 0 ? withSeed(day, sight) : withStop(day, sight, STRETCH);
}
