import { tripsOwnedBy } from '@dayfarer/core/premium';
import type { Account, Fields, Trip } from '@dayfarer/core/records';
import { getLocalDate } from '../../common/time';
import type { Transaction } from '../../services';
import { scheduleFileRemoval } from '../files';
import { listRecords, listTrips, readAccount, writeRecord } from '../records';
import { tripsOverLimit } from './lapse';

/** How an account appears among a trip's people. */
export function toTravellerFields({ displayName }: Account): Partial<Fields<'traveller'>> {
  return { name: displayName, role: 'member', deleted: false };
}

/** The caller has locked the member's scope and the trip, and has read `trip` since. */
export async function addMember(
  tx: Transaction,
  trip: Pick<Trip, 'id' | 'memberIds'>,
  member: Account,
  now: Date
): Promise<void> {
  const memberIds = [...new Set([...trip.memberIds, member.id])];
  await writeRecord(tx, 'trip', { id: trip.id }, { memberIds }, now);
  await writeRecord(
    tx,
    'traveller',
    { id: member.id, tripId: trip.id },
    toTravellerFields(member),
    now
  );
  tx.notifyScopeChanged(member.id);
}

/** What they paid and owe stays, under their name. The caller has locked `trip` and read it since. */
export async function removeMember(
  tx: Transaction,
  trip: Trip,
  userId: string,
  now: Date
): Promise<void> {
  if (!trip.memberIds.includes(userId)) return;
  const memberIds = trip.memberIds.filter((id) => id !== userId);
  await writeRecord(tx, 'trip', { id: trip.id }, { memberIds }, now);
  await writeRecord(tx, 'traveller', { id: userId, tripId: trip.id }, { role: 'former' }, now);
}

/** Final: every trip that goes, goes through here. The caller has locked it. */
export async function deleteTrip(tx: Transaction, tripId: string): Promise<void> {
  await scheduleFileRemoval(tx, await listRecords(tx, 'attachment', tripId));
  await tx.scopes.close(tripId);
  tx.notifyScopeChanged(tripId);
}

/**
 * Updates the traveller name, `ownerIsPremium` and `readOnly` in a user's trips. Call it under
 * `lockUserAndTrips`, after the account's name or plan changes or one of its trips is deleted.
 */
export async function alignTripsWithAccount(
  tx: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const account = await readAccount(tx, userId);
  const traveller = toTravellerFields(account);
  const trips = await listTrips(tx, userId);
  for (const trip of trips) {
    await writeRecord(tx, 'traveller', { id: userId, tripId: trip.id }, traveller, now);
  }

  const owned = tripsOwnedBy(userId, trips);
  const today = getLocalDate(account.tz, now);
  const readOnlyIds = new Set(account.isPremium ? [] : tripsOverLimit(owned, today));
  for (const { id } of owned) {
    const fields = { ownerIsPremium: account.isPremium, readOnly: readOnlyIds.has(id) };
    await writeRecord(tx, 'trip', { id }, fields, now);
  }
}
