import {
  DEFAULT_JOB_ATTEMPTS,
  type JobOptions,
  type JobRunners,
  type Worker,
} from '../../../backend/src/common/jobs';

export interface NewJob extends JobOptions {
  name: string;
  payload: unknown;
}

interface WaitingJob extends NewJob {
  attempt: number;
}

const POLL_MS = 200;

/** Runs jobs in this process, and tries a failed one again after a growing pause. */
export class MemoryJobs {
  private readonly waiting = new Set<WaitingJob>();
  private readonly running = new Set<Promise<void>>();
  private runners: JobRunners = {};

  add(jobs: readonly NewJob[]): void {
    for (const job of jobs) this.waiting.add({ ...job, attempt: 1 });
    if (jobs.length > 0) setImmediate(() => this.runDue());
  }

  start(runners: JobRunners): Worker {
    this.runners = runners;
    const poll = setInterval(() => this.runDue(), POLL_MS).unref();
    return {
      stop: async () => {
        clearInterval(poll);
        this.runners = {};
        await Promise.all(this.running);
      },
    };
  }

  private runDue(): void {
    for (const job of this.waiting) {
      const { name, payload, runAt, attempt, maxAttempts = DEFAULT_JOB_ATTEMPTS } = job;
      const runJob = this.runners[name];
      if (!runJob || (runAt && runAt > new Date())) continue;

      this.waiting.delete(job);
      const isLast = attempt >= maxAttempts;
      const run: Promise<void> = runJob(payload, { isLast })
        .catch(() => (isLast ? undefined : this.retry(job)))
        .finally(() => this.running.delete(run));
      this.running.add(run);
    }
  }

  private retry(job: WaitingJob): void {
    const runAt = new Date(Date.now() + POLL_MS * 2 ** (job.attempt - 1));
    this.waiting.add({ ...job, attempt: job.attempt + 1, runAt });
  }
}
