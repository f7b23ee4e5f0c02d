import type { Refusal } from '@dayfarer/core/api';
import { batchCalls } from '../../common/batching';
import { ApiError } from '../../common/errors';
import type { Services, Transaction } from '../../services';
import { Draft } from './draft';
import { hasPlannerKind, type Edit } from './edits';
import { editRecords, listRequiredKeys } from './recordEdits';

const MAX_GROUPED_EDITS = 10;

/** Resolves with the push's refusals, or with null if it needs a transaction of its own. */
export type GroupCommit = (edits: readonly Edit[]) => Promise<Refusal[] | null>;

/** Small pushes that arrive together share one transaction, and so its round trips and disk flush. */
export function createGroupCommit(services: Services): GroupCommit {
  const commitInGroup = batchCalls(async (pushes: readonly (readonly Edit[])[]) => {
    try {
      return await services.transaction((tx) => applyPushes(tx, pushes));
    } catch (err) {
      if (err instanceof ApiError) throw err;
      // One push may have caused the error, and it must not fail the others.
      services.logger.warn({ err }, 'group commit failed');
      return pushes.map(() => null);
    }
  });
  return async (edits) => (isGroupable(edits) ? commitInGroup(edits) : null);
}

function isGroupable(edits: readonly Edit[]): boolean {
  return edits.length <= MAX_GROUPED_EDITS && edits.every(hasPlannerKind);
}

async function applyPushes(
  tx: Transaction,
  pushes: readonly (readonly Edit[])[]
): Promise<(Refusal[] | null)[]> {
  const allEdits = pushes.flat();
  const draft = new Draft(tx);
  // Busy scopes are skipped, so that one user's long transaction never blocks another user.
  const locking = tx.scopes.tryLock(allEdits.map((edit) => edit.scopeId));
  await draft.load(locking, allEdits.flatMap(listRequiredKeys));

  const results = pushes.map((edits) => {
    const isLocked = edits.every((edit) => draft.scope(edit.scopeId));
    return isLocked ? editRecords(draft, edits) : null;
  });
  await draft.save();
  return results;
}
