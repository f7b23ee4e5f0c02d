import type { Refusal } from '@dayfarer/core/api';
import type { Transaction } from '../../services';
import { lockScopes, type Scope } from '../records';
import { Draft } from './draft';
import { hasPlannerKind, readChanges } from './edits';
import { editRecords, listRequiredKeys } from './recordEdits';

const CHANGES_PER_SLICE = 125;

export function canPipeline(changes: readonly unknown[]): boolean {
  return changes.length > CHANGES_PER_SLICE && changes.every(hasPlannerKind);
}

/** Applies `changes` in slices, so that the database writes one while the next is being merged. */
export async function applyPipelined(
  tx: Transaction,
  userId: string,
  changes: readonly unknown[],
  now: Date
): Promise<Refusal[]> {
  const draft = new Draft(tx);
  const refusals: Refusal[] = [];
  let locking: Promise<Scope[]> | undefined;

  async function applySlicesFrom(startIndex: number): Promise<void> {
    if (startIndex >= changes.length) return;
    const endIndex = startIndex + CHANGES_PER_SLICE;
    const slice = readChanges(changes.slice(startIndex, endIndex), userId, now, startIndex);
    locking ??= lockScopes(tx, { userId });
    await draft.load(locking, slice.edits.flatMap(listRequiredKeys));
    refusals.push(...slice.refusals, ...editRecords(draft, slice.edits));
    // The next slice's read is sent first, so that it does not wait behind this slice's write.
    await Promise.all([applySlicesFrom(endIndex), draft.save()]);
  }

  await applySlicesFrom(0);
  return refusals;
}
