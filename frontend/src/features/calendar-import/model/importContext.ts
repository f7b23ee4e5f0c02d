import { byOrder } from '@dayfarer/core/order';
import type { Destination, ItineraryItem, Lodging, Trip } from '@dayfarer/core/records';
import { staysOf } from '@dayfarer/core/trips';
import type { Plans } from '@/shared/sync';
import type { ZoneContext } from './timeZones';

interface ImportRecords {
  homeTz: string;
  destinations: readonly Destination[];
  items: readonly ItineraryItem[];
  lodgings: readonly Lodging[];
}

/** The state of the trip that a calendar is imported into. */
export interface ImportContext extends ZoneContext, ImportRecords {
  trip: Trip;
}

export function selectImportRecords(plans: Plans, tripId: string): ImportRecords {
  return {
    homeTz: plans.account.tz,
    destinations: plans.inTrip('destination', tripId),
    items: plans.inTrip('itineraryItem', tripId),
    lodgings: plans.inTrip('lodging', tripId),
  };
}

export function buildImportContext(trip: Trip, records: ImportRecords): ImportContext {
  const destinations = [...records.destinations].sort(byOrder);
  return { ...records, trip, destinations, stays: staysOf(trip, destinations) };
}
