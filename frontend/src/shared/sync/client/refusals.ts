import { LIMITS } from '@dayfarer/core/limits';
import { tripScopeOf, type FieldValues } from '@dayfarer/core/records';
import { getRecordKey, type Address } from '../localRecord';
import type { LocalData } from '../LocalData';
import { TRIP_LOST_CODE, type Entry } from '../storage/Outbox';

export interface Reason {
  code: string;
  message: string;
}

const TRIP_LOST: Reason = {
  code: TRIP_LOST_CODE,
  message: 'This trip was deleted, or is no longer shared with you.',
};

/** Call it before the view changes, while the record and its trip still have their names. */
export function createRefusal(
  local: LocalData,
  change: Address,
  { code, message }: Reason
): Entry['refusal'] {
  const record = findFields(local, change);
  const title = [record.title, record.name, record.fileName, record.note].find(Boolean);
  const tripId = tripScopeOf(change);
  const tripName = tripId && findFields(local, { kind: 'trip', id: tripId }).name;
  return {
    code,
    message,
    title: typeof title === 'string' ? title : null,
    tripName: typeof tripName === 'string' ? tripName : null,
  };
}

/** A record that the current pull has added is in the replica, but not in the index yet. */
function findFields({ index, replica }: LocalData, address: Address): FieldValues {
  return index.fields(address) ?? replica.get(getRecordKey(address))?.entity ?? {};
}

/** Unsent work in a trip that is gone is kept for the user to save, unless they deleted it here. */
export function refuseLostTripChanges(
  local: LocalData,
  tripIds: readonly string[],
  acknowledged: ReadonlySet<string>
): void {
  if (tripIds.length === 0) return;
  local.outbox.revise((entry) => {
    const tripId = tripScopeOf(entry.change);
    if (!tripId || !tripIds.includes(tripId)) return entry;
    const deletesTrip = entry.change.kind === 'trip' && entry.change.fields.deleted === true;
    if (acknowledged.has(entry.id) || deletesTrip || isDeletedHere(local, tripId)) return null;
    return { ...entry, refusal: createRefusal(local, entry.change, TRIP_LOST) };
  });
}

/** Queues a scope's refused changes again, in order and with their first stamps. */
export function retryScope(local: LocalData, tripId: string | undefined): void {
  local.outbox.revise((entry) =>
    isRefusedIn(entry, tripId) ? { id: entry.id, change: entry.change } : entry
  );
}

/** Drops a scope's refused changes. If that removes the trip itself, its pending changes go too. */
export function discardScope(local: LocalData, tripId: string | undefined): void {
  if (tripId && isRefusedLocalTrip(local, tripId)) removeTripChanges(local, tripId);
  else local.outbox.revise((entry) => (isRefusedIn(entry, tripId) ? null : entry));
}

/** A trip that was refused for the free limit goes up once there is room, or goes when deleted. */
export function reviewRefusedTrips(local: LocalData): void {
  const { plans } = local;
  const owned = plans
    .trips()
    .filter((trip) => trip.ownerId === plans.account.id && plans.isOnServer('trip', trip));
  let freeSlotCount = plans.account.isPremium ? Infinity : LIMITS.freeTrips - owned.length;
  const overLimit = local.outbox
    .entries()
    .filter(
      ({ change, refusal }) => change.kind === 'trip' && refusal?.code === 'premium_required'
    );

  for (const tripId of new Set(overLimit.map(({ change }) => change.id))) {
    if (isDeletedHere(local, tripId)) {
      removeTripChanges(local, tripId);
    } else if (plans.isOnServer('trip', { id: tripId })) {
      retryScope(local, tripId);
    } else if (freeSlotCount > 0) {
      retryScope(local, tripId);
      freeSlotCount -= 1;
    }
  }
}

function removeTripChanges(local: LocalData, tripId: string): void {
  local.outbox.revise((entry) => (tripScopeOf(entry.change) === tripId ? null : entry));
}

function isRefusedLocalTrip({ plans, outbox }: LocalData, id: string): boolean {
  const [creation] = outbox.entriesFor(getRecordKey({ kind: 'trip', id }));
  return plans.hasPulled && !plans.isOnServer('trip', { id }) && creation?.refusal !== undefined;
}

function isRefusedIn({ change, refusal }: Entry, tripId: string | undefined): boolean {
  return refusal !== undefined && tripScopeOf(change) === tripId;
}

function isDeletedHere(local: LocalData, id: string): boolean {
  return local.index.get({ kind: 'trip', id })?.deleted === true;
}
