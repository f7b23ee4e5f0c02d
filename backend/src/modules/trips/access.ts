import type { Problem } from '@dayfarer/core/api';
import type { Trip } from '@dayfarer/core/records';
import { ApiError } from '../../common/errors';
import type { Stores } from '../../services';
import { readRecord } from '../records';

/** Also the answer to someone outside a trip that exists. */
export const TRIP_NOT_FOUND: Problem = {
  code: 'not_found',
  message: 'This trip was deleted, or is not shared with you.',
};

export const READ_ONLY_TRIP: Problem = {
  code: 'read_only',
  message: 'This trip is read-only until its owner renews Premium or deletes another trip.',
};

/** The trip, if the user is a member of it. */
export async function requireTrip(stores: Stores, userId: string, tripId: string): Promise<Trip> {
  const trip = await readRecord(stores, 'trip', { id: tripId });
  if (trip?.memberIds.includes(userId)) return trip;
  throw new ApiError(TRIP_NOT_FOUND.code, TRIP_NOT_FOUND.message);
}
