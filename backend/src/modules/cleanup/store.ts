import type { RecordKey } from '../records';

export interface CleanupStore {
  /** Deletes the sign-in codes, sessions and quotas that have expired at `now`. */
  deleteExpiredRows(now: string): Promise<void>;
  /** Deletes the jobs whose last attempt failed before `cutoff`. */
  deleteFailedJobs(cutoff: string): Promise<void>;
  findSubtaskKeys(scopeId: string, taskIds: readonly string[]): Promise<RecordKey[]>;
}
