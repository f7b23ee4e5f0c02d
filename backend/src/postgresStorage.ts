import { sql } from 'kysely';
import type { Logger } from './common/logger';
import { PostgresChangeFeed } from './common/postgres/changeFeed';
import { databaseOn, inTransaction } from './common/postgres/database';
import { createPostgresJobQueue, startPostgresWorker } from './common/postgres/jobQueue';
import { migrate } from './common/postgres/migrate';
import { createPool } from './common/postgres/pool';
import type { Storage } from './services';
import { createPostgresStores } from './stores';

/** Connects, and brings the schema up to date. */
export async function openPostgresStorage(url: string, logger: Logger): Promise<Storage> {
  const pool = createPool(url, logger);
  const db = databaseOn(pool);
  await migrate(url, db, logger);
  const changes = new PostgresChangeFeed(url, logger);
  await changes.listen();

  return {
    stores: createPostgresStores(db),
    changes,
    async transaction(work) {
      const changedScopeIds = new Set<string>();
      const result = await inTransaction(pool, (tx) =>
        work({
          ...createPostgresStores(tx),
          jobs: createPostgresJobQueue(tx),
          announce: (scopeId) => changedScopeIds.add(scopeId),
        })
      );
      changes.publish(changedScopeIds);
      return result;
    },
    runJobs: (runners) => startPostgresWorker(url, runners, logger),
    async ping() {
      await sql`select 1`.execute(db);
    },
    async close() {
      await changes.close();
      await pool.end();
    },
  };
}
