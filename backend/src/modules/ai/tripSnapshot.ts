import type { CalendarDate } from '@dayfarer/core/dates';
import type {
  Attachment,
  Destination,
  Expense,
  ItineraryItem,
  JournalEntry,
  Lodging,
  PackingItem,
  Traveller,
  Trip,
} from '@dayfarer/core/records';

/** All that an AI tool knows: a trip's records, without the deleted ones and in no set order. */
export interface TripSnapshot {
  trip: Trip;
  travellers: Traveller[];
  destinations: Destination[];
  lodgings: Lodging[];
  itineraryItems: ItineraryItem[];
  packingItems: PackingItem[];
  expenses: Expense[];
  attachments: Attachment[];
  journalEntries: JournalEntry[];
  /** The caller's time zone, and the date there. */
  tz: string;
  today: CalendarDate;
}
