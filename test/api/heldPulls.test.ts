import { writeRecord } from '../../backend/src/modules/records';
import { createIn, edit, newTask, newTrip } from '../support/changes';
import { runSql } from '../support/database';
import { describeInMemory, describeOnEachStore, describeOnPostgres } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { startTestServer, type TestServer } from '../support/testServer';

// Longer than a test may take, so that only a wake-up can end a pull in time.
const settings = { holdMs: 600_000 };

/** Starts waiting pulls, and resolves once the server has found nothing for each. */
async function hold(server: TestServer, ...devices) {
  for (const device of devices) await device.pullAll();
  const reads = jest.spyOn(server.services.stores.scopes, 'visibleTo');
  const answers = devices.map((device) => device.pull({ wait: true }));
  await waitUntil(() => expect(reads.mock.calls.length).toBeGreaterThanOrEqual(devices.length));
  await Promise.all(reads.mock.results.map((result) => result.value));
  reads.mockRestore();
  return answers;
}

async function premiumUser(server: TestServer) {
  const user = await server.signIn();
  await server.makePremium(user);
  return user;
}

describeOnEachStore(
  'a waiting pull',
  (server) => {
    let owner, friend, trip;
    beforeEach(async () => {
      [owner, friend, trip] = [await premiumUser(server), await server.signIn(), newTrip()];
      await owner.save(trip);
      await server.addMember(trip, friend);
    });

    test('is answered at once for a free user', async () => {
      const user = await server.signIn();
      await user.pullAll();
      expect(await user.pull({ wait: true })).toMatchObject({ records: [], more: false });
    });

    test('brings an edit to more devices than the database has connections', async () => {
      const answers = await hold(server, ...Array.from({ length: 30 }, () => friend.newDevice()));
      const item = createIn(trip, 'packingItem', { name: 'Socks' });

      await owner.save(item);

      for (const answer of answers) expect((await answer).records).toMatchObject([item]);
    });

    test('brings a trip that is made or joined meanwhile', async () => {
      const [own, joined] = [newTrip(), newTrip()];
      await friend.save(joined);

      const [made] = await hold(server, owner);
      await owner.save(own);
      expect((await made).records[0].id).toBe(own.id);

      const [invited] = await hold(server, owner);
      await server.addMember(joined, owner);
      expect((await invited).records[0].id).toBe(joined.id);
    });

    test('tells a member who is removed meanwhile that, and nothing else', async () => {
      const [answer] = await hold(server, friend);

      await server.services.transaction((tx) =>
        writeRecord(tx, 'trip', trip, { memberIds: [owner.id], name: 'Secret' }, server.now())
      );

      expect(await answer).toMatchObject({ records: [], removedTripIds: [trip.id] });
    });

    test('gives nothing to a device that signed out meanwhile', async () => {
      const [answer] = await hold(server, friend);
      const refusal = expect(answer).rejects.toThrow('HTTP 401');

      await friend.request('DELETE', '/auth/sessions/current');
      await owner.save(edit(trip, { name: 'Secret' }));

      await refusal;
    });

    test('is answered when the server closes', async () => {
      const closing = await startTestServer({ databaseUrl: server.databaseUrl, settings });
      const [answer] = await hold(closing, await premiumUser(closing));

      await closing.close();

      expect(await answer).toMatchObject({ records: [], more: false });
    });
  },
  { settings }
);

describeOnPostgres(
  'two servers',
  (server) => {
    let second: TestServer;
    beforeAll(async () => {
      second = await startTestServer({ databaseUrl: server.databaseUrl, settings });
    });
    afterAll(() => second.close());

    test("wake each other's devices", async () => {
      const [user, task] = [await premiumUser(server), newTask()];
      const [answer] = await hold(second, user.newDevice(second));

      await user.save(task);

      expect((await answer).records).toMatchObject([task]);
    });

    test('do so again after all their database connections were cut', async () => {
      const [user, task] = [await premiumUser(server), newTask()];
      const [answer] = await hold(second, user.newDevice(second));

      await runSql(
        server.databaseUrl,
        `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid() and usename = current_user`
      );
      await waitUntil(() => user.save(task));

      expect((await answer).records).toMatchObject([task]);
    });
  },
  { settings }
);

describeInMemory(
  'a waiting pull with no news',
  (server) => {
    test('is answered when its time is up', async () => {
      const [answer] = await hold(server, await premiumUser(server));
      expect(await answer).toMatchObject({ records: [], more: false });
    });
  },
  { settings: { holdMs: 50 } }
);
