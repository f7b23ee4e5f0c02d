import { type Coordinates, getDistanceKm } from '@dayfarer/core/geo';
import { guideTowns } from './guideTowns';
import type { GuideTown } from './schemas';

/** The guide's towns within a distance, nearest first. */
export function townsNear(point: Coordinates, withinKm: number): GuideTown[] {
  return guideTowns()
    .filter((town) => getDistanceKm(point, town) <= withinKm)
    .sort((a, b) => getDistanceKm(point, a) - getDistanceKm(point, b));
}

/** Most popular first. */
export function townsOfCountry(countryCode: string): GuideTown[] {
  return guideTowns().filter((town) => town.countryCode === countryCode);
}
