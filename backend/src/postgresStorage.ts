import { sql } from 'kysely';
import type { Logger } from './common/logger';
import { PostgresChangeFeed } from './common/postgres/changeFeed';
import { createConnectionConfig, DATABASE_TIMEOUT_MS } from './common/postgres/connection';
import { createPooledDatabase, runInTransaction } from './common/postgres/database';
import { countJobs, createPostgresJobQueue, type JobCount } from './common/postgres/jobQueue';
import { migrate } from './common/postgres/migrate';
import { createPool } from './common/postgres/pool';
import { startPostgresWorker } from './common/postgres/worker';
import type { Storage } from './services';
import { createPostgresStores } from './stores';

export interface PostgresStorage extends Storage {
  countJobs(): Promise<JobCount[]>;
  countPoolWaiters(): number;
}

/** Connects, and brings the schema up to date. */
export async function openPostgresStorage(
  url: string,
  logger: Logger,
  timeoutMs = DATABASE_TIMEOUT_MS
): Promise<PostgresStorage> {
  await migrate(url, logger);
  const pool = createPool(url, logger, timeoutMs);
  const db = createPooledDatabase(pool);
  const changes = new PostgresChangeFeed(createConnectionConfig(url, timeoutMs), logger);
  await changes.listen();

  return {
    stores: createPostgresStores(db),
    changes,
    async transaction(work) {
      const changedScopeIds = new Set<string>();
      const result = await runInTransaction(pool, (tx) =>
        work({
          ...createPostgresStores(tx),
          jobs: createPostgresJobQueue(tx),
          notifyScopeChanged: (scopeId) => changedScopeIds.add(scopeId),
        })
      );
      changes.publish(changedScopeIds);
      return result;
    },
    runJobs: (runners, hourlyJobs = []) =>
      startPostgresWorker({ url, db, logger, runners, hourlyJobs }),
    countJobs: () => countJobs(db),
    countPoolWaiters: () => pool.waitingCount,
    async ping() {
      await sql`select 1`.execute(db);
    },
    async close() {
      await changes.close();
      await pool.end();
    },
  };
}
