import type { Attachment, Ref, Trip } from '@dayfarer/core/records';
import { ApiError } from '../../common/errors';
import type { Stores } from '../../services';
import { readRecord } from '../records';
import { requireTrip } from '../trips';

/** The attachment and its trip, if the user is a member. */
export async function requireAttachment(
  stores: Stores,
  userId: string,
  ref: Ref<'attachment'>
): Promise<{ trip: Trip; attachment: Attachment }> {
  const trip = await requireTrip(stores, userId, ref.tripId);
  const attachment = await readRecord(stores, 'attachment', ref);
  if (attachment && !attachment.deleted) return { trip, attachment };
  throw new ApiError('not_found', 'This file is not in the trip.');
}

export function throwStoreUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'Files cannot be reached right now. Try again later.', {
    cause,
  });
}
