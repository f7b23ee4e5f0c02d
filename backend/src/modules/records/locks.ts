import { signedOut } from '../../common/errors';
import type { Transaction } from '../../services';
import { tripIdsOf } from './entities';
import type { Scope } from './store';

// No two transactions can deadlock while each takes all of its scopes with one call from this file,
// before it writes: a user's scope comes first, then trips in the order of their ids.

/** Locks those of the trips that exist, and the user's own scope if one is named. */
export async function lockScopes(
  tx: Transaction,
  { userId, tripIds = [] }: { userId?: string; tripIds?: readonly string[] }
): Promise<Scope[]> {
  const own = userId ? await tx.scopes.lock('user', [userId]) : [];
  if (userId && own.every((scope) => scope.closed)) throw signedOut();
  return tripIds.length > 0 ? [...own, ...(await tx.scopes.lock('trip', tripIds))] : own;
}

/** Locks a user's scope and all of their trips. Joining a trip takes the user's lock too. */
export async function lockAccount(
  tx: Transaction,
  userId: string,
  otherTripIds: readonly string[] = []
): Promise<Scope[]> {
  const own = await lockScopes(tx, { userId });
  const tripIds = [...(await tripIdsOf(tx, userId)), ...otherTripIds];
  return [...own, ...(await lockScopes(tx, { tripIds }))];
}
