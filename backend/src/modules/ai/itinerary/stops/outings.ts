import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { foldText } from '@dayfarer/core/text';
import { getOutingStops, type Sight } from '../../../guide';
import { sumBy } from '../../lists';
import type { Candidate, LocatedTown } from '../types';

export const LOCAL_RADIUS_KM = 8;

export function isOuting({ outingStops }: Candidate): boolean {
  return outingStops.length > 0;
}

/** The minutes of an outing after its first visit, including travel. */
export function sumOutingStopMinutes({ outingStops }: Pick<Sight, 'outingStops'>): number {
  return sumBy(outingStops, (stop) => stop.travelMin + stop.durationMin + stop.returnMin);
}

/** Where a visit ends: the last stop of a one-way outing, or else where it started. */
export function getEndPosition({ position, outingStops }: Candidate): Coordinates | null {
  const lastStop = outingStops.at(-1);
  return lastStop?.returnMin === 0 ? lastStop : position;
}

export function isOutingStopName(name: string): boolean {
  const foldedName = foldText(name);
  return getOutingStops().some((stop) => foldText(stop.name) === foldedName);
}

/** Omits the ride to an outing's first stop when one of `bases` is there, as on a stay on Capri. */
export function omitRideToBase(sight: Sight, bases: readonly LocatedTown[]): Sight {
  const [firstStop, ...laterStops] = sight.outingStops;
  if (!firstStop) return sight;
  const isLocal = (position: Coordinates): boolean =>
    getDistanceKm(position, firstStop) <= LOCAL_RADIUS_KM;
  if (isLocal(sight) || !bases.some(({ position }) => isLocal(position))) return sight;

  const { name, kind, lat, lng, travelMin } = firstStop;
  const outingStops = laterStops.map((stop) => ({
    ...stop,
    returnMin: Math.max(0, stop.returnMin - travelMin),
  }));
  const durationMin = firstStop.durationMin + sumOutingStopMinutes({ outingStops });
  return { ...sight, name, kind, lat, lng, durationMin, outingStops };
}
