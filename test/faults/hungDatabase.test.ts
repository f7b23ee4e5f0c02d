import { createLogger } from '../../backend/src/common/logger';
import { openPostgresStorage } from '../../backend/src/postgresStorage';
import { createTestDatabase, runSql } from '../support/database';
import { describeWithDatabase } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { startPausableProxy } from './support/pausableProxy';

const TIMEOUT_MS = 300;
const UNAVAILABLE = { code: 'unavailable' };
const SELECT_OPEN_TRANSACTIONS = `
  select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`;

describeWithDatabase('database timeouts', () => {
  let database, proxy, storage;

  const listJobNames = async () => (await storage.countJobs()).map(({ name }) => name);

  beforeAll(async () => {
    database = await createTestDatabase();
    proxy = await startPausableProxy(database.url);
    storage = await openPostgresStorage(proxy.url, createLogger('silent'), TIMEOUT_MS);
  });
  beforeEach(() => waitUntil(storage.ping));
  afterEach(() => proxy.resume());
  afterAll(async () => {
    await storage?.close();
    await proxy?.close();
    await database?.drop();
  });

  test('a hung database fails calls on open, new and awaited connections', async () => {
    proxy.pause();
    const errors = await Promise.all(
      Array.from({ length: 20 }, () => storage.ping().catch((error) => error))
    );
    expect(errors).toMatchObject(Array(20).fill(UNAVAILABLE));
  });

  test('a transaction that timed out commits nothing after the database resumes', async () => {
    const transaction = storage.transaction(async (tx) => {
      proxy.pause();
      await tx.jobs.add('timedOut', {});
    });
    await expect(transaction).rejects.toMatchObject(UNAVAILABLE);

    proxy.resume();
    await waitUntil(() => storage.transaction((tx) => tx.jobs.add('recovered', {})));
    expect(await waitUntil(listJobNames)).toEqual(['recovered']);
  });

  test('the database ends a transaction whose server hangs', async () => {
    const transaction = storage.transaction(async (tx) => {
      await tx.jobs.add('abandoned', {});
      await waitUntil(async () => {
        expect(await runSql(database.url, SELECT_OPEN_TRANSACTIONS)).toEqual([]);
      });
    });
    await expect(transaction).rejects.toMatchObject(UNAVAILABLE);
  });
});
