import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { roundUp } from '../numbers';
import type { Candidate, Hop, Town } from '../types';

const LONGEST_WALK_KM = 1.5;
const TOWN_LIMIT_KM = 20;
/** Local roads tend to be slower where prices are low. */
const SLOW_ROADS = { belowPriceLevel: 0.5, firstKm: 60, extra: 0.6 };

export const NO_HOP: Hop = { mode: 'walk', km: 0, minutes: 0 };
const UNKNOWN_HOP: Hop = { mode: 'unknown', km: 0, minutes: 15 };

export function isOutOfTown({ kmFromTown }: Pick<Candidate, 'kmFromTown'>): boolean {
  return kmFromTown > TOWN_LIMIT_KM;
}

/** The distance that takes as long on ordinary roads as `km` does at this `priceLevel`. */
export function adjustForSlowRoads(km: number, priceLevel: number): number {
  const slowKm = priceLevel < SLOW_ROADS.belowPriceLevel ? Math.min(km, SLOW_ROADS.firstKm) : 0;
  return km + slowKm * SLOW_ROADS.extra;
}

/** A null end is somewhere near the town's centre. Times allow for streets not being straight. */
export function hopBetween(from: Coordinates | null, to: Coordinates | null, town: Town): Hop {
  if (!town.position || (!from && !to)) return UNKNOWN_HOP;
  const km = getDistanceKm(from ?? town.position, to ?? town.position);
  const hop = (mode: Hop['mode'], minutes: number): Hop => ({
    mode,
    km,
    minutes: roundUp(Math.max(minutes, from && to ? 5 : 10), 5),
  });
  const roadKm = adjustForSlowRoads(km, town.priceLevel);

  if (km <= LONGEST_WALK_KM) return hop('walk', km * 17);
  if (town.guide?.spread === 'region')
    return hop('car', Math.min(5 + roadKm * 1.5, 8 + roadKm * 1.05));
  const minutes = Math.min(12 + km * 2.6, 35 + roadKm * 0.85);
  return hop(km <= TOWN_LIMIT_KM ? 'transit' : 'regional', minutes);
}
