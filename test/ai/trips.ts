import {
  itineraryParametersSchema,
  type ItineraryParameters,
  type ItineraryResult,
} from '@dayfarer/core/api';
import { addDays } from '@dayfarer/core/dates';
import {
  KINDS,
  type Destination,
  type Entity,
  type Expense,
  type ItineraryItem,
  type Kind,
  type Lodging,
  type Trip,
} from '@dayfarer/core/records';
import { buildItinerary } from '../../backend/src/modules/ai/itinerary';
import type { TripSnapshot } from '../../backend/src/modules/ai/tripSnapshot';
import { searchPlaces } from '../../backend/src/modules/places';

const OWNER = '00000000-0000-4000-8000-000000000001';
let lastId = 0;

/** Goes through the record's own schema, so that a test holds only what the server would store. */
function record<K extends Kind>(kind: K, fields: Record<string, unknown>): Entity<K> {
  const values = Object.fromEntries(
    Object.entries(KINDS[kind].fields).map(([name, schema]) => [name, schema.parse(fields[name])])
  );
  return { id: String(++lastId).padStart(8, '0'), ...values } as unknown as Entity<K>;
}

/** A destination as the app saves it after a search. */
export function picked(search: string): Partial<Destination> {
  const place = searchPlaces(search)[0]!;
  return { ...place, placeKind: place.kind };
}

export interface TripSketch extends Partial<Trip> {
  days: number;
  to?: (string | Partial<Destination>)[];
  items?: Partial<ItineraryItem>[];
  expenses?: Partial<Expense>[];
  lodgings?: Partial<Lodging>[];
}

/** Unless told otherwise, a trip starts on Tuesday 13 April 2027. */
export function tripOf({
  days,
  to = [],
  items = [],
  expenses = [],
  lodgings = [],
  ...trip
}: TripSketch): TripSnapshot {
  const { startDate = '2027-04-13', currency = 'EUR', homeCurrency = currency } = trip;
  const endDate = addDays(startDate, days - 1);
  const price = { currency: homeCurrency, rateToHome: '1', rateHomeCurrency: homeCurrency };
  return {
    trip: record('trip', { name: 'Our trip', startDate, endDate, currency, homeCurrency, ...trip }),
    destinations: to.map((place, order) =>
      record('destination', { order, ...(typeof place === 'string' ? picked(place) : place) })
    ),
    itineraryItems: items.map((item) => record('itineraryItem', item)),
    expenses: expenses.map((expense) =>
      record('expense', { ...price, date: startDate, payerId: OWNER, ...expense })
    ),
    lodgings: lodgings.map((lodging) => record('lodging', { name: 'Hotel', ...lodging })),
    travellers: [],
    packingItems: [],
    attachments: [],
    journalEntries: [],
    tz: 'UTC',
    today: '2026-12-01',
  };
}

export function planOf(snapshot: TripSnapshot, parameters: Partial<ItineraryParameters> = {}) {
  return buildItinerary(snapshot, itineraryParametersSchema.parse(parameters));
}

export function accepting(snapshot: TripSnapshot, plan: ItineraryResult): TripSnapshot {
  const added = plan.items.map((item) =>
    record('itineraryItem', { ...item, source: 'ai', estimatedCurrency: plan.currency })
  );
  return { ...snapshot, itineraryItems: [...snapshot.itineraryItems, ...added] };
}
