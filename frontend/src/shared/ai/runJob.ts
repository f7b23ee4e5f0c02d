import { aiJobSchema, type AiJob, type AiJobInput } from '@dayfarer/core/api';
import { hasCode } from '@/shared/api';
import { sleep, type Workspace } from '@/shared/sync';

// Most jobs take under a second, and one that asks a language model can take a minute.
const FIRST_POLL_MS = 100;
const MAX_POLL_MS = 1500;
const POLL_BACKOFF_FACTOR = 1.3;
/** A brief loss of connection must not abandon a running job. */
const MAX_FAILED_POLLS = 3;

export interface JobProgress {
  stage: 'sending' | 'queued' | 'running';
  /** Of the server's work, from 0 to 1. */
  share: number;
}

interface RunJobOptions {
  signal: AbortSignal;
  onProgress: (progress: JobProgress) => void;
}

/** Resolves with the job once it is done or has failed. */
export async function runJob(
  { api, syncNow }: Pick<Workspace, 'api' | 'syncNow'>,
  input: AiJobInput,
  { signal, onProgress }: RunJobOptions
): Promise<AiJob> {
  onProgress({ stage: 'sending', share: 0 });
  // The job reads the server's copy of the trip.
  await syncNow();
  let job = await api.fetch(aiJobSchema, { method: 'POST', url: '/ai-jobs', data: input, signal });

  let failedPolls = 0;
  for (let polls = 0; job.status === 'queued' || job.status === 'running'; polls++) {
    onProgress({ stage: job.status, share: job.progress });
    await sleep(Math.min(FIRST_POLL_MS * POLL_BACKOFF_FACTOR ** polls, MAX_POLL_MS), signal);
    try {
      job = await api.fetch(aiJobSchema, { url: `/ai-jobs/${job.id}`, signal });
      failedPolls = 0;
    } catch (error) {
      const isTransient = hasCode(error, 'unreachable', 'unavailable');
      if (!isTransient || ++failedPolls > MAX_FAILED_POLLS) throw error;
      await sleep(MAX_POLL_MS, signal);
    }
  }
  return job;
}
