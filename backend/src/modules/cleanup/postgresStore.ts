import type { Database } from '../../common/postgres/database';
import type { CleanupStore } from './store';

const EXPIRING_TABLES = ['signInCodes', 'sessions', 'quotas'] as const;
type Tables = Record<(typeof EXPIRING_TABLES)[number], { expiresAt: string }>;

const DELETE_FAILED_JOBS = `
  select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and run_at < $1
  ))`;

const FIND_SUBTASK_KEYS = `
  select 'subtask' as kind, scope_id as "scopeId", id from subtasks
  where scope_id = $1 and task_id = any($2::uuid[])`;

export function createPostgresCleanupStore(database: Database): CleanupStore {
  return {
    async deleteExpiredRows(now) {
      const db = database.withTables<Tables>();
      for (const table of EXPIRING_TABLES) {
        await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
      }
    },
    async deleteFailedJobs(cutoff) {
      await database.rows(DELETE_FAILED_JOBS, [cutoff]);
    },
    findSubtaskKeys: (scopeId, taskIds) => database.rows(FIND_SUBTASK_KEYS, [scopeId, taskIds]),
  };
}
