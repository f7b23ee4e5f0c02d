import { createLogger } from '../../backend/src/common/logger';
import { openPostgresStorage } from '../../backend/src/postgresStorage';
import { createTestDatabase } from '../support/database';
import { describeWithDatabase } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { blockWrites } from './support/databaseFaults';

describeWithDatabase('a job whose outcome cannot be stored', () => {
  let database, storage, worker;

  beforeEach(async () => {
    database = await createTestDatabase();
    storage = await openPostgresStorage(database.url, createLogger('silent'));
  });
  afterEach(async () => {
    await worker?.stop();
    await storage?.close();
    await database?.drop();
  });

  test.each(['succeeded', 'failed'])('runs again after it %s', async (outcome) => {
    let tableLock;
    const runJob = jest.fn().mockImplementationOnce(async () => {
      tableLock = await blockWrites(database.url, 'graphile_worker.jobs');
      if (outcome === 'failed') throw new Error('The first attempt fails.');
    });
    await storage.transaction((tx) => tx.jobs.add('runJob', {}));
    worker = await storage.runJobs({ runJob });
    await waitUntil(() => expect(tableLock).toBeDefined());
    await tableLock.waitForWriter();

    await tableLock.terminateWriters();
    await tableLock.release();

    await waitUntil(async () => expect(await storage.countJobs()).toEqual([]));
    expect(runJob).toHaveBeenCalledTimes(2);
  });
});
