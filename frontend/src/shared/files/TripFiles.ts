import { localDate } from '@dayfarer/core/dates';
import { nameForType } from '@dayfarer/core/files';
import { orderAfter } from '@dayfarer/core/order';
import type { Attachment } from '@dayfarer/core/records';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppServices, Handover, Unsubscribe } from '@/shared/services';
import type { Workspace } from '@/shared/sync';
import { runWithSystemSheet } from '@/shared/ui/systemSheet';
import { Downloader } from './Downloader';
import { LocalFiles } from './LocalFiles';
import { isComplete, isSettled, keptOffline } from './rules';
import { Uploader } from './Uploader';
import {
  localPathOf,
  parseUploadRecord,
  UploadNotes,
  type FileFacts,
  type Upload,
} from './uploadNotes';

export type NewFile = Omit<Upload['record'], 'id' | 'order'>;

/** Keeps the files on this device in step with one account's attachments. */
export class TripFiles {
  readonly local: LocalFiles;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private session = new AbortController();
  private hasLoaded = false;
  private reviewed: readonly unknown[] | null = null;
  private readonly onScreen = new Set<Attachment>();
  private offlineDocuments: Attachment[] = [];

  constructor(
    private readonly workspace: Workspace,
    private readonly services: AppServices
  ) {
    const { files, tabs } = services;
    const folder = files.folderOf(workspace.plans().account.id);
    const wanted = (): Attachment[] => [...this.onScreen, ...this.offlineDocuments];
    this.local = new LocalFiles(folder, new UploadNotes(workspace.unsent), tabs);
    this.uploader = new Uploader(workspace, this.local, files.transfers);
    this.downloader = new Downloader(workspace, this.local, files, wanted);
  }

