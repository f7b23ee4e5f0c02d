import { minBy, sumBy } from '../../lists';
import type { Candidate, DayPlan } from '../types';
import { isMustSee } from './appeal';
import { unusedOf, withoutStops } from './fillGaps';
import { lacksSights, topUp, withSeed } from './growDay';
import type { Choice } from './regroup';
import { scoreOf } from './score';

const MAX_DAYS_TRIED = 4;

/**
 * If `days` omit the must-see `sight`, rebuilds around it a full day whose own must-sees have less
 * appeal in total. A day that has its `minSights` keeps that many.
 */
export function restoreMustSee(days: DayPlan[], sight: Candidate, choice: Choice): DayPlan[] {
  const unusedSights = unusedOf(choice.sights, days);
  if (!unusedSights.includes(sight)) return days;
  const minorDays = days
    .filter((day) => day.frame.isFull && sumMustSeeAppeal(day) < sight.appeal)
    .sort((a, b) => sumMustSeeAppeal(a) - sumMustSeeAppeal(b));
  const options = minorDays.slice(0, MAX_DAYS_TRIED).flatMap((day) => {
    const seeded = withSeed(withoutStops(day, day.stops), sight);
    const rebuilt = seeded && topUp(seeded, [...day.stops, ...unusedSights]);
    return rebuilt && (lacksSights(day) || !lacksSights(rebuilt)) ? [{ day, rebuilt }] : [];
  });
  const best = minBy(options, ({ day, rebuilt }) => scoreOf(day) - scoreOf(rebuilt));
  return best ? days.with(days.indexOf(best.day), best.rebuilt) : days;
}

function sumMustSeeAppeal({ stops }: DayPlan): number {
  return sumBy(stops.filter(isMustSee), ({ appeal }) => appeal);
}
