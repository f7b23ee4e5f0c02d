import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import { getDistanceKm, hasCoordinates } from '@dayfarer/core/geo';
import type { Destination, ItineraryItem } from '@dayfarer/core/records';
import { destinationNamedIn, findDestinationByDate, staysOf } from '@dayfarer/core/trips';
import { memoize } from '../../../common/memoize';
import { locateDestination } from '../../places';
import { wellKnownTownIn } from '../towns';

export type ItemZones = Pick<ItineraryItem, 'tz' | 'arrivalTz'>;

/** A town further off than this only shares its name with a station, as Victoria does. */
const OVERLAND_KM = 2000;

/** Tells the zones of an item's two times. One is null where nothing says where the time is. */
export function zoneFinderFor(
  trip: DateRange,
  destinations: readonly Destination[]
): (item: ItineraryItem) => ItemZones {
  const stays = staysOf(trip, destinations);
  const locate = memoize(locateDestination);
  const townIn = memoize(wellKnownTownIn);

  /** `Destination.tz` is optional, so it falls back to the zone at the coordinates. */
  function getTimeZone(destination: Destination | undefined): string | null {
    if (!destination) return null;
    return destination.tz ?? (hasCoordinates(destination) ? locate(destination)?.tz : null) ?? null;
  }

  function zoneOfEnd(
    ride: ItineraryItem['ride'],
    name: string | null,
    date: CalendarDate | null
  ): string | null {
    const stay = date ? findDestinationByDate(stays, date) : undefined;
    if (!ride) return getTimeZone(stay);
    const named = getTimeZone(destinationNamedIn(destinations, name));
    if (named) return named;

    const town = townIn(name);
    // A flight can begin or end anywhere, so the day's destination says nothing about it.
    if (ride === 'flight') return town?.tz ?? null;
    const here = stay && locate(stay);
    return town && here && getDistanceKm(town, here) < OVERLAND_KM ? town.tz : getTimeZone(stay);
  }

  return ({ ride, tz, arrivalTz, fromName, toName, dayDate, arrivalDate }) => ({
    tz: tz ?? zoneOfEnd(ride, fromName, dayDate),
    arrivalTz: arrivalTz ?? zoneOfEnd(ride, toName, arrivalDate ?? dayDate),
  });
}
