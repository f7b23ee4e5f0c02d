import type { JobAttempt, JobRunners, Worker } from './common/jobs';
import { removeAiJob, runAiJob } from './modules/ai';
import { reviewPurchase } from './modules/billing';
import { runCleanup } from './modules/cleanup';
import { removeUnusedFile } from './modules/files';
import { mailInvite } from './modules/sharing';
import { mailSupportRequest } from './modules/support';
import type { Services } from './services';

type Job = (services: Services, payload: never, attempt: JobAttempt) => Promise<void>;

/** Every background job, by the name that it is stored under. */
const JOBS = {
  mailInvite,
  mailSupportRequest,
  removeAiJob,
  removeUnusedFile,
  reviewPurchase,
  runAiJob,
  runCleanup,
};

const HOURLY_JOBS: (keyof typeof JOBS)[] = ['runCleanup'];

export type JobPayloads = { [Name in keyof typeof JOBS]: Parameters<(typeof JOBS)[Name]>[1] };

export function startWorker(services: Services): Promise<Worker> {
  const runners: JobRunners = {};
  for (const [name, job] of Object.entries<Job>(JOBS)) {
    runners[name] = (payload, attempt) =>
      job(services, payload as never, attempt).catch((err: unknown) => {
        services.logger.error({ err, job: name, ...attempt }, 'job failed');
        // The queue stores a failed job's message, and the real one can hold users' data.
        throw new Error('See the log.');
      });
  }
  return services.runJobs(runners, HOURLY_JOBS);
}
