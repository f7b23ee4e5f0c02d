import type { Problem } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import { tripsOwnedBy } from '@dayfarer/core/premium';
import { checkRecord, type Fields } from '@dayfarer/core/records';
import { createValidationProblem } from '../../common/errors';
import { listTrips, readAccount, tripKey } from '../records';
import { toTravellerFields, TRIP_NOT_FOUND } from '../trips';
import { checkTripCapacity } from './capacity';
import type { Draft } from './draft';
import { deletesTrip, type Edit } from './edits';
import { createRecord } from './merge';
import { editRecord, OWNER_ONLY } from './recordEdits';

const TRIP_LIMIT: Problem = {
  code: 'premium_required',
  message: `The free plan holds ${LIMITS.freeTrips} trips. Get Premium, or delete a trip.`,
};

/** Applies an edit to a trip, or to a record inside one. */
export async function editInTrip(draft: Draft, edit: Edit): Promise<Problem | null> {
  const trip = draft.get(tripKey(edit.scopeId))?.fields as Fields<'trip'> | undefined;
  if (!trip) return edit.kind === 'trip' ? editMissingTrip(draft, edit) : TRIP_NOT_FOUND;
  if (!trip.memberIds.includes(edit.userId)) return TRIP_NOT_FOUND;
  if (!deletesTrip(edit)) return editRecord(draft, edit, trip);

  if (trip.ownerId !== edit.userId) return OWNER_ONLY;
  draft.deletedTripIds.add(edit.id);
  return null;
}

async function editMissingTrip(draft: Draft, edit: Edit): Promise<Problem | null> {
  const formerScope = draft.scope(edit.id);
  if (!formerScope) return createTrip(draft, edit);
  const repeatsDeletion = deletesTrip(edit) && formerScope.ownerId === edit.userId;
  return repeatsDeletion ? null : TRIP_NOT_FOUND;
}

async function createTrip(draft: Draft, edit: Edit): Promise<Problem | null> {
  const { userId } = edit;
  const owner = await readAccount(draft.tx, userId);
  const fields = { ...edit.fields, ownerIsPremium: owner.isPremium };
  const trip = createRecord({ ...edit, fields });
  const errors = checkRecord('trip', trip.fields);
  if (errors) return deletesTrip(edit) ? TRIP_NOT_FOUND : createValidationProblem(errors);

  const overLimit = checkTripCapacity(draft.requireScope(userId));
  if (overLimit) return overLimit;
  const needsRoom = !owner.isPremium && !deletesTrip(edit);
  if (needsRoom && (await countOwnedTrips(draft, userId)) >= LIMITS.freeTrips) return TRIP_LIMIT;
  if (!(await draft.claimTripId(edit.id, userId))) return TRIP_NOT_FOUND;

  const traveller: Edit = {
    ...edit,
    kind: 'traveller',
    id: userId,
    fields: toTravellerFields(owner),
  };
  draft.put(trip);
  draft.put(createRecord(traveller));
  if (deletesTrip(edit)) draft.deletedTripIds.add(edit.id);
  return null;
}

async function countOwnedTrips(draft: Draft, userId: string): Promise<number> {
  const owned = tripsOwnedBy(userId, await listTrips(draft.tx, userId));
  return owned.length + draft.createdTripIds.size - draft.deletedTripIds.size;
}
