/** An address on the server, from `api.target`. */
export interface Target {
  url: string;
  headers: Record<string, string>;
}

export interface OutgoingFile {
  name: string;
  mime: string;
  /** Text, bytes, a file on the device, or one to download. */
  content: string | Uint8Array<ArrayBuffer> | { uri: string } | Target;
}

/** Hands a file to the user. A download that fails does so with an `ApiError`. */
export interface Handover {
  /** To keep or to send on: the share sheet on a phone, a download in a browser. */
  give(file: OutgoingFile): Promise<void>;
  /** To read now, in the device's own viewer. */
  open(file: OutgoingFile): Promise<void>;
}

export type FileSource = 'camera' | 'library' | 'documents';

export interface PickedFile {
  /** Of a temporary file. */
  uri: string;
  name: string | null;
  /** What the picker claims, which is often only a guess from the name. */
  mime: string | null;
}

export interface FilePicker {
  /** Gives no files when the user cancels. */
  pick(source: FileSource | 'calendars'): Promise<PickedFile[] | 'denied'>;
}

/** Files that may be gone after a restart. */
export interface TemporaryFiles {
  inspect(uri: string): Promise<{ sizeBytes: number; head: Uint8Array }>;
  readBytes(uri: string): Promise<ArrayBuffer>;
  /** An upright copy with no metadata, shrunk to fit. Fails on what the platform cannot decode. */
  toJpeg(uri: string, longestEdgePx: number): Promise<string>;
  release(uri: string): void;
  releaseAll(): void;
}

/** A folder of files that last. */
export interface FileFolder {
  /** Each file's URI, by its name. A URI holds only until the app restarts. */
  list(): Promise<Map<string, string>>;
  /** Copies a file in, whole or not at all, and returns the copy's URI. */
  keep(name: string, uri: string): Promise<string>;
  remove(names: readonly string[]): Promise<void>;
}

/** Both fail with an `ApiError`. */
export interface Transfers {
  upload(
    uri: string,
    target: Target,
    watch: { signal: AbortSignal; onProgress(sentBytes: number): void }
  ): Promise<void>;
  /** Returns the URI of a temporary file. */
  download(target: Target, signal?: AbortSignal): Promise<string>;
}

export interface Printer {
  /** Opens the system print dialog. Resolves if the user dismisses it. */
  printHtml(html: string): Promise<void>;
  /** Returns the URI of a temporary PDF. Undefined in browsers, whose print dialog saves PDFs. */
  renderPdf?(html: string): Promise<string>;
}

export interface FileServices {
  handover: Handover;
  picker: FilePicker;
  printer: Printer;
  temporary: TemporaryFiles;
  transfers: Transfers;
  folderOf(accountId: string): FileFolder;
}
