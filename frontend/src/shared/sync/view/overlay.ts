import {
  GENERATED_STAMP,
  missingFields,
  newRecord,
  type FieldValues,
} from '@dayfarer/core/records';
import { getFields, createLocalRecord, type LocalRecord } from '../localRecord';
import { TRIP_LOST_CODE, type Entry } from '../storage/Outbox';

/** What the user sees of one record: the server's, with the device's own changes laid over it. */
export function overlay(
  serverRecord: LocalRecord | undefined,
  entries: readonly Entry[],
  userId: string
): LocalRecord | undefined {
  const changes = entries
    .filter(({ refusal }) => !refusal || (!serverRecord && refusal.code !== TRIP_LOST_CODE))
    .map(({ change }) => change);
  const [first] = changes;
  if (!first) return serverRecord;

  let fields: FieldValues = serverRecord
    ? getFields(serverRecord)
    : newRecord(first.kind, first.fields, { userId, stamp: first.updatedAt });
  for (const { fields: written, updatedAt } of changes) {
    // Generating a record again never unticks, renames or restores it.
    if (updatedAt !== GENERATED_STAMP) fields = { ...fields, ...written, updatedAt };
  }
  const isComplete = serverRecord !== undefined || missingFields(first.kind, fields).length === 0;
  return isComplete ? createLocalRecord(first, fields) : undefined;
}
