import { localDate } from '@dayfarer/core/dates';
import { nameForType } from '@dayfarer/core/files';
import { orderAfter } from '@dayfarer/core/order';
import type { Attachment } from '@dayfarer/core/records';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppServices, FileSharing, Unsubscribe } from '@/shared/services';
import { isFullyLoaded, type Workspace } from '@/shared/sync';
import { runWithSystemSheet } from '@/shared/ui/systemSheet';
import { Downloader } from './Downloader';
import { LocalFiles } from './LocalFiles';
import { isUploadObsolete, listOfflineDocuments } from './rules';
import { Uploader } from './Uploader';
import {
  getLocalPath,
  parseUploadRecord,
  UploadStore,
  type FileMetadata,
  type Upload,
} from './UploadStore';

export type NewFile = Omit<Upload['record'], 'id' | 'order'>;

/** Synchronizes the files on this device with one account's attachment records. */
export class TripFiles {
  readonly local: LocalFiles;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private sessionController = new AbortController();
  private hasLoaded = false;
  private reconciledLists: readonly unknown[] | null = null;
  private readonly requested = new Set<Attachment>();
  private offlineDocuments: Attachment[] = [];

  constructor(
    private readonly workspace: Workspace,
    private readonly services: AppServices
  ) {
    const { files, tabs } = services;
    const directory = files.getAccountDirectory(workspace.plans().account.id);
    const listRequested = (): Attachment[] => [...this.requested, ...this.offlineDocuments];
    this.local = new LocalFiles(directory, new UploadStore(workspace.unsent), tabs);
    this.uploader = new Uploader(workspace, this.local, files.transfers);
    this.downloader = new Downloader(workspace, this.local, files, listRequested);
  }

