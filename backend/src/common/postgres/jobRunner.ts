import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { JobRunners } from '../jobs';
import type { Logger } from '../logger';
import { createWorkerLogger } from './jobQueue';

export const CONCURRENT_JOBS = 4;
const HOURLY_CRON_PATTERN = '17 * * * *';
const OUTCOME_FLUSH_TIMEOUT_MS = 1000;

// Without batching, graphile-worker leaves a failed write of a job's outcome as an unhandled
// rejection, which ends the process. With batching, it emits `pool:fatalError` instead.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const REGISTER_WORKER = `
  insert into job_workers (id, pid) values ($1, pg_backend_pid())
  on conflict (id) do update set pid = excluded.pid`;

export interface RunnerOptions {
  logger: Logger;
  runners: JobRunners;
  hourlyJobs: readonly string[];
}

export interface RunnerHandle {
  /** The id under which it locks jobs. */
  workerId: string;
  /** Resolves once it runs no more jobs, and never rejects. */
  exited: Promise<unknown>;
  requestStop(): void;
}

/** Starts a graphile-worker runner that exits after any error that may have left a job locked. */
export async function startRunner(
  pgPool: Pool,
  { logger, runners, hourlyJobs }: RunnerOptions
): Promise<RunnerHandle> {
  const events: WorkerEvents = new EventEmitter();
  let workerId = '';
  events.on('pool:create', ({ workerPool }) => (workerId = workerPool.id));
  events.on('pool:listen:success', ({ client }) => {
    client
      .query(REGISTER_WORKER, [workerId])
      .catch((err: unknown) => logger.warn({ err }, 'worker registration failed'));
  });
  const cronItems = hourlyJobs.map((task) => ({ task, match: HOURLY_CRON_PATTERN }));
  const runner = await run({
    pgPool,
    taskList: createTaskList(runners),
    events,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENT_JOBS,
    preset: BATCHING_PRESET,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
  });

  // `stop` rejects when the runner is already stopping.
  const requestStop = (): void => void runner.stop().catch(() => undefined);
  events.on('pool:fatalError', requestStop);
  events.on('worker:getJob:error', requestStop);

  // `runner.promise` can stay pending after `pool:fatalError`, so the wait for it is bounded.
  const flushTimedOut = new Promise((resolve) => {
    events.on('pool:gracefulShutdown:complete', resolve);
    events.on('pool:gracefulShutdown:error', resolve);
  }).then(() => sleep(OUTCOME_FLUSH_TIMEOUT_MS, undefined, { ref: false }));
  const exited = Promise.race([runner.promise.catch(() => undefined), flushTimedOut]);
  return { workerId, exited, requestStop };
}

function createTaskList(runners: JobRunners): TaskList {
  const taskList: TaskList = {};
  for (const [name, runJob] of Object.entries(runners)) {
    taskList[name] = (payload, { job }) =>
      runJob(payload, { isLast: job.attempts >= job.max_attempts });
  }
  return taskList;
}
