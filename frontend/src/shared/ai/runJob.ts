import { aiJobSchema, type AiJob, type AiJobInput } from '@dayfarer/core/api';
import { hasCode } from '@/shared/api';
import { sleep, type Workspace } from '@/shared/sync';

// Most jobs take under a second, and one that asks a language model can take a minute.
const FIRST_POLL_MS = 100;
const SLOWEST_POLL_MS = 1500;
const POLL_SLOWDOWN = 1.3;
/** A short tunnel should not lose a job that is nearly done. */
const MISSED_POLLS_ALLOWED = 3;

export interface JobProgress {
  stage: 'sending' | 'queued' | 'running';
  /** Of the server's work, from 0 to 1. */
  share: number;
}

interface JobWatch {
  signal: AbortSignal;
  onProgress: (progress: JobProgress) => void;
}

/** Resolves with the job once it is done or has failed. */
export async function runJob(
  { api, syncNow }: Pick<Workspace, 'api' | 'syncNow'>,
  input: AiJobInput,
  { signal, onProgress }: JobWatch
): Promise<AiJob> {
  onProgress({ stage: 'sending', share: 0 });
  // The job reads the server's copy of the trip.
  await syncNow();
  let job = await api.fetch(aiJobSchema, { method: 'POST', url: '/ai-jobs', data: input, signal });

  let missedPolls = 0;
  for (let polls = 0; job.status === 'queued' || job.status === 'running'; polls++) {
    onProgress({ stage: job.status, share: job.progress });
    await sleep(Math.min(FIRST_POLL_MS * POLL_SLOWDOWN ** polls, SLOWEST_POLL_MS), signal);
    try {
      job = await api.fetch(aiJobSchema, { url: `/ai-jobs/${job.id}`, signal });
      missedPolls = 0;
    } catch (error) {
      const mayPass = hasCode(error, 'unreachable', 'unavailable');
      if (!mayPass || ++missedPolls > MISSED_POLLS_ALLOWED) throw error;
      await sleep(SLOWEST_POLL_MS, signal);
    }
  }
  return job;
}