  start(): Unsubscribe {
    const session = new AbortController();
    this.session = session;
    const subscriptions = [
      this.workspace.local.subscribe((now, before) => now.plans !== before.plans && this.follow()),
      this.workspace.connection.subscribe(
        (now, before) => now.link !== before.link && this.resume()
      ),
      this.services.presence.onForegroundChange((isForeground) => isForeground && this.resume()),
      this.services.tabs.onAnnouncement(() => inBackground(this.load())),
    ];
    inBackground(this.load());
    return () => {
      session.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  /** Lists a file once it is in lasting storage. Fails if that has no room. */
  async add(uri: string, file: NewFile): Promise<void> {
    const order = orderAfter(this.workspace.plans().inTrip('attachment', file.tripId));
    const upload = this.newUpload({ ...file, id: this.services.newId(), order });
    await this.local.keep(upload.localPath, uri, this.session.signal, upload);
    this.workspace.write.create('attachment', upload.record);
  }

  /** Has a file downloaded, unless the wish is withdrawn before its turn. */
  want(attachment: Attachment): Unsubscribe {
    const wish = { ...attachment };
    this.onScreen.add(wish);
    this.transfer();
    return () => this.onScreen.delete(wish);
  }

  /** Tries a failed upload or download again. */
  retry(file: FileFacts): void {
    const path = localPathOf(file);
    const upload = this.local.state.uploads.get(path);
    if (upload) this.queue({ ...upload, uploadState: 'pending' });
    this.local.show('failedDownloads', path, undefined);
    this.transfer();
  }

  /** Gives up unsent files for good. */
  async discard(uploads: readonly Upload[]): Promise<void> {
    await this.local.forget(uploads);
    await this.removeUnneeded();
  }

  /** Discards the refused changes of `tripId`, and its uploads that have no attachment record. */
  discardRefusedChanges(tripId: string | undefined): void {
    this.workspace.discard(tripId);
    const plans = this.workspace.plans();
    const orphanedUploads = [...this.local.state.uploads.values()].filter(
      ({ record }) => record.tripId === tripId && !plans.everExisted('attachment', record)
    );
    if (orphanedUploads.length > 0) inBackground(this.discard(orphanedUploads));
  }

  async handOver(file: FileFacts, how: keyof Pick<Handover, 'give' | 'open'>): Promise<void> {
    const { fileName, mime } = file;
    const uri = this.local.state.copies.get(localPathOf(file));
    if (!uri) throw new Error('The file is not on this device.');
    const name = nameForType(fileName, mime);
    await runWithSystemSheet(() =>
      this.services.files.handover[how]({ name, mime, content: { uri } })
    );
  }

  private async load(): Promise<void> {
    await this.local.load();
    this.hasLoaded = true;
    this.follow();
  }

  private resume(): void {
    this.local.store.setState({ failedDownloads: new Map() });
    inBackground(this.load());
  }

  /** Runs on every edit, so it only looks further when an attachment or a trip has changed. */
  private follow(): void {
    if (!this.hasLoaded) return;
    const plans = this.workspace.plans();
    const uploads = [...this.local.state.uploads.values()];
    const settled = uploads.filter((upload) => isSettled(upload, plans));
    if (settled.length > 0) inBackground(this.discard(settled));

    const trips = plans.trips();
    const lists = [trips, ...trips.map(({ id }) => plans.inTrip('attachment', id))];
    if (isComplete(plans) && !shallow(lists, this.reviewed)) {
      const isFirstReview = this.reviewed === null;
      this.reviewed = lists;
      this.offlineDocuments = keptOffline(plans, localDate(new Date()));
      if (isFirstReview) this.relist(uploads);
      this.resendLost();
      inBackground(this.removeUnneeded());
    }
    this.transfer();
  }

  private transfer(): void {
    if (!this.hasLoaded) return;
    void this.uploader.sendPending(this.session.signal);
    this.downloader.fetchMissing(this.session.signal);
  }

  /** The app may have been killed after it had stored a file, and before its record. */
  private relist(uploads: readonly Upload[]): void {
    for (const { record } of uploads) {
      const trip = this.workspace.plans().find('trip', { id: record.tripId });
      if (trip) this.workspace.write.generate('attachment', record);
    }
  }

  /** A server that was restored from a backup can lack a file that this device still has. */
  private resendLost(): void {
    const { copies, uploads } = this.local.state;
    for (const attachment of [...this.attachments(), ...this.listRefusedAttachments()]) {
      const path = localPathOf(attachment);
      const isLost = !attachment.remotePath && copies.has(path) && !uploads.has(path);
      if (isLost) this.queue(this.newUpload(attachment));
    }
  }

  private async removeUnneeded(): Promise<void> {
    const { copies, uploads } = this.local.state;
    const needed = new Set([...uploads.keys(), ...this.attachments().map(localPathOf)]);
    const unneeded = [...copies.keys()].filter((path) => !needed.has(path));
    if (unneeded.length > 0 && isComplete(this.workspace.plans()))
      await this.local.remove(unneeded);
  }

  private queue(upload: Upload): void {
    inBackground(this.local.note(upload).finally(() => this.transfer()));
  }

  private newUpload(record: Upload['record']): Upload {
    const tripName = this.workspace.plans().find('trip', { id: record.tripId })?.name ?? 'A trip';
    return { record, tripName, localPath: localPathOf(record), uploadState: 'pending' };
  }

  /** Includes those of a trip that a restore took away, whose files may exist nowhere else. */
  private listRefusedAttachments(): (Upload['record'] & { remotePath?: never })[] {
    return this.workspace.local
      .getState()
      .refused.filter(({ change }) => change.kind === 'attachment')
      .flatMap(({ change }) => parseUploadRecord({ ...change, ...change.fields }) ?? []);
  }

  private attachments(): Attachment[] {
    const plans = this.workspace.plans();
    return plans.trips().flatMap(({ id }) => plans.inTrip('attachment', id));
  }
}

/** Upkeep that fails loses nothing, and is done again on the next change or return to the app. */
function inBackground(upkeep: Promise<void>): void {
  upkeep.catch(() => undefined);
}
