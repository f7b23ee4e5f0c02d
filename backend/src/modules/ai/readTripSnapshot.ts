import { getLocalDate } from '../../common/time';
import type { Stores } from '../../services';
import { listRecords, readAccount } from '../records';
import { requireTrip } from '../trips';
import type { TripSnapshot } from './tripSnapshot';

export async function readTripSnapshot(
  stores: Stores,
  { userId, tripId }: { userId: string; tripId: string },
  now: Date
): Promise<TripSnapshot> {
  const { tz } = await readAccount(stores, userId);
  return {
    trip: await requireTrip(stores, userId, tripId),
    travellers: await listRecords(stores, 'traveller', tripId),
    destinations: await listRecords(stores, 'destination', tripId),
    lodgings: await listRecords(stores, 'lodging', tripId),
    itineraryItems: await listRecords(stores, 'itineraryItem', tripId),
    packingItems: await listRecords(stores, 'packingItem', tripId),
    expenses: await listRecords(stores, 'expense', tripId),
    attachments: await listRecords(stores, 'attachment', tripId),
    journalEntries: await listRecords(stores, 'journalEntry', tripId),
    tz,
    today: getLocalDate(tz, now),
  };
}
