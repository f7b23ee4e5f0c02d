import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { exitWithError } from '../../backend/src/common/process';
import { writeReceipt } from '../../dev/billing/receipts';
import { edit, newTask } from '../support/changes';
import { createTestDatabase } from '../support/database';
import { waitUntil } from '../support/waitUntil';
import { createEveryKind } from '../support/everyKind';
import { pdfBytes } from '../support/files';
import { startTestServer } from '../support/testServer';
import { createBackup } from './support/backup';
import { HeadlessApp } from './support/HeadlessApp';

const USAGE = 'Usage: DATABASE_URL=… npm run fixture -- NAME';

/** An account with every record kind, a purchase, a member, an invite, a file and a refused edit. */
async function createSyncedData(server) {
  const user = await server.signIn('owner@example.com');
  const receipt = writeReceipt({ id: user.id, planId: 'yearly', endsAtMs: 7e12, revision: 1 });
  await user.request('POST', '/purchases', { planId: 'yearly', receipt });
  const changes = createEveryKind(user.id);
  const findChange = (kind) => changes.find((change) => change.kind === kind);
  const losingText = { text: 'Written offline', textId: randomUUID() };
  await user.save(...changes, newTask({ deleted: true }));
  await user.save(edit(findChange('journalEntry'), losingText, new Date('2026-01-01')));
  const trip = findChange('trip');
  await server.addMember(trip, await server.signIn('member@example.com'));
  await user.request('POST', `/trips/${trip.id}/invites`, { email: 'invited@example.com' });

  const app = await HeadlessApp.start(server, user);
  await app.attachPdf(trip.id, pdfBytes(), 'synced.pdf');
  app.write.create('subtask', { taskId: randomUUID(), title: 'Refused' });
  await waitUntil(async () => {
    await app.syncUntilIdle();
    if (app.tripFiles.local.state.uploads.size > 0) throw new Error('The upload is pending.');
  });
  return { user, app, tripId: trip.id };
}

async function createFixture(name: string | undefined) {
  if (!name) throw new Error(USAGE);
  const directory = path.join(__dirname, '../fixtures/storedData', name);
  const writeJson = (fileName: string, value: unknown) =>
    writeFile(path.join(directory, fileName), `${JSON.stringify(value, null, 2)}\n`);
  // Fails if the fixture exists: one that a release wrote must never be replaced.
  await mkdir(directory);

  const database = await createTestDatabase();
  const server = await startTestServer({ databaseUrl: database.url });
  const { user, app, tripId } = await createSyncedData(server);
  const { records } = await user.newDevice().pullAll();
  await createBackup(directory, database.url, server.filesDir);
  await server.close();
  await database.drop();

  app.write.create('task', { title: 'Unsent' });
  await app.attachPdf(tripId, pdfBytes(), 'unsent.pdf');
  await app.workspace.close();
  HeadlessApp.stopAll();

  const { storage, files } = app.device;
  const copies = [...(await files.getAccountDirectory(user.id).list())];
  await writeJson('device.json', {
    values: Object.fromEntries(storage.values),
    files: Object.fromEntries(
      copies.map(([localPath, uri]) => [localPath, files.contents.get(uri).toString('base64')])
    ),
  });
  await writeJson('expected.json', { createdAt: new Date(), session: user.session, records });
}

createFixture(process.argv[2]).catch(exitWithError);
