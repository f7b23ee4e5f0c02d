import { createUnauthorizedError } from '../../common/errors';
import type { Transaction } from '../../services';
import { tripIdsOf } from './entities';
import type { Scope } from './store';

// No two transactions can deadlock while each takes all of its scopes with one call from this file,
// before it writes: a user's scope comes first, then trips in the order of their ids.

/**
 * Locks those of the trips that exist, and the user's own scope if one is named. It asks for all at
 * once, so records that are read after the call are read under the locks, awaited or not.
 */
export async function lockScopes(
  tx: Transaction,
  { userId, tripIds = [] }: { userId?: string; tripIds?: readonly string[] }
): Promise<Scope[]> {
  const [own, trips] = await Promise.all([
    userId ? tx.scopes.lock('user', [userId]) : [],
    tripIds.length > 0 ? tx.scopes.lock('trip', tripIds) : [],
  ]);
  if (userId && own.every((scope) => scope.closed)) throw createUnauthorizedError();
  return [...own, ...trips];
}

/** Locks a user's scope and all of their trips. Joining a trip takes the user's lock too. */
export async function lockUserAndTrips(
  tx: Transaction,
  userId: string,
  otherTripIds: readonly string[] = []
): Promise<Scope[]> {
  const own = await lockScopes(tx, { userId });
  const tripIds = [...(await tripIdsOf(tx, userId)), ...otherTripIds];
  return [...own, ...(await lockScopes(tx, { tripIds }))];
}
