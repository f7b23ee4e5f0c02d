import type { Invite, ReceivedInvite } from '@dayfarer/core/api';
import { ApiError } from '../../common/errors';
import type { Services, Stores, Transaction } from '../../services';
import { lockScopes, readAccount, readRecord } from '../records';
import { addMember } from '../trips';
import { requireOwnTrip, requirePremiumOwner } from './access';

export async function listReceivedInvites(
  { stores }: Services,
  userId: string
): Promise<ReceivedInvite[]> {
  const { email } = await readAccount(stores, userId);
  const received: ReceivedInvite[] = [];
  for (const invite of await stores.invites.pending('email', email)) {
    const described = await describeInvite(stores, invite);
    if (described) received.push(described);
  }
  return received;
}

/** Undefined if its trip has just been deleted. */
export async function describeInvite(
  stores: Stores,
  invite: Invite
): Promise<ReceivedInvite | undefined> {
  const trip = await readRecord(stores, 'trip', { id: invite.tripId });
  const owner = trip && (await readRecord(stores, 'user', { id: trip.ownerId }));
  if (!trip || !owner) return undefined;
  const { name: tripName, startDate, endDate, colorIndex } = trip;
  return { ...invite, tripName, ownerName: owner.displayName, startDate, endDate, colorIndex };
}

export function acceptInvite(services: Services, userId: string, id: string): Promise<Invite> {
  return services.transaction(async (tx) => {
    const invite = await lockInvite(tx, userId, id);
    const account = await readAccount(tx, userId);
    const trip = await readRecord(tx, 'trip', { id: invite.tripId });
    if (!trip || invite.email !== account.email) throw inviteNotFound();
    if (invite.status === 'accepted' && trip.memberIds.includes(userId)) return invite;
    if (invite.status !== 'pending') throw inviteNotFound();
    requirePremiumOwner(trip, account);

    await tx.invites.setStatus(id, 'accepted');
    await addMember(tx, trip, account, services.clock());
    return { ...invite, status: 'accepted' };
  });
}

/** The invited person declines, or the trip's owner revokes. */
export function withdrawInvite(services: Services, userId: string, id: string): Promise<void> {
  return services.transaction(async (tx) => {
    const invite = await lockInvite(tx, userId, id);
    const { email } = await readAccount(tx, userId);
    if (invite.email !== email) await requireOwnTrip(tx, userId, invite.tripId);
    if (invite.status === 'accepted') {
      throw new ApiError('conflict', 'This invite has already been accepted.');
    }
    await tx.invites.setStatus(id, 'revoked');
  });
}

/** An invite changes only under its trip's lock, so it is read again once that is held. */
async function lockInvite(tx: Transaction, userId: string, id: string): Promise<Invite> {
  const tripId = (await tx.invites.find(id))?.tripId;
  if (tripId) await lockScopes(tx, { userId, tripIds: [tripId] });
  const invite = await tx.invites.find(id);
  if (!invite) throw inviteNotFound();
  return invite;
}

function inviteNotFound(): ApiError {
  return new ApiError('not_found', 'This invite was withdrawn, or is for another address.');
}
