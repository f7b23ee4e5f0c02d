import type { CleanupStore } from '../../../backend/src/modules/cleanup';
import type { MemoryDatabase } from './database';
import { recordTable } from './records';

export function createMemoryCleanupStore(db: MemoryDatabase): CleanupStore {
  return {
    async deleteExpiredRows(now) {
      for (const name of ['signInCodes', 'sessions', 'quotas']) {
        db.table<{ expiresAt: string }>(name).deleteWhere(({ expiresAt }) => expiresAt <= now);
      }
    },
    // The in-memory queue drops a job after its last attempt.
    deleteFailedJobs: async () => undefined,
    findSubtaskKeys: async (scopeId, taskIds) =>
      recordTable(db, 'subtask').where(
        (subtask) => subtask.scopeId === scopeId && taskIds.includes(subtask.fields.taskId)
      ),
  };
}
