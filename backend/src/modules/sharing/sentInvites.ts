import { randomUUID } from 'node:crypto';
import type { ErrorCode, Invite } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import type { Trip } from '@dayfarer/core/records';
import { ApiError } from '../../common/errors';
import { DAY_MS } from '../../common/time';
import type { Services, Transaction } from '../../services';
import { spendQuota, type Quota } from '../quotas';
import { lockScopes, readAccount } from '../records';
import { requireOwnTrip, requirePremiumOwner } from './access';

const INVITE_QUOTA: Quota = {
  name: 'invites',
  max: LIMITS.invitesPerDay,
  windowMs: DAY_MS,
  message: `You can send ${LIMITS.invitesPerDay} invites a day.`,
};

export function createInvite(
  services: Services,
  userId: string,
  { tripId, email }: Pick<Invite, 'tripId' | 'email'>
): Promise<Invite> {
  const now = services.clock();
  return services.transaction(async (tx) => {
    await lockScopes(tx, { tripIds: [tripId] });
    const trip = await requireOwnTrip(tx, userId, tripId);
    requirePremiumOwner(trip, await readAccount(tx, userId));
    await requireInvitable(tx, trip, email);
    await spendQuota(tx, INVITE_QUOTA, userId, now);

    const createdAt = now.toISOString();
    const invite: Invite = { id: randomUUID(), tripId, email, status: 'pending', createdAt };
    await tx.invites.add(invite);
    await tx.jobs.add('mailInvite', { inviteId: invite.id });
    return invite;
  });
}

export async function listSentInvites(
  { stores }: Services,
  userId: string,
  tripId: string
): Promise<Invite[]> {
  await requireOwnTrip(stores, userId, tripId);
  return stores.invites.pending('tripId', tripId);
}

async function requireInvitable(tx: Transaction, trip: Trip, email: string): Promise<void> {
  const inviteeId = await tx.accounts.findIdByEmail(email);
  if (inviteeId && trip.memberIds.includes(inviteeId)) {
    throw createEmailError('already_member', 'This person is already on the trip.');
  }
  const pending = await tx.invites.pending('tripId', trip.id);
  if (pending.some((invite) => invite.email === email)) {
    throw createEmailError('already_invited', 'This person is already invited.');
  }
  if (trip.memberIds.length + pending.length >= LIMITS.tripMembers) {
    const message = `A trip holds ${LIMITS.tripMembers} people. Remove someone, or revoke an invite.`;
    throw createEmailError('conflict', message);
  }
}

function createEmailError(code: ErrorCode, message: string): ApiError {
  return new ApiError(code, message, { fields: { email: message } });
}
