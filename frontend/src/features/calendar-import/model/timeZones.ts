import type { ImportedItem, UtcTime } from '@dayfarer/core/api';
import { addDays, type DateRange } from '@dayfarer/core/dates';
import type { Destination } from '@dayfarer/core/records';
import { destinationNamedIn, findDestinationByDate, type Stay } from '@dayfarer/core/trips';

export type Endpoint = 'start' | 'arrival';

/** A UTC time converted to the time zone `tz`. */
type LocalTime = UtcTime['readings'][number] & { label: string };

/** The candidate time zones for one endpoint of an event that the file gives in UTC. */
export interface ZoneChoice {
  endpoint: Endpoint;
  options: LocalTime[];
  selected: LocalTime;
}

export interface ZoneContext {
  trip: DateRange;
  homeTz: string;
  destinations: readonly Destination[];
  stays: readonly Stay[];
}

/** The home time zone first, then each destination's. */
export function listTimeZones({ homeTz, destinations }: ZoneContext): string[] {
  return [...new Set([homeTz, ...destinations.flatMap(({ tz }) => tz ?? [])])];
}

/**
 * "Kyoto" or "Home (Berlin)". A destination takes precedence, because `homeTz` follows the device
 * and so equals the destination's time zone during the trip.
 */
export function getZoneLabel(
  tz: string,
  { homeTz, destinations }: ZoneContext
): string | undefined {
  const destination = destinations.find((candidate) => candidate.tz === tz);
  if (destination) return destination.name;
  return tz === homeTz ? `Home (${tz.split('/').at(-1)?.replaceAll('_', ' ')})` : undefined;
}

/** Returns undefined if the file gives `endpoint` a local time. */
export function buildZoneChoice(
  item: ImportedItem,
  endpoint: Endpoint,
  overrideTz: string | undefined,
  context: ZoneContext
): ZoneChoice | undefined {
  const utcTime = endpoint === 'start' ? item.utcStart : item.utcArrival;
  if (!utcTime) return undefined;
  const options = utcTime.readings.map((localTime) => ({
    ...localTime,
    label: getZoneLabel(localTime.tz, context) ?? utcTime.town?.name ?? localTime.tz,
  }));
  const tz = overrideTz ?? inferTimeZone(item, endpoint, utcTime, context);
  const selected = options.find((option) => option.tz === tz) ?? options[0];
  return selected && { endpoint, options, selected };
}

/** The place that the event names, else home for an outbound or return flight, else that day's destination. */
function inferTimeZone(
  item: ImportedItem,
  endpoint: Endpoint,
  { readings, town }: UtcTime,
  { trip, homeTz, destinations, stays }: ZoneContext
): string {
  const placeName = endpoint === 'start' ? item.fromName : item.toName;
  const placeTz = destinationNamedIn(destinations, placeName)?.tz ?? town?.tz;
  if (placeTz) return placeTz;

  const isAtTripBoundary = readings.some(({ date }) =>
    endpoint === 'start' ? date <= trip.startDate : date >= trip.endDate
  );
  if (item.ride === 'flight' && isAtTripBoundary) return homeTz;

  // A travel day belongs to the next destination, but its flight leaves from the previous one.
  const dayOffset = item.ride === 'flight' && endpoint === 'start' ? -1 : 0;
  const localTime = readings.find(
    ({ tz, date }) => findDestinationByDate(stays, addDays(date, dayOffset))?.tz === tz
  );
  return localTime?.tz ?? homeTz;
}
