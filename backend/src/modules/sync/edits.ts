import {
  changeSchema,
  MAX_CLOCK_LEAD_MS,
  type Change,
  type Problem,
  type Refusal,
} from '@dayfarer/core/api';
import {
  isTripPart,
  parseFields,
  tripScopeOf,
  type FieldValues,
  type Kind,
} from '@dayfarer/core/records';
import { ApiError, createValidationProblem } from '../../common/errors';
import type { RecordKey } from '../records';

/** A change that passed schema validation, and is not yet checked against the stored record. */
export interface Edit extends RecordKey {
  /** Its index in the push's `changes`. */
  index: number;
  /** The author. */
  userId: string;
  fields: FieldValues;
  stamp: string;
  /** `stamp` in milliseconds. */
  at: number;
}

/** Edits of these kinds affect nothing outside their author's own scope. */
const PLANNER_KINDS: ReadonlySet<unknown> = new Set<Kind>(['task', 'subtask', 'routine']);

/** Accepts an edit, or a change that has not been validated yet. */
export function hasPlannerKind(change: unknown): boolean {
  return PLANNER_KINDS.has((change as { kind?: unknown } | null)?.kind);
}

/**
 * Validates each change by itself. `firstIndex` is the index of `changes[0]` in its push. Throws
 * `clock_ahead`, which refuses the whole push, if a change's `updatedAt` is in the future.
 */
export function readChanges(
  changes: readonly unknown[],
  userId: string,
  now: Date,
  firstIndex = 0
): { edits: Edit[]; refusals: Refusal[] } {
  const edits: Edit[] = [];
  const refusals: Refusal[] = [];
  changes.forEach((change, offset) => {
    const index = firstIndex + offset;
    const result = readChange(change, index, userId, now);
    if ('code' in result) refusals.push({ index, ...result });
    else edits.push(result);
  });
  return { edits, refusals };
}

function readChange(given: unknown, index: number, userId: string, now: Date): Edit | Problem {
  const { data: change, error } = changeSchema.safeParse(given);
  if (error) {
    const faults = error.issues.map(({ path, message }) => [path[0] ?? 'change', message]);
    return createValidationProblem(Object.fromEntries(faults));
  }

  const { kind, id, updatedAt: stamp } = change;
  const at = Date.parse(stamp);
  if (at > now.getTime() + MAX_CLOCK_LEAD_MS) {
    throw new ApiError('clock_ahead', "This device's clock is ahead.", {
      extra: { clock: now.toISOString() },
    });
  }

  const scopeProblem = checkScope(change, userId);
  if (scopeProblem) return scopeProblem;
  const fields = parseFields(kind, change.fields);
  if (!fields.ok) return createValidationProblem(fields.errors);
  return {
    index,
    userId,
    kind,
    scopeId: tripScopeOf(change) ?? userId,
    id,
    fields: fields.value,
    stamp,
    at,
  };
}

export function deletesTrip({ kind, fields }: Edit): boolean {
  return kind === 'trip' && fields.deleted === true;
}

function checkScope({ kind, id, tripId }: Change, userId: string): Problem | null {
  if (isTripPart(kind))
    return tripId ? null : createValidationProblem({ tripId: 'This is required.' });
  if (tripId && (kind !== 'trip' || tripId !== id)) {
    return createValidationProblem({ tripId: 'This kind of record is not inside a trip.' });
  }
  if (kind === 'user' && id !== userId) {
    return { code: 'not_found', message: 'This is not your account.' };
  }
  return null;
}
