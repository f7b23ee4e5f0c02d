import type { Problem, Refusal } from '@dayfarer/core/api';
import {
  checkRecord,
  definitionOf,
  type FieldErrors,
  type Fields,
  type FieldValues,
  type Kind,
} from '@dayfarer/core/records';
import { createValidationProblem } from '../../common/errors';
import {
  altersValues,
  DELETED_RECORD_RETENTION_DAYS,
  eraseRecord,
  replacesAllPlaceholders,
  type MergeableRecord,
  type RecordKey,
} from '../records';
import { READ_ONLY_TRIP } from '../trips';
import { checkRecordCapacity } from './capacity';
import type { Draft } from './draft';
import type { Edit } from './edits';
import { SERVER_RULES } from './kindRules';
import { createRecord, mergeFields } from './merge';

export const OWNER_ONLY: Problem = {
  code: 'forbidden',
  message: "Only the trip's owner can change this.",
};

const ERASED: Problem = {
  code: 'erased',
  message: `This was deleted over ${DELETED_RECORD_RETENTION_DAYS} days ago, and its content is gone.`,
};

/** Applies edits in their author's own scope, and returns the refusals. */
export function editRecords(draft: Draft, edits: readonly Edit[]): Refusal[] {
  return edits.flatMap((edit) => {
    const problem = editRecord(draft, edit);
    return problem ? [{ index: edit.index, ...problem }] : [];
  });
}

/** Applies an edit in the caller's own scope, or in `trip`, of which they are a member. */
export function editRecord(draft: Draft, given: Edit, trip?: Fields<'trip'>): Problem | null {
  const { userId } = given;
  const { prepare, merge = mergeFields, forbid, checkUpdate } = SERVER_RULES[given.kind] ?? {};
  const stored = draft.get(given);
  const edit = prepare?.(given, stored, trip) ?? given;
  const merged = stored ? merge(stored, edit) : createRecord(edit, trip?.homeCurrency);
  if (merged === stored) return null;

  const denial = (trip && checkRights(edit.kind, trip, userId)) ?? forbid?.(merged.fields);
  if (denial) return stored && !altersValues(stored.fields, merged.fields) ? null : denial;

  const errors =
    checkRecord(edit.kind, merged.fields) ??
    checkReferences(draft, merged, stored) ??
    (stored && checkUpdate?.(edit, stored, merged));
  if (errors) return createValidationProblem(errors);
  if (merged.history.erased) return editErasedRecord(draft, merged, edit);
  const overLimit = stored ? null : checkRecordCapacity(draft.requireScope(edit.scopeId));
  if (overLimit) return overLimit;
  draft.put(merged);
  return null;
}

/** The record stays erased unless `edit` both clears `deleted` and replaces every placeholder. */
function editErasedRecord(draft: Draft, merged: MergeableRecord, edit: Edit): Problem | null {
  const { erased, ...history } = merged.history;
  if (merged.fields.deleted) draft.put(eraseRecord(merged));
  else if (replacesAllPlaceholders(edit.kind, edit.fields)) draft.put({ ...merged, history });
  else return ERASED;
  return null;
}

/** The record that `edit` changes, and those that it references, also through its defaults. */
export function listRequiredKeys(edit: Edit): RecordKey[] {
  const { kind, fields, userId } = edit;
  const defaults = definitionOf(kind).contextDefaults?.(fields, { userId });
  return [edit, ...referencesIn(edit, defaults ? { ...defaults, ...fields } : fields)];
}

/** The records that these fields point to, each with the field that does. */
function referencesIn(
  { kind, scopeId }: RecordKey,
  fields: FieldValues
): (RecordKey & { field: string })[] {
  const references = definitionOf(kind).listReferences?.(fields) ?? [];
  return references.flatMap(({ id, field, kind: targetKind }) =>
    id === undefined ? [] : [{ kind: targetKind as Kind, scopeId, id, field }]
  );
}

function checkRights(kind: Kind, trip: Fields<'trip'>, userId: string): Problem | null {
  if (definitionOf(kind).ownerOnly && trip.ownerId !== userId) return OWNER_ONLY;
  return trip.readOnly ? READ_ONLY_TRIP : null;
}

function checkReferences(
  draft: Draft,
  merged: MergeableRecord,
  stored: MergeableRecord | undefined
): FieldErrors | null {
  // The stored references were checked when they were written, and the draft has not loaded them.
  const storedIds = stored ? referencesIn(stored, stored.fields).map(({ id }) => id) : [];
  const broken = referencesIn(merged, merged.fields).find(
    (target) => !draft.get(target) && !storedIds.includes(target.id)
  );
  return broken ? { [broken.field]: `This ${broken.kind} does not exist.` } : null;
}
