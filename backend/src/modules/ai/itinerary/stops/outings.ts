import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { foldText } from '@dayfarer/core/text';
import { getOutingStops, type OutingStop, type Sight } from '../../../guide';
import { sumBy } from '../../lists';
import type { Candidate, LocatedTown, Place } from '../types';

export const LOCAL_RADIUS_KM = 8;

export function isOuting({ outingStops }: Candidate): boolean {
  return outingStops.length > 0;
}

/** The minutes of an outing after its first visit, including travel. */
export function sumOutingStopMinutes({ outingStops }: Pick<Sight, 'outingStops'>): number {
  return sumBy(outingStops, (stop) => stop.travelMin + stop.durationMin + stop.returnMin);
}

export function toPlace({ name, kind, lat, lng }: OutingStop): Place {
  return { title: name, placeName: name, kind, position: { lat, lng } };
}

/** Where a visit ends: the last stop of a one-way outing, or else where it started. */
export function getEndPlace(candidate: Candidate): Place {
  const lastStop = candidate.outingStops.at(-1);
  return lastStop?.returnMin === 0 ? toPlace(lastStop) : candidate;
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
