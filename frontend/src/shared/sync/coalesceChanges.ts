import type { Change } from '@dayfarer/core/api';
import { definitionOf } from '@dayfarer/core/records';
import { getRecordKey } from './localRecord';

const MAX_CUMULATIVE_VALUES = 100;

/**
 * Combines two changes to one record, or returns null if `later` does not overwrite `earlier`.
 * Without it, an autosaving field would queue a full copy of its text on every save.
 */
export function coalesceChanges(earlier: Change, later: Change): Change | null {
  const covers = Object.keys(earlier.fields).every((name) => name in later.fields);
  if (
    getRecordKey(earlier) !== getRecordKey(later) ||
    !covers ||
    later.updatedAt <= earlier.updatedAt
  )
    return null;

  const fields = { ...later.fields };
  for (const name of definitionOf(later.kind).cumulative ?? []) {
    if (!(name in earlier.fields)) continue;
    const values = new Set([earlier.fields[name], later.fields[name]].flat());
    if (values.size > MAX_CUMULATIVE_VALUES) return null;
    fields[name] = [...values];
  }
  return { ...later, fields };
}