  start(): Unsubscribe {
    const sessionController = new AbortController();
    this.sessionController = sessionController;
    const subscriptions = [
      this.workspace.local.subscribe(
        (now, before) => now.plans !== before.plans && this.reconcile()
      ),
      this.workspace.connection.subscribe(
        (now, before) => now.link !== before.link && this.resume()
      ),
      this.services.deviceStatus.onForegroundChange(
        (isForeground) => isForeground && this.resume()
      ),
      this.services.tabs.onStorageChange(() => ignoreRejection(this.load())),
    ];
    ignoreRejection(this.load());
    return () => {
      sessionController.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  /** Copies `uri` to persistent storage, then creates its record. Rejects if storage is full. */
  async add(uri: string, file: NewFile): Promise<void> {
    const order = orderAfter(this.workspace.plans().inTrip('attachment', file.tripId));
    const upload = this.newUpload({ ...file, id: this.services.newId(), order });
    await this.local.storeFile(upload.localPath, uri, this.sessionController.signal, upload);
    this.workspace.write.create('attachment', upload.record);
  }

  /** Queues a download. The returned function dequeues it, unless it has started. */
  requestDownload(attachment: Attachment): Unsubscribe {
    const request = { ...attachment };
    this.requested.add(request);
    this.transfer();
    return () => this.requested.delete(request);
  }

  /** Tries a failed upload or download again. */
  retry(file: FileMetadata): void {
    const path = getLocalPath(file);
    const upload = this.local.state.uploads.get(path);
    if (upload) this.queue({ ...upload, uploadState: 'pending' });
    this.local.setEntry('failedDownloads', path, undefined);
    this.transfer();
  }

  /** Permanently discards `uploads`, and the files that no attachment refers to. */
  async discard(uploads: readonly Upload[]): Promise<void> {
    await this.local.removeUploads(uploads);
    await this.removeUnneeded();
  }

  /** Discards the refused changes of `tripId`, and its uploads that have no attachment record. */
  discardRefusedChanges(tripId: string | undefined): void {
    this.workspace.discard(tripId);
    const plans = this.workspace.plans();
    const orphanedUploads = [...this.local.state.uploads.values()].filter(
      ({ record }) => record.tripId === tripId && !plans.everExisted('attachment', record)
    );
    if (orphanedUploads.length > 0) ignoreRejection(this.discard(orphanedUploads));
  }

  shareFile(file: FileMetadata): Promise<void> {
    return this.exportFile(file, 'share');
  }

  openFile(file: FileMetadata): Promise<void> {
    return this.exportFile(file, 'open');
  }

  private async exportFile(file: FileMetadata, method: keyof FileSharing): Promise<void> {
    const { fileName, mime } = file;
    const uri = this.local.state.localUris.get(getLocalPath(file));
    if (!uri) throw new Error('The file is not on this device.');
    const name = nameForType(fileName, mime);
    await runWithSystemSheet(() =>
      this.services.files.sharing[method]({ name, mime, content: { uri } })
    );
  }

  private async load(): Promise<void> {
    await this.local.load();
    this.hasLoaded = true;
    this.reconcile();
  }

  private resume(): void {
    this.local.store.setState({ failedDownloads: new Map() });
    ignoreRejection(this.load());
  }

  /** Runs on every edit, so it only looks further when an attachment or a trip has changed. */
  private reconcile(): void {
    if (!this.hasLoaded) return;
    const plans = this.workspace.plans();
    const uploads = [...this.local.state.uploads.values()];
    const obsolete = uploads.filter((upload) => isUploadObsolete(upload, plans));
    if (obsolete.length > 0) ignoreRejection(this.discard(obsolete));

    const trips = plans.trips();
    const lists = [trips, ...trips.map(({ id }) => plans.inTrip('attachment', id))];
    if (isFullyLoaded(plans) && !shallow(lists, this.reconciledLists)) {
      const isFirstRun = this.reconciledLists === null;
      this.reconciledLists = lists;
      this.offlineDocuments = listOfflineDocuments(plans, localDate(new Date()));
      if (isFirstRun) this.recreateMissingRecords(uploads);
      this.queueMissingUploads();
      ignoreRejection(this.removeUnneeded());
    }
    this.transfer();
  }

  private transfer(): void {
    if (!this.hasLoaded) return;
    void this.uploader.sendPending(this.sessionController.signal);
    this.downloader.fetchMissing(this.sessionController.signal);
  }

  /** The app may have been killed after it had stored a file, and before its record. */
  private recreateMissingRecords(uploads: readonly Upload[]): void {
    for (const { record } of uploads) {
      const trip = this.workspace.plans().find('trip', { id: record.tripId });
      if (trip) this.workspace.write.generate('attachment', record);
    }
  }

  /** A server that was restored from a backup can lack a file that this device still has. */
  private queueMissingUploads(): void {
    const { localUris, uploads } = this.local.state;
    for (const attachment of [...this.attachments(), ...this.listRefusedAttachments()]) {
      const path = getLocalPath(attachment);
      const isLost = !attachment.remotePath && localUris.has(path) && !uploads.has(path);
      if (isLost) this.queue(this.newUpload(attachment));
    }
  }

  private async removeUnneeded(): Promise<void> {
    const { localUris, uploads } = this.local.state;
    const needed = new Set([...uploads.keys(), ...this.attachments().map(getLocalPath)]);
    const unneeded = [...localUris.keys()].filter((path) => !needed.has(path));
    if (unneeded.length > 0 && isFullyLoaded(this.workspace.plans()))
      await this.local.remove(unneeded);
  }

  private queue(upload: Upload): void {
    ignoreRejection(this.local.saveUpload(upload).finally(() => this.transfer()));
  }

  private newUpload(record: Upload['record']): Upload {
    const tripName = this.workspace.plans().find('trip', { id: record.tripId })?.name ?? 'A trip';
    return { record, tripName, localPath: getLocalPath(record), uploadState: 'pending' };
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

/** For idempotent maintenance, which runs again on the next change or return to the foreground. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}
