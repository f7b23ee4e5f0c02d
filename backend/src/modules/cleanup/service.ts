import { definitionOf, KIND_NAMES, type Kind } from '@dayfarer/core/records';
import { DAY_MS, instantAfter } from '../../common/time';
import type { Services, Transaction } from '../../services';
import {
  DELETED_RECORD_RETENTION_DAYS,
  eraseRecord,
  saveRecords,
  type MergeableRecord,
  type RecordKey,
} from '../records';

const FAILED_JOB_RETENTION_MS = 30 * DAY_MS;
const ERASURE_BATCH_SIZE = 500;

/** Deletes expired rows and erases the content of old deleted records. It is idempotent. */
export async function runCleanup(services: Services): Promise<void> {
  const { cleanup } = services.stores;
  const now = services.clock();
  await cleanup.deleteExpiredRows(now.toISOString());
  await cleanup.deleteFailedJobs(instantAfter(now, -FAILED_JOB_RETENTION_MS));

  const cutoff = instantAfter(now, -DELETED_RECORD_RETENTION_DAYS * DAY_MS);
  for (const kind of KIND_NAMES) await eraseDeletedRecords(services, kind, cutoff);
}

async function eraseDeletedRecords(services: Services, kind: Kind, cutoff: string): Promise<void> {
  let batch: RecordKey[];
  do {
    batch = await services.stores.records.findErasable(kind, cutoff, ERASURE_BATCH_SIZE);
    for (const scopeId of new Set(batch.map((key) => key.scopeId))) {
      const keys = batch.filter((key) => key.scopeId === scopeId);
      await services.transaction((tx) => eraseInScope(tx, { kind, scopeId, keys }, cutoff));
    }
  } while (batch.length === ERASURE_BATCH_SIZE);
}

async function eraseInScope(
  tx: Transaction,
  { kind, scopeId, keys }: { kind: Kind; scopeId: string; keys: RecordKey[] },
  cutoff: string
): Promise<void> {
  const lockedScopes = await tx.scopes.lock(definitionOf(kind).scope, [scopeId]);
  // A record may have been restored between the listing and the lock.
  const records = (await tx.records.find(kind, keys)).filter(
    ({ fields }) => fields.deleted && String(fields.updatedAt) < cutoff
  );
  const subtasks = kind === 'task' ? await findOrphanedSubtasks(tx, scopeId, records) : [];
  await saveRecords(tx, lockedScopes, [...records, ...subtasks].map(eraseRecord));
}

/** Deleting a task sets `deleted` on the task only, so its subtasks are erased with it. */
async function findOrphanedSubtasks(
  tx: Transaction,
  scopeId: string,
  deletedTasks: readonly RecordKey[]
): Promise<MergeableRecord[]> {
  const taskIds = deletedTasks.map((task) => task.id);
  return tx.records.find('subtask', await tx.cleanup.findSubtaskKeys(scopeId, taskIds));
}
