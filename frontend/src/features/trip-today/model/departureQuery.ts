import type { ItineraryItem } from '@dayfarer/core/records';

const AIRPORT_WORD = /airport|a[eé]rop(?:ue|o)rt|flughafen|luchthaven|空港/iu;
const STATION_WORD = /station|stazione|estaci[oó]|estação|\bgare\b|bahnhof|\bhbf\b|駅/iu;

/** The maps search text for a ride's departure point. "Berlin" alone resolves to the city centre. */
export function buildDepartureQuery(ride: ItineraryItem['ride'], fromName: string): string {
  if (ride === 'flight' && !AIRPORT_WORD.test(fromName)) return `${fromName} airport`;
  if (ride === 'train' && !STATION_WORD.test(fromName)) return `${fromName} station`;
  return fromName;
}
