import type { AiJobState, StoredAiJob } from './store';

/** From being asked for, so that time spent in the queue counts. */
const TIME_LIMIT_MS = 90_000;

export const TIMED_OUT: Partial<AiJobState> = {
  status: 'failed',
  error: 'This took too long, and nothing was added. Try again.',
};

export function isOverdue({ createdAt }: StoredAiJob, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) > TIME_LIMIT_MS;
}
