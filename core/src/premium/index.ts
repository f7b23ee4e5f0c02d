import type { Problem } from '../api';
import { LIMITS } from '../limits';
import type { Account, Trip } from '../records';

const PREMIUM_REQUIRED: Problem = { code: 'premium_required', message: 'This needs Premium.' };

const OWNER_NOT_PREMIUM: Problem = {
  code: 'owner_not_premium',
  message: 'This trip’s owner no longer has Premium. Ask them to renew it.',
};

/** Why a user cannot do something that needs the trip's owner to be Premium. */
export function checkOwnerIsPremium(
  trip: Pick<Trip, 'ownerId' | 'ownerIsPremium'>,
  user: Pick<Account, 'id' | 'isPremium'>
): Problem | null {
  if (trip.ownerId === user.id) return user.isPremium ? null : PREMIUM_REQUIRED;
  return trip.ownerIsPremium ? null : OWNER_NOT_PREMIUM;
}

export function tripsOwnedBy(userId: string, trips: readonly Trip[]): Trip[] {
  return trips.filter((trip) => trip.ownerId === userId);
}

export function hasRoomForTrip(account: Account, trips: readonly Trip[]): boolean {
  return account.isPremium || tripsOwnedBy(account.id, trips).length < LIMITS.freeTrips;
}
