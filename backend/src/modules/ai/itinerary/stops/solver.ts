import type { Candidate, DayFrame, DayPlan } from '../types';
import { NO_HOP } from './hops';
import { searchOrders } from './searchOrders';

// Grouping tries the same stops on a day many times over. An entry lasts as long as its plan.
const solutions = new WeakMap<DayFrame, Map<string, DayPlan | null>>();

/** Orders and times `stops`, or gives null if they do not fit the day. */
export function solveDay(frame: DayFrame, stops: Candidate[]): DayPlan | null {
  const known = solutions.get(frame) ?? new Map<string, DayPlan | null>();
  solutions.set(frame, known);
  const key = stops
    .map(({ title }) => title)
    .sort()
    .join('\n');
  if (!known.has(key)) known.set(key, searchOrders(frame, stops));
  return known.get(key) ?? null;
}

/** A day with no stops yet, without the meals that its commitments leave no time for. */
export function createEmptyDayPlan(frame: DayFrame): DayPlan {
  let day: DayPlan = { frame: { ...frame, meals: [] }, stops: [], visits: [], wayBack: NO_HOP };
  for (const meal of frame.meals) {
    day = solveDay({ ...frame, meals: [...day.frame.meals, meal] }, []) ?? day;
  }
  return day;
}
