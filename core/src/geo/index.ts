export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function getDistanceKm(a: Coordinates, b: Coordinates): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const chord = northSouth + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function hasCoordinates<Place extends { lat: number | null; lng: number | null }>(
  place: Place
): place is Place & Coordinates {
  return place.lat !== null && place.lng !== null;
}
