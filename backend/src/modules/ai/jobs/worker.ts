import type { Services } from '../../../services';
import { readTripSnapshot } from '../readTripSnapshot';
import type { OnProgress } from '../tools';
import { isOverdue, TIMED_OUT } from './deadline';
import { isFinished, type AiJobState, type StoredAiJob } from './store';

const STORED_PROGRESS_STEP = 0.1;
const FAILED: Partial<AiJobState> = {
  status: 'failed',
  error: 'Something went wrong, and nothing was added. Try again.',
};

interface Payload {
  aiJobId: string;
}

export async function runAiJob(services: Services, { aiJobId }: Payload): Promise<void> {
  const { aiJobs } = services.stores;
  const job = await aiJobs.find(aiJobId);
  if (!job || isFinished(job)) return;

  await aiJobs.updateUnfinished(job.id, { status: 'running' });
  const outcome = await executeJob(services, job).catch((err: unknown) => {
    services.logger.error({ err, aiJobId, kind: job.kind }, 'an AI job failed');
    return FAILED;
  });
  await aiJobs.updateUnfinished(job.id, isOverdue(job, services.clock()) ? TIMED_OUT : outcome);
}

export function removeAiJob({ stores }: Services, { aiJobId }: Payload): Promise<void> {
  return stores.aiJobs.remove(aiJobId);
}

async function executeJob(services: Services, job: StoredAiJob): Promise<Partial<AiJobState>> {
  const onProgress = createProgressReporter(services, job);
  await onProgress(0);
  const snapshot = await readTripSnapshot(services.stores, job, services.clock());
  return { status: 'done', progress: 1, result: await services.ai.run(job, snapshot, onProgress) };
}

function createProgressReporter({ stores, clock }: Services, job: StoredAiJob): OnProgress {
  let stored = 0;
  return async (progress) => {
    if (isOverdue(job, clock())) throw new Error('The job ran out of time.');
    if (progress - stored < STORED_PROGRESS_STEP) return;
    stored = progress;
    await stores.aiJobs.updateUnfinished(job.id, { progress });
  };
}
