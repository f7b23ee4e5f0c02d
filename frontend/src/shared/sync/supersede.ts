import type { Change } from '@dayfarer/core/api';
import { definitionOf } from '@dayfarer/core/records';
import { keyOf } from './heldRecord';

const MAX_CARRIED = 100;

/**
 * One change that does the work of both, or null if there is none. A field that saves as it is typed
 * would otherwise queue a whole copy of its text for every pause.
 */
export function supersede(earlier: Change, later: Change): Change | null {
  const covers = Object.keys(earlier.fields).every((name) => name in later.fields);
  if (keyOf(earlier) !== keyOf(later) || !covers || later.updatedAt <= earlier.updatedAt)
    return null;

  const fields = { ...later.fields };
  for (const name of definitionOf(later.kind).cumulative ?? []) {
    if (!(name in earlier.fields)) continue;
    const carried = new Set([earlier.fields[name], later.fields[name]].flat());
    if (carried.size > MAX_CARRIED) return null;
    fields[name] = [...carried];
  }
  return { ...later, fields };
}
