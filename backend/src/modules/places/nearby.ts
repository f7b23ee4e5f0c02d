import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { gazetteer, type KnownPlace } from './gazetteer';

const WIDENING_RADII_KM = [15, 100, 600];
/** A town this close to a better-known one is visited from there. */
const SUBURB_KM = 20;

/** The best known first. */
export function townsNear(centre: Coordinates, radiusKm: number, limit: number): KnownPlace[] {
  const places = gazetteer();
  const towns: KnownPlace[] = [];
  for (const row of places.towns(places.around(centre, radiusKm))) {
    if (towns.length === limit) break;
    towns.push(places.placeAt(row));
  }
  return towns;
}

/** Undefined far out at sea. */
export function nearestTown(point: Coordinates): KnownPlace | undefined {
  const places = gazetteer();
  for (const radiusKm of WIDENING_RADII_KM) {
    const [nearest] = [...places.towns(places.around(point, radiusKm))]
      .map((row) => ({ row, km: getDistanceKm(point, places.coordinatesOf(row)) }))
      .sort((a, b) => a.km - b.km);
    if (nearest) return places.placeAt(nearest.row);
  }
  return undefined;
}

/** Where visitors to a country, region or island stay, the best known first. A town is its own. */
export function mainTownsOf({ placeId }: { placeId: string }, limit: number): KnownPlace[] {
  const places = gazetteer();
  const container = places.rowOf(placeId);
  if (container === undefined) return [];
  if (places.kindOf(container) === 'town') return [places.placeAt(container)];

  const towns: KnownPlace[] = [];
  for (const row of places.towns(places.inside([container]))) {
    if (towns.length === limit) break;
    const point = places.coordinatesOf(row);
    if (towns.every((town) => getDistanceKm(town, point) > SUBURB_KM))
      towns.push(places.placeAt(row));
  }
  return towns;
}
