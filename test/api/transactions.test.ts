import { writeRecord } from '../../backend/src/modules/records';
import { describeOnEachStore } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';

describeOnEachStore('a transaction', (server) => {
  const runs = [];
  let worker;
  beforeAll(async () => {
    worker = await server.services.runJobs({
      async probe({ id, fails }, { isLast }) {
        runs.push({ id, isLast });
        if (fails) throw new Error('Failed on purpose');
      },
    });
  });
  beforeEach(() => void runs.splice(0));
  afterAll(() => worker.stop());

  test('that throws leaves neither its writes nor its jobs', async () => {
    const user = await server.signIn();

    const failing = server.services.transaction(async (tx) => {
      await writeRecord(tx, 'user', user, { theme: 'dark' }, server.now());
      await tx.jobs.add('probe', { id: 'undone' });
      throw new Error('Failed on purpose');
    });
    await expect(failing).rejects.toThrow('on purpose');
    await server.services.transaction((tx) => tx.jobs.add('probe', { id: 'kept' }));

    await waitUntil(() => expect(runs).toMatchObject([{ id: 'kept' }]));
    expect(await user.all('user')).toMatchObject([{ theme: 'system' }]);
  });

  test('adds a job that is tried again, and knows its last attempt', async () => {
    await server.services.transaction((tx) =>
      tx.jobs.add('probe', { fails: true }, { maxAttempts: 2 })
    );
    await waitUntil(() => expect(runs).toMatchObject([{ isLast: false }, { isLast: true }]));
  });
});
