import { usualWeather } from '../../../climate';
import { listOf } from '../../words';
import { isOutOfTown } from '../stops/hops';
import type { DayPlan } from '../types';

const RAINY_SEASON_MIN_MM = 250;

/** Warns of seasonal weather that can cancel the plan's outdoor stops. */
export function getSeasonNotices(days: readonly DayPlan[]): string[] {
  const rainyTowns = new Set<string>();
  const icyTowns = new Set<string>();
  for (const { frame, stops } of days) {
    const { name, position } = frame.town;
    if (!name || !position) continue;
    const { lowC, monthlyRainMm } = usualWeather({ ...position, elevationM: 0 }, frame.month);
    const hasOutdoorStop = stops.some(({ indoors }) => !indoors);
    if (monthlyRainMm >= RAINY_SEASON_MIN_MM && hasOutdoorStop) rainyTowns.add(name);
    if (lowC < 0 && stops.some(isOutOfTown)) icyTowns.add(name);
  }

  const notices: string[] = [];
  if (rainyTowns.size > 0) {
    notices.push(
      `It is the rainy season in ${listOf([...rainyTowns])}, so be ready to move outdoor stops.`
    );
  }
  if (icyTowns.size > 0) {
    notices.push(
      `Roads around ${listOf([...icyTowns])} can be icy or closed, so check them before a day trip.`
    );
  }
  return notices;
}
