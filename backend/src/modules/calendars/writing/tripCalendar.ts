import { byOrder } from '@dayfarer/core/order';
import type { Trip } from '@dayfarer/core/records';
import { compareNullsLast } from '@dayfarer/core/text';
import ICAL from 'ical.js';
import { memoize } from '../../../common/memoize';
import type { Stores } from '../../../services';
import { listRecords } from '../../records';
import { ianaZone } from '../zones';
import { itemEvent, lodgingEvent, tripEvent, type DatedItem } from './events';
import { zoneFinderFor } from './itemZones';
import { createTextProperty } from './properties';

// A line may have 75 bytes, and ical.js does not count the space that begins a folded one.
ICAL.foldLength = 74;

/** A trip as an iCalendar file: its dates, its lodging and its itinerary. */
export async function readTripCalendar(stores: Stores, trip: Trip): Promise<string> {
  const [destinations, lodgings, items] = await Promise.all([
    listRecords(stores, 'destination', trip.id),
    listRecords(stores, 'lodging', trip.id),
    listRecords(stores, 'itineraryItem', trip.id),
  ]);
  items.sort((a, b) => compareNullsLast(a.dayDate, b.dayDate) || byOrder(a, b));
  const dated = items.filter((item): item is DatedItem => item.dayDate !== null);
  const zonesOf = zoneFinderFor(trip, destinations);
  const zoneOf = memoize((tz: string | null) => (tz ? ianaZone(tz) : null));

  const header = [
    ...createTextProperty('version', '2.0'),
    ...createTextProperty('prodid', '-//Dayfarer//Trips//EN'),
  ];
  const events = [
    tripEvent(trip, items.slice(dated.length)),
    ...lodgings.map(lodgingEvent),
    ...dated.map((item) => itemEvent({ ...item, ...zonesOf(item) }, zoneOf)),
  ];
  return ICAL.stringify(['vcalendar', header, events]);
}
