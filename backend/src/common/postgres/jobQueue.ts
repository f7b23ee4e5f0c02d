import { Logger as WorkerLogger, run, runMigrations, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import { DEFAULT_JOB_ATTEMPTS, type JobQueue, type JobRunners, type Worker } from '../jobs';
import type { Logger } from '../logger';
import type { Database } from './database';

const CONCURRENT_JOBS = 4;

export function createPostgresJobQueue(db: Database): JobQueue {
  return {
    async add(name, payload, { maxAttempts = DEFAULT_JOB_ATTEMPTS, runAt } = {}) {
      await sql`
        select from graphile_worker.add_job(
          ${name}::text,
          ${JSON.stringify(payload)}::json,
          run_at => ${runAt ?? null}::timestamptz,
          max_attempts => ${maxAttempts}::integer
        )`.execute(db);
    },
  };
}

export function migrateJobQueue(url: string, logger: Logger): Promise<void> {
  return runMigrations({ connectionString: url, logger: workerLogger(logger) });
}

export function startPostgresWorker(
  url: string,
  runners: JobRunners,
  logger: Logger
): Promise<Worker> {
  const taskList: TaskList = {};
  for (const [name, runJob] of Object.entries(runners)) {
    taskList[name] = (payload, { job }) =>
      runJob(payload, { isLast: job.attempts >= job.max_attempts });
  }
  return run({
    connectionString: url,
    taskList,
    parsedCronItems: [],
    concurrency: CONCURRENT_JOBS,
    maxPoolSize: CONCURRENT_JOBS + 1,
    noHandleSignals: true,
    logger: workerLogger(logger),
  });
}

/** The worker's own messages quote jobs' errors, which can hold users' data. */
function workerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(({ label }) => (level, _message, meta) => {
    if (level === 'error') logger.error({ label, err: meta?.error }, 'the job queue had a fault');
  });
}
