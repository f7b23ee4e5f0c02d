import { newRecord } from '@dayfarer/core/records';
import { restamp, stampOf, type MergeableRecord } from '../records';
import type { Edit } from './edits';

/** Fields that the edit leaves out get their defaults, and no stamp. */
export function createRecord(edit: Edit, homeCurrency?: string): MergeableRecord {
  const { kind, scopeId, id, userId, fields, stamp, at } = edit;
  return {
    kind,
    scopeId,
    id,
    fields: newRecord(kind, fields, { userId, homeCurrency, stamp }),
    history: { stamps: restamp([], Object.keys(fields), at) },
    isNew: true,
  };
}

/**
 * Takes each value only with a stamp later than the field's own, so edits may arrive twice and in any
 * order. Returns `stored` itself if none is later.
 */
export function mergeFields(stored: MergeableRecord, edit: Edit): MergeableRecord {
  const { stamps } = stored.history;
  const later = Object.keys(edit.fields).filter((name) => edit.at > stampOf(stamps, name));
  if (later.length === 0) return stored;

  const fields = { ...stored.fields };
  for (const name of later) fields[name] = edit.fields[name];
  if (edit.stamp > String(fields.updatedAt)) fields.updatedAt = edit.stamp;
  const history = { ...stored.history, stamps: restamp(stamps, later, edit.at) };
  return { ...stored, fields, history };
}
