import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { Pool } from 'pg';
import type { JobRunners, Worker } from '../jobs';
import type { Logger } from '../logger';
import { createConnectionConfig, NO_TIMEOUT } from './connection';
import type { Database } from './database';
import { createWorkerLogger } from './jobQueue';
import { handlePoolErrors } from './pool';

const CONCURRENT_JOBS = 4;
const SUPERVISION_INTERVAL_MS = 2000;
const HOURLY_CRON_PATTERN = '17 * * * *';

const REGISTER_WORKER = `
  insert into job_workers (id, pid) values ($1, pg_backend_pid())
  on conflict (id) do update set pid = excluded.pid`;

// graphile-worker alone keeps a killed worker's jobs locked for four hours.
const UNLOCK_JOBS_OF_DEAD_WORKERS = `
  with dead as (
    delete from job_workers where pid not in (select pid from pg_stat_activity) returning id
  )
  select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0`;

interface WorkerOptions {
  url: string;
  db: Database;
  logger: Logger;
  runners: JobRunners;
  hourlyJobs: readonly string[];
}

export async function startPostgresWorker(options: WorkerOptions): Promise<Worker> {
  const { url, db, logger } = options;
  // A fetch that timed out could still lock its job, which no worker would then run.
  const pool = new Pool({ ...createConnectionConfig(url, NO_TIMEOUT), max: CONCURRENT_JOBS + 1 });
  handlePoolErrors(pool, logger);
  const shutdown = new AbortController();
  let runner: Runner | undefined;

  // A runner can exit when it loses its database connection, so it is restarted.
  async function ensureRunner(): Promise<void> {
    await db.rows(UNLOCK_JOBS_OF_DEAD_WORKERS);
    if (runner) return;
    runner = await startRunner(pool, options);
    void Promise.allSettled([runner.promise]).then(() => (runner = undefined));
  }

  async function superviseRunner(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await sleep(SUPERVISION_INTERVAL_MS, undefined, { signal });
        await ensureRunner();
      } catch (err) {
        if (!signal.aborted) logger.warn({ err }, 'worker supervision failed');
      }
    }
  }

  await ensureRunner();
  const supervision = superviseRunner(shutdown.signal);
  return {
    async stop() {
      shutdown.abort();
      await supervision;
      await runner?.stop();
      await pool.end();
    },
  };
}

function startRunner(
  pgPool: Pool,
  { logger, runners, hourlyJobs }: WorkerOptions
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const [name, runJob] of Object.entries(runners)) {
    taskList[name] = (payload, { job }) =>
      runJob(payload, { isLast: job.attempts >= job.max_attempts });
  }
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ workerPool, client }) => {
    client
      .query(REGISTER_WORKER, [workerPool.id])
      .catch((err: unknown) => logger.warn({ err }, 'worker registration failed'));
  });
  const cronItems = hourlyJobs.map((task) => ({ task, match: HOURLY_CRON_PATTERN }));
  return run({
    pgPool,
    taskList,
    events,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
  });
}
