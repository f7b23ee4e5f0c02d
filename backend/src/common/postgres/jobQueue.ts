import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { DEFAULT_JOB_ATTEMPTS, type JobQueue } from '../jobs';
import type { Logger } from '../logger';
import type { Database } from './database';

export interface JobCount {
  name: string;
  state: 'running' | 'failed' | 'retrying' | 'due' | 'scheduled';
  count: number;
}

const COUNT_JOBS = `
  select task_identifier as name, count(*),
    case
      when locked_at is not null then 'running'
      when attempts >= max_attempts then 'failed'
      when attempts > 0 then 'retrying'
      when run_at <= now() then 'due'
      else 'scheduled'
    end as state
  from graphile_worker.jobs group by name, state`;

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

export function countJobs(db: Database): Promise<JobCount[]> {
  return db.rows(COUNT_JOBS);
}

export function migrateJobQueue(url: string, logger: Logger): Promise<void> {
  return runMigrations({ connectionString: url, logger: createWorkerLogger(logger) });
}

/** The worker's own messages quote jobs' errors, which can hold users' data. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(({ label }) => (level, _message, meta) => {
    if (level === 'error') logger.error({ label, err: meta?.error }, 'the job queue had a fault');
  });
}
