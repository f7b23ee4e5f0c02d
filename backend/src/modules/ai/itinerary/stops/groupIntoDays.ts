import { LIGHT_DAY_SHARE, SIGHTS_ON_A_FULL_DAY } from '../days/frames';
import { sortByDescending, sumBy } from '../../lists';
import type { Candidate, DayFrame, DayPlan } from '../types';
import { isMustSee } from './appeal';
import { isSight } from './candidates';
import { fillGaps, unusedOf } from './fillGaps';
import {
  affinity,
  effortOfStop,
  growNearby,
  isEveningOut,
  lacksSights,
  maySeed,
  topUp,
  withSeed,
} from './growDay';
import { regroup, type Choice } from './regroup';
import { restoreMustSee } from './restoreMustSee';
import { createEmptyDayPlan, solveDay } from './solver';

const SEEDS_TRIED = 8;
const TYPICAL_HOP_MIN = 15;

const DAYS_BEFORE_ARRIVAL_DAY = 4;

/**
 * Shares one town's candidates among its days. Each day grows around the best sight that is left;
 * then the days are regrouped, and what room remains is filled.
 */
export async function groupIntoDays(
  frames: readonly DayFrame[],
  candidates: readonly Candidate[],
  pause: (daysPlanned: number) => Promise<void>
): Promise<DayPlan[]> {
  let days = frames.map(createEmptyDayPlan);
  const choice = choiceFor(days, candidates);
  days = addPinnedStop(days, candidates);
  for (const [turn, day] of inPlanningOrder(days).entries()) {
    days = days.with(days.indexOf(day), startDay(day, days, choice));
    await pause(turn);
  }

  days = await regroup(days, choice, () => pause(days.length - 1));
  // Best first, so that a must-see displaced by a better one is restored in its turn.
  for (const sight of choice.sights.filter(isMustSee)) {
    days = restoreMustSee(days, sight, choice);
  }
  for (const [index, day] of days.entries()) {
    days[index] = growNearby(day, unusedOf(choice.sights, days), choice.stopsOn(day) + 1);
  }
  return fillGaps(days, candidates);
}

function choiceFor(days: DayPlan[], candidates: readonly Candidate[]): Choice {
  const sights = candidates.filter(
    (stop) => isSight(stop) && days.some((day) => maySeed(day, stop))
  );
  let minutesLeft = sumBy(days, ({ frame }) => Math.max(0, frame.effortMin));
  const shortlist = sights.filter((sight) => {
    const isInTime = minutesLeft > 0;
    minutesLeft -= effortOfStop(sight) + TYPICAL_HOP_MIN;
    return isInTime;
  });

  // On a long stay the sights are spread out, so that the first days do not use them all up.
  const shareOf = ({ frame }: DayPlan): number => (frame.isFull ? 1 : LIGHT_DAY_SHARE);
  const stopsADay = Math.max(
    SIGHTS_ON_A_FULL_DAY,
    Math.floor(sights.length / sumBy(days, shareOf))
  );
  return { sights, shortlist, stopsOn: (day) => Math.round(stopsADay * shareOf(day)) };
}

function addPinnedStop(days: DayPlan[], candidates: readonly Candidate[]): DayPlan[] {
  const pinned = candidates.find(({ isPinned }) => isPinned);
  const firstDay = days[0] && pinned && solveDay(days[0].frame, [pinned]);
  return firstDay ? days.with(0, firstDay) : days;
}

/** The day of arrival chooses after the next few, which leaves it the easier sights. */
function inPlanningOrder(days: DayPlan[]): DayPlan[] {
  return days.slice(1).toSpliced(DAYS_BEFORE_ARRIVAL_DAY, 0, ...days.slice(0, 1));
}

function startDay(day: DayPlan, days: DayPlan[], choice: Choice): DayPlan {
  const sights = unusedOf(choice.sights, days);
  const shortlist = unusedOf(choice.shortlist, days);
  // An evening out can follow any day, so it is a poor reason to spend the day in its area.
  const worthOf = (sight: Candidate): number =>
    affinity(day, sight) * (isEveningOut(sight) ? 0.5 : 1);
  const seeds = sortByDescending(
    sights.filter((sight) => maySeed(day, sight)),
    worthOf
  );

  const thinDays: DayPlan[] = [];
  for (const seed of seeds) {
    const seeded = withSeed(day, seed);
    if (!seeded) continue;
    const grown = topUp(growNearby(seeded, shortlist, choice.stopsOn(day)), sights);
    const filled = lacksSights(grown) ? topUp(seeded, sights) : grown;
    if (!lacksSights(filled) || isMustSee(seed)) return filled;
    if (thinDays.push(filled) === SEEDS_TRIED) break;
  }
  return thinDays[0] ?? day;
}
