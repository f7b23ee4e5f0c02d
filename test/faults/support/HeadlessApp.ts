import { clearFiles } from '@/shared/files/clearFiles';
import { TripFiles } from '@/shared/files/TripFiles';
import { SessionManager } from '@/shared/session/SessionManager';
import { groupRefused } from '@/shared/sync/notSynced';
import { waitUntil } from '../../support/waitUntil';
import { createMemoryDevice } from '../../support/memoryDevice';

/** The app without its screens: session, sync engine and file transfers, over real HTTP. */
export class HeadlessApp {
  private static readonly running = new Set<HeadlessApp>();
  readonly session;
  tripFiles;
  private readonly stopSession;
  private stopTransfers;

  constructor(readonly device) {
    this.session = new SessionManager(device, [clearFiles]);
    this.session.store.subscribe(({ workspace }) => {
      this.stopTransfers?.();
      this.tripFiles = workspace && new TripFiles(workspace, device);
      this.stopTransfers = this.tripFiles?.start();
    });
    this.stopSession = this.session.start();
    HeadlessApp.running.add(this);
  }

  /** A new device with the session of `user`, after its first sync. */
  static async start(server, user) {
    const app = new HeadlessApp(createMemoryDevice(server.url));
    await app.signIn(user);
    return app;
  }

  static stopAll() {
    for (const app of HeadlessApp.running) app.stopSession();
    HeadlessApp.running.clear();
  }

  get workspace() {
    return this.session.store.getState().workspace;
  }

  get write() {
    return this.workspace.write;
  }

  get plans() {
    return this.workspace.plans();
  }

  listNotSynced() {
    return groupRefused(this.workspace.local.getState().refused, this.plans);
  }

  listNotSyncedReasons() {
    return this.listNotSynced().flatMap(({ changes }) => changes.map(({ reason }) => reason));
  }

  async signIn(user) {
    await this.session.signIn(user.session);
    await this.syncUntilIdle();
  }

  syncUntilIdle() {
    return waitUntil(async () => {
      await this.workspace.syncNow();
      if (this.workspace.local.getState().pendingCount > 0) throw new Error('Edits are queued.');
    });
  }

  retryNotSynced() {
    for (const { tripId } of this.listNotSynced()) this.workspace.retry(tripId);
    return this.syncUntilIdle();
  }

  /** Returns the new attachment. Its upload runs in the background. */
  async attachPdf(tripId: string, bytes: Buffer, fileName = 'ticket.pdf') {
    await this.tripFiles.add(this.device.files.createTemporaryFile(bytes), {
      tripId,
      dayDate: '2027-04-05',
      kind: 'document',
      fileName,
      mime: 'application/pdf',
      sizeBytes: bytes.length,
    });
    return this.plans.inTrip('attachment', tripId).find((each) => each.fileName === fileName);
  }
}
