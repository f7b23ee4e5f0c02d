import { Client } from 'pg';
import { runSql } from '../../support/database';
import { waitUntil } from '../../support/waitUntil';

/** Terminates the connections to this one database, and none to any other. */
export async function cutConnections(databaseUrl: string) {
  await runSql(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`
  );
}

/** Blocks writes to `table`, so that a test can inject a fault in the middle of a transaction. */
export async function blockWrites(databaseUrl: string, table: string) {
  const client = new Client({ connectionString: databaseUrl });
  // `cutConnections` terminates this connection too.
  client.on('error', () => undefined);
  await client.connect();
  // Locking a view locks several tables, which can deadlock with a writer, so this retries.
  await waitUntil(() => client.query(`rollback; begin; lock table ${table} in share mode`));
  const selectBlocked = 'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';

  return {
    waitForWriter: () =>
      waitUntil(async () => {
        expect(await runSql(databaseUrl, selectBlocked, [client.processID])).not.toHaveLength(0);
      }),
    terminateWriters: () =>
      runSql(databaseUrl, `select pg_terminate_backend(pid) from (${selectBlocked}) as blocked`, [
        client.processID,
      ]),
    release: () => client.end(),
  };
}
