import { byOrder } from '@dayfarer/core/order';
import type {
  Destination,
  Expense,
  ItineraryItem,
  JournalEntry,
  Lodging,
  PackingItem,
  Trip,
} from '@dayfarer/core/records';
import { compareNullsLast, compareText } from '@dayfarer/core/text';
import type { Plans } from '@/shared/sync';

/** The local copy of a trip, with each list sorted for display. */
export interface TripRecords {
  trip: Trip;
  destinations: Destination[];
  lodgings: Lodging[];
  items: ItineraryItem[];
  packing: PackingItem[];
  expenses: Expense[];
  journal: JournalEntry[];
  getTravellerName(travellerId: string): string;
}

export function collectTripRecords(plans: Plans, trip: Trip): TripRecords {
  const { account, inTrip } = plans;
  const tripId = trip.id;
  return {
    trip,
    destinations: [...inTrip('destination', tripId)].sort(byOrder),
    lodgings: [...inTrip('lodging', tripId)].sort((a, b) => compareText(a.checkIn, b.checkIn)),
    items: [...inTrip('itineraryItem', tripId)].sort((a, b) => compareByDay(a, b) || byOrder(a, b)),
    packing: [...inTrip('packingItem', tripId)].sort(byOrder),
    expenses: [...inTrip('expense', tripId)].sort(
      (a, b) => compareText(a.date, b.date) || compareText(a.updatedAt, b.updatedAt)
    ),
    journal: inTrip('journalEntry', tripId)
      .filter(({ text }) => text.trim() !== '')
      .sort(compareByDay),
    getTravellerName: (id) =>
      id === account.id
        ? account.displayName
        : (plans.findEvenIfDeleted('traveller', { id, tripId })?.name ?? 'Former member'),
  };
}

function compareByDay(a: { dayDate: string | null }, b: { dayDate: string | null }): number {
  return compareNullsLast(a.dayDate, b.dayDate);
}
