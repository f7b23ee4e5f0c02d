import { sha256 } from '../../common/hash';
import type { Transaction } from '../../services';
import { lockScopes, readAccount, readRecord, writeRecord } from '../records';
import { deleteTrip, removeMember } from '../trips';

const FORMER_MEMBER = 'Former member';

/** Whatever is not named here goes by cascade, with the account or with its trips. */
export async function deleteAccount(tx: Transaction, userId: string, now: Date): Promise<void> {
  // Joining a trip takes the user's lock, so the list is complete once that is held.
  await lockScopes(tx, { userId });
  const tripIds = await tx.accounts.listJoinedTripIds(userId);
  await lockScopes(tx, { tripIds });
  for (const tripId of tripIds) await deleteOrLeaveTrip(tx, userId, tripId, now);

  const { email } = await readAccount(tx, userId);
  await tx.invites.removeAllTo(email);
  await tx.codes.remove(sha256(email));
  await tx.scopes.close(userId);
  tx.notifyScopeChanged(userId);
}

async function deleteOrLeaveTrip(
  tx: Transaction,
  userId: string,
  tripId: string,
  now: Date
): Promise<void> {
  const trip = await readRecord(tx, 'trip', { id: tripId });
  if (!trip) return;
  if (trip.ownerId === userId) return deleteTrip(tx, tripId);
  await removeMember(tx, trip, userId, now);
  await writeRecord(tx, 'traveller', { id: userId, tripId }, { name: FORMER_MEMBER }, now);
}
