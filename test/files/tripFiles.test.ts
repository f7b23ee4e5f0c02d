import { ApiError } from '@/shared/api';
import { clearFiles } from '@/shared/files/clearFiles';
import { getFileStatus } from '@/shared/files/rules';
import { TripFiles } from '@/shared/files/TripFiles';
import { SessionManager } from '@/shared/session';
import { writeRecord } from '../../backend/src/modules/records';
import { edit, newTrip } from '../support/changes';
import { describeInMemory } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { attachFile, contentPath, pdfBytes, PNG_BYTES } from '../support/files';
import { createBrowserTabs, createMemoryDevice } from '../support/memoryDevice';

describeInMemory("a trip's files on a device", (server) => {
  const cleanups = [];
  let user, trip, device;

  beforeEach(async () => {
    user = await server.signIn();
    trip = newTrip({ startDate: '2099-04-05', endDate: '2099-04-08' });
    await user.save(trip);
    device = createMemoryDevice(server.url);
  });
  afterEach(() => cleanups.splice(0).forEach((stop) => stop()));

  /** Starts `TripFiles` and stops it on the next session change, as the app does. */
  async function startApp(account = user, services = device) {
    const session = new SessionManager(services, [clearFiles]);
    const stop = session.start();
    await session.signIn(account.session);
    const { workspace } = session.store.getState();
    const files = new TripFiles(workspace, services);
    session.store.subscribe(files.start());
    cleanups.push(stop);
    await workspace.syncNow();
    const getAttachments = () => workspace.plans().inTrip('attachment', trip.id);
    const ticket = {
      tripId: trip.id,
      dayDate: '2099-04-05',
      kind: 'document',
      fileName: 'ticket.pdf',
      mime: 'application/pdf',
    };
    return {
      session,
      workspace,
      files,
      stop,
      getAttachments,
      addFile: (bytes = pdfBytes()) =>
        files.add(device.files.createTemporaryFile(bytes), { ...ticket, sizeBytes: bytes.length }),
      getUploads: () => [...files.local.state.uploads.values()],
      getStatuses: () =>
        getAttachments().map((attachment) => getFileStatus(attachment, files.local.state, true)),
    };
  }

  const expectLocalFileCount = (count) =>
    waitUntil(async () =>
      expect((await device.files.getAccountDirectory(user.id).list()).size).toBe(count)
    );
  const expectStatus = (app, status) =>
    waitUntil(() => expect(app.getStatuses()).toEqual([status]));
  const expectOnServer = () =>
    waitUntil(async () => {
      const [attachment] = await user.all('attachment');
      expect((await user.request('GET', contentPath(attachment))).bytes).toEqual(pdfBytes());
    });

  /** Makes each upload report 500 of its 1000 bytes, then hang until `signal` aborts. */
  const stallUploads = () =>
    jest
      .spyOn(device.files.transfers, 'upload')
      .mockImplementation((_uri, _target, { signal, onProgress }) => {
        onProgress(500);
        return new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new ApiError(null)))
        );
      });

  test('an upload shows its progress, and starts again after a restart', async () => {
    const uploadSpy = stallUploads();
    const app = await startApp();
    await app.addFile();
    await expectStatus(app, { type: 'uploading', share: 0.5 });
    app.stop();
    uploadSpy.mockRestore();

    const restarted = await startApp();
    await expectOnServer();
    await waitUntil(() => expect(restarted.getUploads()).toEqual([]));
    await expectStatus(restarted, { type: 'ready' });
  });

  /** Stores one downloaded and one unsent file, then revokes the session. */
  async function expireSessionWithFiles() {
    await attachFile(user, trip);
    const uploadSpy = stallUploads();
    const app = await startApp();
    await app.addFile();
    await expectLocalFileCount(2);
    await user.request('DELETE', '/auth/sessions/current');
    await expect(app.workspace.syncNow()).rejects.toThrow();
    await waitUntil(() => expect(app.session.store.getState().status).toBe('signedOut'));
    uploadSpy.mockRestore();
  }

  test('an expired session keeps only the unsent file', async () => {
    await expireSessionWithFiles();
    await expectLocalFileCount(1);
  });

  test("another account does not see an expired session's unsent file", async () => {
    await expireSessionWithFiles();
    const app = await startApp(await server.signIn());
    expect(app.getUploads()).toEqual([]);
    expect(app.files.local.state.localUris.size).toBe(0);
  });

  test("an expired session's unsent file uploads at the account's next sign-in", async () => {
    await expireSessionWithFiles();
    server.advanceClock(60_000);
    user = await server.signIn(user.email);
    await startApp();
    await waitUntil(async () =>
      expect((await user.all('attachment')).filter(({ remotePath }) => remotePath)).toHaveLength(2)
    );
  });

  test('signing out removes downloaded and unsent files', async () => {
    await attachFile(user, trip);
    stallUploads();
    const app = await startApp();
    await app.addFile();
    await expectLocalFileCount(2);
    await app.session.signOut();
    await expectLocalFileCount(0);
  });

  test('an unsent file survives a remote deletion of its trip until it is discarded', async () => {
    stallUploads();
    const app = await startApp();
    await app.addFile();
    await app.workspace.syncNow();
    await user.save(edit(trip, { deleted: true }));
    await app.workspace.syncNow();
    app.stop();

    const { files, getUploads } = await startApp();
    expect(getUploads()).toMatchObject([{ tripName: 'Kyoto' }]);
    await files.shareFile(getUploads()[0].record);
    expect(device.files.sharedFiles).toMatchObject([{ name: 'ticket.pdf', content: pdfBytes() }]);
    await files.discard(getUploads());
    await expectLocalFileCount(0);
  });

  test('an unsent file is removed when its trip is deleted locally', async () => {
    stallUploads();
    const app = await startApp();
    await app.addFile();
    app.workspace.write.remove('trip', trip);
    await expectLocalFileCount(0);
    expect(app.getUploads()).toEqual([]);
  });

  test('a rejected upload reports its reason and does not block the queue', async () => {
    const app = await startApp();
    await app.addFile(Buffer.from('Not a PDF'));
    await app.addFile();
    const refused = { type: 'uploadFailed', reason: 'Only photos and PDFs can be attached.' };
    await waitUntil(() =>
      expect(app.getStatuses()).toEqual(expect.arrayContaining([refused, { type: 'ready' }]))
    );
  });

  test('a file that cannot be stored is not listed', async () => {
    const app = await startApp();
    device.storage.beforeWrite = () => {
      throw new Error('Full');
    };
    await expect(app.addFile()).rejects.toThrow();
    expect(app.getAttachments()).toEqual([]);
  });

  test('a file stored just before the app was killed is listed at the next start', async () => {
    const app = await startApp();
    jest.spyOn(app.workspace.write, 'create').mockReturnValue('');
    await app.addFile();
    app.stop();
    await startApp();
    await expectOnServer();
  });

  test('a second tab resumes the upload of a closed tab', async () => {
    const newTab = createBrowserTabs();
    const stalledFiles = {
      ...device.files,
      transfers: { upload: () => new Promise(() => undefined) },
    };
    const firstTab = await startApp(user, { ...device, tabs: newTab(), files: stalledFiles });
    await startApp(user, { ...device, tabs: newTab() });
    await firstTab.addFile();
    await firstTab.workspace.syncNow();
    firstTab.stop();
    await expectOnServer();
  });

  test('a file that a restored server lacks is sent again', async () => {
    const attachment = await attachFile(user, trip);
    const app = await startApp();
    await expectLocalFileCount(1);
    await server.services.transaction((tx) =>
      writeRecord(tx, 'attachment', attachment, { remotePath: null }, server.now())
    );
    await app.workspace.syncNow();
    await expectOnServer();
  });

  test('only documents of current and upcoming trips download automatically', async () => {
    const pastTrip = newTrip({ startDate: '2001-04-05', endDate: '2001-04-08' });
    await user.save(pastTrip);
    await attachFile(user, pastTrip);
    await attachFile(user, trip, { kind: 'photo' }, PNG_BYTES);
    const ticket = await attachFile(user, trip);
    const download = jest.spyOn(device.files.transfers, 'download');
    await startApp();
    await expectLocalFileCount(1);
    expect(download.mock.calls.map(([{ url }]) => url)).toEqual([server.url + contentPath(ticket)]);
  });

  test('a photo downloads on request', async () => {
    const photo = await attachFile(user, trip, { kind: 'photo' }, PNG_BYTES);
    const app = await startApp();
    app.files.requestDownload(app.workspace.plans().find('attachment', photo));
    await expectLocalFileCount(1);
  });

  test('a captive portal response is not stored as the file', async () => {
    await attachFile(user, trip);
    const downloadSpy = jest
      .spyOn(device.files.transfers, 'download')
      .mockImplementation(async () => device.files.createTemporaryFile('<html>Sign in</html>'));
    const app = await startApp();
    await expectStatus(app, { type: 'downloadFailed', reason: 'Needs a connection.' });
    downloadSpy.mockRestore();
    app.files.retry(app.getAttachments()[0]);
    await expectStatus(app, { type: 'ready' });
  });
});
