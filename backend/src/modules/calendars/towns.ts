import { placeNamedIn, type KnownPlace } from '../places';

/** Below this, a name is more often a station, a street or an airport's code than that town. */
const LEAST_FAME = 55;

/** The town that one end of a ride names, as "Tokyo Haneda" does. A country has too many zones. */
export function wellKnownTownIn(name: string | null): KnownPlace | undefined {
  const place = name ? placeNamedIn(name) : undefined;
  const hasOneZone = place?.kind === 'town' || place?.kind === 'island';
  return hasOneZone && place.fame >= LEAST_FAME ? place : undefined;
}
