import { hasCoordinates } from '@dayfarer/core/geo';
import type { Destination } from '@dayfarer/core/records';
import { gazetteer, type KnownPlace } from './gazetteer';
import { placeNamedIn } from './namedIn';
import { nearestTown } from './nearby';

export function placeById(placeId: string): KnownPlace | undefined {
  const row = gazetteer().rowOf(placeId);
  return row === undefined ? undefined : gazetteer().placeAt(row);
}

/** The place that a destination was picked as, lies at or was typed as. */
export function locateDestination(
  destination: Pick<Destination, 'name' | 'placeId' | 'lat' | 'lng'>
): KnownPlace | undefined {
  const picked = destination.placeId === null ? undefined : placeById(destination.placeId);
  if (picked) return picked;
  return hasCoordinates(destination) ? nearestTown(destination) : placeNamedIn(destination.name);
}
