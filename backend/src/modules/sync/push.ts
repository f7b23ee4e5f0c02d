import type { PushAnswer, Refusal } from '@dayfarer/core/api';
import { definitionOf, type Attachment, type Fields } from '@dayfarer/core/records';
import type { Services, Transaction } from '../../services';
import { scheduleFileRemoval } from '../files';
import { lockScopes, lockUserAndTrips, tripKey } from '../records';
import { alignTripsWithAccount, deleteTrip } from '../trips';
import { Draft } from './draft';
import { deletesTrip, readChanges, type Edit } from './edits';
import type { GroupCommit } from './groupCommit';
import { applyPipelined, canPipeline } from './pipelinedPush';
import { editRecord, listRequiredKeys } from './recordEdits';
import { editInTrip } from './tripEdits';

/** Applies changes in order, in one transaction. A refused one leaves the others untouched. */
export async function push(
  services: Services,
  userId: string,
  changes: readonly unknown[],
  tryGroupCommit?: GroupCommit
): Promise<PushAnswer> {
  const now = services.clock();
  if (canPipeline(changes)) {
    return createAnswer(
      await services.transaction((tx) => applyPipelined(tx, userId, changes, now))
    );
  }

  const { edits, refusals } = readChanges(changes, userId, now);
  if (edits.length === 0) return createAnswer(refusals);
  const editRefusals =
    (await tryGroupCommit?.(edits)) ??
    (await services.transaction((tx) => applyEdits(tx, userId, edits, now)));
  return createAnswer([...refusals, ...editRefusals]);
}

function createAnswer(refusals: readonly Refusal[]): PushAnswer {
  return { refused: refusals.toSorted((a, b) => a.index - b.index) };
}

async function applyEdits(
  tx: Transaction,
  userId: string,
  edits: readonly Edit[],
  now: Date
): Promise<Refusal[]> {
  const draft = await openDraft(tx, userId, edits);
  let refused: { scopeId: string; refusal: Refusal }[] = [];
  for (const edit of edits) {
    const { index, scopeId } = edit;
    const problem = isInTrip(edit) ? await editInTrip(draft, edit) : editRecord(draft, edit);
    if (problem) refused.push({ scopeId, refusal: { index, ...problem } });
    // What came before a trip's deletion no longer matters, also when the push is sent again.
    else if (deletesTrip(edit)) refused = refused.filter((each) => each.scopeId !== scopeId);
  }

  await draft.save();
  await scheduleFileRemoval(tx, deletedAttachments(draft));
  for (const tripId of draft.deletedTripIds) await deleteTrip(tx, tripId);
  if (edits.some(affectsAllTrips)) await alignTripsWithAccount(tx, userId, now);
  return refused.map(({ refusal }) => refusal);
}

/** Locks the scopes that the edits can change, and reads the records that they need. */
async function openDraft(tx: Transaction, userId: string, edits: readonly Edit[]): Promise<Draft> {
  const tripIds = [...new Set(edits.filter(isInTrip).map((edit) => edit.scopeId))];
  const keys = [...tripIds.map(tripKey), ...edits.flatMap(listRequiredKeys)];
  // A new trip is counted against the free limit under its owner's lock.
  const needsOwnScope = edits.some((edit) => edit.kind === 'trip' || !isInTrip(edit));
  const locking = edits.some(affectsAllTrips)
    ? await lockUserAndTrips(tx, userId, tripIds)
    : lockScopes(tx, { userId: needsOwnScope ? userId : undefined, tripIds });

  const draft = new Draft(tx);
  await draft.load(locking, keys);
  return draft;
}

function deletedAttachments(draft: Draft): Attachment[] {
  return draft
    .changedOf('attachment')
    .map(({ id, scopeId, fields }) => ({
      id,
      tripId: scopeId,
      ...(fields as Fields<'attachment'>),
    }))
    .filter(({ deleted }) => deleted);
}

function isInTrip({ kind }: Edit): boolean {
  return definitionOf(kind).scope === 'trip';
}

function affectsAllTrips(edit: Edit): boolean {
  return deletesTrip(edit) || (edit.kind === 'user' && 'displayName' in edit.fields);
}
