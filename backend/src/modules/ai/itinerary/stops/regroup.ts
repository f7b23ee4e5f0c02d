import { highestFirst, lowest, sumOf } from '../../lists';
import { seededFraction } from '../numbers';
import type { Candidate, DayPlan } from '../types';
import { unusedOf, withoutStops } from './fillGaps';
import { isEveningOut, liesTogether, topUp, travelMinOf, withSeed, withStop } from './growDay';
import { isOutOfTown } from './hops';
import { scoreOf } from './score';

const ROUNDS = { fewest: 24, perDay: 9, most: 70 };
const LEFTOVERS_TRIED = 8;
/** A sight starts a day of its own when joining another would add more travel than about this. */
const OWN_DAY_MIN = 14;
const STRETCH = 1.06;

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
  const rounds = Math.min(ROUNDS.most, Math.max(ROUNDS.fewest, open.length * ROUNDS.perDay));
  for (let round = 0; round < rounds && open.length > 0; round++) {
    const chance = (key: string | number): number => seededFraction(`${round} ${key}`);
    const indexes = highestFirst(open, chance).slice(0, round % 3 === 0 ? 3 : 2);
    const before = indexes.flatMap((index) => days[index] ?? []);
    const after = refill(before, days, choice, chance);
    if (sumOf(after, scoreOf) > sumOf(before, scoreOf)) {
      days = days.map((day) => after[before.indexOf(day)] ?? day);
    }
    await pause();
  }
  return days;
}

function refill(
  emptied: DayPlan[],
  all: DayPlan[],
  choice: Choice,
  chance: (key: string) => number
): DayPlan[] {
  const leftovers = unusedOf(choice.shortlist, all).slice(0, LEFTOVERS_TRIED);
  const waiting = [...emptied.flatMap(({ stops }) => stops), ...leftovers];
  const days = emptied.map((day) => withoutStops(day, day.stops));

  for (const sight of highestFirst(
    waiting,
    ({ appeal, title }) => appeal * (0.5 + chance(title))
  )) {
    const options = days.flatMap((day, index) => {
      const grown = day.stops.length < choice.stopsOn(day) ? joined(day, sight) : null;
      if (!grown) return [];
      const ownDayMin = OWN_DAY_MIN * (0.5 + chance(day.frame.date)) + sight.kmFromTown * 2;
      return [
        {
          index,
          grown,
          addedMin: day.stops.length === 0 ? ownDayMin : travelMinOf(grown) - travelMinOf(day),
        },
      ];
    });
    const best = lowest(options, ({ addedMin }) => addedMin);
    if (best) days[best.index] = best.grown;
  }

  const kept = all.filter((day) => !emptied.includes(day));
  for (const [index, day] of days.entries()) {
    days[index] = topUp(day, unusedOf(choice.sights, [...kept, ...days]));
  }
  return days;
}

function joined(day: DayPlan, sight: Candidate): DayPlan | null {
  const followsAnyDay = isEveningOut(sight) && !isOutOfTown(sight);
  if (!followsAnyDay && !liesTogether(day, sight)) return null;
  return day.stops.length === 0 ? withSeed(day, sight) : withStop(day, sight, STRETCH);
}
