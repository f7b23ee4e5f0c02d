import type { Candidate, DayPlan } from '../types';
import { lacksSights, solveWithStop, TOP_UP_STRETCH } from './growDay';

/**
 * The first combination of `sights`, in their order, that gives `day` its `minSights`; null if
 * none fits. Unlike `topUp` it is exhaustive and ignores variety, so it is the last resort.
 */
export function findCompleteDay(day: DayPlan, sights: readonly Candidate[]): DayPlan | null {
  if (!lacksSights(day)) return day;
  for (const [index, sight] of sights.entries()) {
    const grown = solveWithStop(day, sight, TOP_UP_STRETCH);
    const completeDay = grown && findCompleteDay(grown, sights.slice(index + 1));
    if (completeDay) return completeDay;
  }
  return null;
}
