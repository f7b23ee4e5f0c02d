import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '@dayfarer/core/api';
import type { Kind, TripPartKind } from '@dayfarer/core/records';

/** A change that creates a record in the user's own scope. */
export function create(kind: Kind, fields = {}): SyncRecord {
  return { kind, id: randomUUID(), fields };
}

export function createIn(trip: { id: string }, kind: TripPartKind, fields = {}): SyncRecord {
  return { ...create(kind, fields), tripId: trip.id };
}

/** A change to the record that an earlier change made. */
export function edit({ kind, id, tripId }: Omit<SyncRecord, 'fields'>, fields = {}, at?: Date) {
  return { kind, id, tripId, fields, ...(at && { updatedAt: at.toISOString() }) };
}

export const newTask = (fields = {}) => create('task', { title: 'Water the plants', ...fields });

export const newTrip = (fields = {}) =>
  create('trip', {
    name: 'Kyoto',
    startDate: '2027-04-05',
    endDate: '2027-04-08',
    currency: 'EUR',
    homeCurrency: 'EUR',
    ...fields,
  });

/** For tests on the real clock: a current trip opens scrolled to today, and adds a card to Today. */
export const createUpcomingTrip = (fields = {}) =>
  newTrip({ startDate: '2094-04-05', endDate: '2094-04-08', ...fields });
