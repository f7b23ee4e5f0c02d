import {
  GENERATED_STAMP,
  missingFields,
  newRecord,
  type FieldValues,
} from '@dayfarer/core/records';
import { fieldsOf, hold, type HeldRecord } from '../heldRecord';
import { TRIP_LOST_CODE, type Entry } from '../storage/Outbox';

/** What the user sees of one record: the server's, with the device's own changes laid over it. */
export function overlay(
  served: HeldRecord | undefined,
  entries: readonly Entry[],
  userId: string
): HeldRecord | undefined {
  const changes = entries
    .filter(({ refusal }) => !refusal || (!served && refusal.code !== TRIP_LOST_CODE))
    .map(({ change }) => change);
  const [first] = changes;
  if (!first) return served;

  let fields: FieldValues = served
    ? fieldsOf(served)
    : newRecord(first.kind, first.fields, { userId, stamp: first.updatedAt });
  for (const { fields: written, updatedAt } of changes) {
    // Generating a record again never unticks, renames or restores it.
    if (updatedAt !== GENERATED_STAMP) fields = { ...fields, ...written, updatedAt };
  }
  const isWhole = served !== undefined || missingFields(first.kind, fields).length === 0;
  return isWhole ? hold(first, fields) : undefined;
}
