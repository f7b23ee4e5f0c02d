import { Client } from 'pg';
import { newTask } from '../support/changes';
import { runSql } from '../support/database';
import { describeOnPostgres } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';

const FOREIGN_KEY_VIOLATION = '23503';
const DELETE_USER = 'delete from users where id = $1';
const INSERT_TASK = `
  insert into tasks (
    scope_id, owner_id, id, version, updated_at, json_bytes, deleted, history,
    title, notes, done, xp_granted, "order"
  ) values ($1, $1, gen_random_uuid(), 1, now(), 0, false, '{}', 'Run', '', false, 0, 0)`;

describeOnPostgres('no task outlives its account', (server) => {
  let user;
  let transaction;
  beforeEach(async () => {
    user = await server.signIn();
    transaction = new Client({ connectionString: server.databaseUrl });
    await transaction.connect();
    await transaction.query('begin');
  });
  afterEach(() => transaction.end());

  const query = (sql, values = [user.id]) => runSql(server.databaseUrl, sql, values);
  const listTasks = () => query('select id from tasks where scope_id = $1');
  const waitForBlockedQueries = (count) =>
    waitUntil(async () => {
      const sql = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
      expect(await query(sql, [])).toHaveLength(count);
    });

  test('an insert waits for a concurrent deletion, and then fails', async () => {
    await transaction.query(DELETE_USER, [user.id]);
    const insertError = query(INSERT_TASK).catch((error) => error);
    await waitForBlockedQueries(1);

    await transaction.query('commit');

    expect(await insertError).toMatchObject({ code: FOREIGN_KEY_VIOLATION });
  });

  test('a deletion waits for a concurrent insert, and then deletes its task', async () => {
    await transaction.query(INSERT_TASK, [user.id]);
    const deletion = query(DELETE_USER);
    await waitForBlockedQueries(1);

    await transaction.query('commit');
    await deletion;

    expect(await listTasks()).toEqual([]);
  });

  test('DELETE /me during a large push deletes the pushed tasks', async () => {
    await transaction.query('lock table tasks in share mode');
    const push = user.save(...Array.from({ length: 300 }, () => newTask()));
    await waitForBlockedQueries(1);
    const deletion = user.request('DELETE', '/me');
    await waitForBlockedQueries(2);

    await transaction.query('commit');
    await push;

    expect((await deletion).status).toBe(204);
    expect(await listTasks()).toEqual([]);
  });
});
