import { setTimeout as sleep } from 'node:timers/promises';
import { Pool } from 'pg';
import type { Worker } from '../jobs';
import { createConnectionConfig, NO_TIMEOUT } from './connection';
import type { Database } from './database';
import { CONCURRENT_JOBS, startRunner, type RunnerHandle, type RunnerOptions } from './jobRunner';
import { handlePoolErrors } from './pool';

const SUPERVISION_INTERVAL_MS = 2000;

// graphile-worker alone keeps a killed worker's jobs locked for four hours.
const UNLOCK_JOBS_OF_DEAD_WORKERS = `
  with dead as (
    delete from job_workers where pid not in (select pid from pg_stat_activity) returning id
  )
  select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0`;

const UNLOCK_JOBS_OF_WORKER = 'select graphile_worker.force_unlock_workers(array[$1::text])';

interface WorkerOptions extends RunnerOptions {
  url: string;
  db: Database;
}

export async function startPostgresWorker(options: WorkerOptions): Promise<Worker> {
  const { url, db, logger } = options;
  // A fetch that timed out could lock its job later, when nothing would unlock it.
  const pool = new Pool({ ...createConnectionConfig(url, NO_TIMEOUT), max: CONCURRENT_JOBS + 1 });
  handlePoolErrors(pool, logger);
  const shutdown = new AbortController();
  let runner: RunnerHandle | undefined;
  let isRunning = false;

  // A runner can exit when it loses its database connection, so it is restarted.
  async function ensureRunner(): Promise<void> {
    await db.rows(UNLOCK_JOBS_OF_DEAD_WORKERS);
    if (isRunning) return;
    if (runner) await db.rows(UNLOCK_JOBS_OF_WORKER, [runner.workerId]);
    runner = await startRunner(pool, options);
    isRunning = true;
    void runner.exited.then(() => (isRunning = false));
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
      runner?.requestStop();
      await runner?.exited;
      await pool.end();
    },
  };
}
