import type { AiJob, AiJobRequest, AiResult } from '@dayfarer/core/api';

export interface AiJobState extends Pick<AiJob, 'status' | 'progress' | 'error'> {
  result: AiResult | null;
}

export type StoredAiJob = AiJobRequest &
  AiJobState & { id: string; userId: string; createdAt: string };

/** A job is deleted with its trip, and with the account that asked for it. */
export interface AiJobStore {
  add(job: StoredAiJob): Promise<void>;
  find(id: string): Promise<StoredAiJob | undefined>;
  /** Does nothing to a job that is done or failed. */
  updateUnfinished(id: string, state: Partial<AiJobState>): Promise<void>;
  remove(id: string): Promise<void>;
}

export function isFinished({ status }: AiJobState): boolean {
  return status === 'done' || status === 'failed';
}
