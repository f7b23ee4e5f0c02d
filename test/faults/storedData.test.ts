import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { writeFormatVersion } from '@/shared/session/accountStorage';
import { LOOPBACK, portOf } from '../../dev/ports';
import { TestUser } from '../support/apiClient';
import { createTestDatabase } from '../support/database';
import { describeWithDatabase } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { pdfBytes } from '../support/files';
import { createMemoryDevice, createMemoryStorage } from '../support/memoryDevice';
import { startTestServer } from '../support/testServer';
import { restoreDatabase, restoreFiles } from './support/backup';
import { HeadlessApp } from './support/HeadlessApp';
import { waitForContent } from './support/waitForContent';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/storedData');

// Each fixture was written by createFixture.ts in an earlier version. Never edit or replace one.
const fixtures = readdirSync(FIXTURES_DIRECTORY).map((name) => {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  const readJson = (file: string) => JSON.parse(readFileSync(path.join(directory, file), 'utf8'));
  return { name, directory, stored: readJson('device.json'), ...readJson('expected.json') };
});

test("a fixture has the device's current format", async () => {
  const storage = createMemoryStorage();
  await writeFormatVersion(storage);

  expect(fixtures.map(({ stored }) => stored.values.format)).toContain(
    storage.values.get('format')
  );
});

describe.each(fixtures)(
  'the fixture $name',
  ({ directory, stored, createdAt, session, records }) => {
    const tripId = records.find(({ kind }) => kind === 'trip').id;
    const findByName = (attachments, name) => attachments.find(({ fileName }) => fileName === name);

    async function openDevice(apiUrl: string) {
      const device = createMemoryDevice(apiUrl);
      await device.storage.setMany(Object.entries(stored.values));
      await device.token.write(session.token);
      for (const [localPath, content] of Object.entries(stored.files)) {
        const uri = device.files.createTemporaryFile(Buffer.from(content, 'base64'));
        await device.files.getAccountDirectory(session.user.id).copyIn(localPath, uri);
      }
      const app = new HeadlessApp(device);
      await waitUntil(() => expect(app.plans.hasHistory).toBe(true));
      return app;
    }

    describe('on an offline device', () => {
      const unreachableServer = createServer((socket) => socket.destroy());
      let app;
      beforeAll(async () => {
        await once(unreachableServer.listen(0, LOOPBACK), 'listening');
        app = await openDevice(`http://${LOOPBACK}:${portOf(unreachableServer)}`);
      });
      afterAll(() => {
        HeadlessApp.stopAll();
        unreachableServer.close();
      });

      test('shows every record whole', () => {
        const shown = records.map((record) => app.plans.findEvenIfDeleted(record.kind, record));
        expect(shown).toMatchObject(records.map(({ fields }) => fields));
      });

      test('shows the unsent edit', () => {
        expect(app.plans.openTasks()).toMatchObject([{ title: 'Unsent' }]);
      });

      test('lists the refused edit', () => {
        expect(app.listNotSynced()).toMatchObject([{ changes: [{ title: 'Refused' }] }]);
      });

      test.each(['synced.pdf', 'unsent.pdf'])('opens %s', async (name) => {
        await app.tripFiles.openFile(findByName(app.plans.inTrip('attachment', tripId), name));

        expect(app.device.files.sharedFiles.at(-1)).toMatchObject({ name, content: pdfBytes() });
      });
    });

    describeWithDatabase('on the server', () => {
      let database, server, user;
      beforeAll(async () => {
        database = await createTestDatabase();
        await restoreDatabase(directory, database.url);
        // The clock stays at `createdAt`, so that the stored session has not expired.
        const clock = () => new Date(createdAt);
        // The queue uses the real time, so a job that `clock` delays by an hour would run at once.
        const runJobs = async () => ({ stop: async () => undefined });
        const services = { clock, runJobs };
        server = await startTestServer({ databaseUrl: database.url, services });
        await restoreFiles(directory, server.filesDir);
        user = new TestUser(server, session);
      });
      afterAll(async () => {
        HeadlessApp.stopAll();
        await server?.close();
        await database?.drop();
      });

      test('serves every record whole', async () => {
        const served = await Promise.all(records.map((record) => user.read(record)));
        expect(served).toMatchObject(records.map(({ fields }) => fields));
      });

      test('serves the file', async () => {
        const attachment = findByName(await user.all('attachment'), 'synced.pdf');
        expect(await waitForContent(user, attachment)).toEqual(pdfBytes());
      });

      test('serves the pending invite', async () => {
        const { body } = await user.request('GET', `/trips/${tripId}/invites`);
        expect(body).toMatchObject([{ email: 'invited@example.com' }]);
      });

      test("receives the device's unsent edit and file", async () => {
        await (await openDevice(server.url)).syncUntilIdle();

        const attachment = findByName(await user.all('attachment'), 'unsent.pdf');
        expect(await user.all('task')).toContainEqual(expect.objectContaining({ title: 'Unsent' }));
        expect(await waitForContent(user, attachment)).toEqual(pdfBytes());
      });
    });
  }
);
