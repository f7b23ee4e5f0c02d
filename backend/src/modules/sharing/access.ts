import { checkOwnerIsPremium } from '@dayfarer/core/premium';
import type { Account, Trip } from '@dayfarer/core/records';
import { ApiError } from '../../common/errors';
import type { Stores } from '../../services';
import { requireTrip } from '../trips';

export async function requireOwnTrip(
  stores: Stores,
  userId: string,
  tripId: string
): Promise<Trip> {
  const trip = await requireTrip(stores, userId, tripId);
  if (trip.ownerId === userId) return trip;
  throw new ApiError('forbidden', 'Only the trip’s owner manages who is on it.');
}

export function requirePremiumOwner(trip: Trip, caller: Account): void {
  const problem = checkOwnerIsPremium(trip, caller);
  if (problem) throw new ApiError(problem.code, problem.message);
}
