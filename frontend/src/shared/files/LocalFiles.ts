import { createStore } from 'zustand/vanilla';
import type { FileFolder, Tabs } from '@/shared/services';
import type { Upload, UploadNotes } from './uploadNotes';

/** Everything is keyed by `localPath`. */
export interface FilesState {
  /** The URI of each file that is on the device. */
  copies: ReadonlyMap<string, string>;
  uploads: ReadonlyMap<string, Upload>;
  /** The share sent, of the uploads under way. */
  sending: ReadonlyMap<string, number>;
  /** Why a download was given up. */
  failedDownloads: ReadonlyMap<string, string>;
}

type ValueIn<Part extends keyof FilesState> = ReturnType<FilesState[Part]['get']>;

/**
 * An account's files on this device, with the notes on those that are unsent.
 *
 * Invariant: both change only under the tabs' lock, and a file that has a note is never removed.
 */
export class LocalFiles {
  readonly store = createStore<FilesState>(() => ({
    copies: new Map(),
    uploads: new Map(),
    sending: new Map(),
    failedDownloads: new Map(),
  }));

  constructor(
    private readonly folder: FileFolder,
    private readonly notes: UploadNotes,
    private readonly tabs: Tabs
  ) {}

  get state(): FilesState {
    return this.store.getState();
  }

  /** Undefined removes the entry. */
  show<Part extends keyof FilesState>(part: Part, localPath: string, value: ValueIn<Part>): void {
    const entries = new Map<string, unknown>(this.state[part]);
    if (value === undefined) entries.delete(localPath);
    else entries.set(localPath, value);
    this.store.setState({ [part]: entries });
  }

  /** Reads what any tab has stored. */
  load(): Promise<void> {
    return this.tabs.exclusive(async () => {
      const [copies, uploads] = await Promise.all([this.folder.list(), this.notes.readAll()]);
      this.store.setState({ copies, uploads });
    });
  }

  remove(localPaths: readonly string[]): Promise<void> {
    return this.change(async () => {
      const uploads = await this.notes.readAll();
      const sent = localPaths.filter((path) => !uploads.has(path));
      const copies = new Map(this.state.copies);
      for (const path of sent) copies.delete(path);
      this.store.setState({ copies, uploads });
      await this.folder.remove(sent);
    });
  }

  /** Keeps nothing once `session` has ended, as the account's files may have been cleared. */
  keep(localPath: string, uri: string, session: AbortSignal, upload?: Upload): Promise<void> {
    return this.change(async () => {
      if (session.aborted) throw new Error('The session has ended.');
      this.show('copies', localPath, await this.folder.keep(localPath, uri));
      if (!upload) return;
      await this.notes.write(upload);
      this.show('uploads', localPath, upload);
    });
  }

  note(upload: Upload): Promise<void> {
    return this.change(async () => {
      // Shown first, or full storage would have the same file sent again and again.
      this.show('uploads', upload.localPath, upload);
      await this.notes.write(upload);
    });
  }

  forget(uploads: readonly Upload[]): Promise<void> {
    return this.change(async () => {
      const paths = uploads.map(({ localPath }) => localPath);
      await this.notes.remove(paths);
      for (const path of paths) this.show('uploads', path, undefined);
    });
  }

  private async change(work: () => Promise<void>): Promise<void> {
    await this.tabs.exclusive(work);
    this.tabs.announce();
  }
}
