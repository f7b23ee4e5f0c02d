import { createStore } from 'zustand/vanilla';
import type { FileDirectory, TabCoordinator } from '@/shared/services';
import type { Upload, UploadStore } from './UploadStore';

/** Everything is keyed by `localPath`. */
export interface FilesState {
  /** The URI of each file that is on the device. */
  localUris: ReadonlyMap<string, string>;
  uploads: ReadonlyMap<string, Upload>;
  /** The fraction sent of each running upload, from 0 to 1. */
  uploadProgress: ReadonlyMap<string, number>;
  /** The user-facing reason for each failed download. */
  failedDownloads: ReadonlyMap<string, string>;
}

type ValueIn<Part extends keyof FilesState> = ReturnType<FilesState[Part]['get']>;

/**
 * An account's files on this device, and the `Upload` entries of those that are unsent.
 *
 * Invariant: both change only under the cross-tab lock, and a file with an entry is never removed.
 */
export class LocalFiles {
  readonly store = createStore<FilesState>(() => ({
    localUris: new Map(),
    uploads: new Map(),
    uploadProgress: new Map(),
    failedDownloads: new Map(),
  }));

  constructor(
    private readonly directory: FileDirectory,
    private readonly uploadStore: UploadStore,
    private readonly tabs: TabCoordinator
  ) {}

  get state(): FilesState {
    return this.store.getState();
  }

  /** Undefined removes the entry. */
  setEntry<Part extends keyof FilesState>(
    part: Part,
    localPath: string,
    value: ValueIn<Part>
  ): void {
    const entries = new Map<string, unknown>(this.state[part]);
    if (value === undefined) entries.delete(localPath);
    else entries.set(localPath, value);
    this.store.setState({ [part]: entries });
  }

  /** Reads what any tab has stored. */
  load(): Promise<void> {
    return this.tabs.runExclusive(async () => {
      const [localUris, uploads] = await Promise.all([
        this.directory.list(),
        this.uploadStore.readAll(),
      ]);
      this.store.setState({ localUris, uploads });
    });
  }

  remove(localPaths: readonly string[]): Promise<void> {
    return this.mutate(async () => {
      const uploads = await this.uploadStore.readAll();
      const sent = localPaths.filter((path) => !uploads.has(path));
      const localUris = new Map(this.state.localUris);
      for (const path of sent) localUris.delete(path);
      this.store.setState({ localUris, uploads });
      await this.directory.remove(sent);
    });
  }

  /** Rejects once `sessionSignal` has aborted, as the account's files may have been cleared. */
  storeFile(
    localPath: string,
    uri: string,
    sessionSignal: AbortSignal,
    upload?: Upload
  ): Promise<void> {
    return this.mutate(async () => {
      if (sessionSignal.aborted) throw new Error('The session has ended.');
      this.setEntry('localUris', localPath, await this.directory.copyIn(localPath, uri));
      if (!upload) return;
      await this.uploadStore.write(upload);
      this.setEntry('uploads', localPath, upload);
    });
  }

  saveUpload(upload: Upload): Promise<void> {
    return this.mutate(async () => {
      // State is updated first: with full storage, the same file would otherwise upload in a loop.
      this.setEntry('uploads', upload.localPath, upload);
      await this.uploadStore.write(upload);
    });
  }

  removeUploads(uploads: readonly Upload[]): Promise<void> {
    return this.mutate(async () => {
      const paths = uploads.map(({ localPath }) => localPath);
      await this.uploadStore.remove(paths);
      for (const path of paths) this.setEntry('uploads', path, undefined);
    });
  }

  private async mutate(work: () => Promise<void>): Promise<void> {
    await this.tabs.runExclusive(work);
    this.tabs.broadcastStorageChange();
  }
}
