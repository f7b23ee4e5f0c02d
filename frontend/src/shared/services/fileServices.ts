/** An address on the server, from `api.getRequestTarget`. */
export interface RequestTarget {
  url: string;
  headers: Record<string, string>;
}

export interface OutgoingFile {
  name: string;
  mime: string;
  /** Text, bytes, a file on the device, or one to download. */
  content: string | Uint8Array<ArrayBuffer> | { uri: string } | RequestTarget;
}

/** Passes a file out of the app. A failed download rejects with an `ApiError`. */
export interface FileSharing {
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  share(file: OutgoingFile): Promise<void>;
  /** Opens the file in the system viewer. */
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

/** A persistent directory. */
export interface FileDirectory {
  /** Each file's URI, by its name. A URI holds only until the app restarts. */
  list(): Promise<Map<string, string>>;
  /** Atomically copies `uri` to `name`, and returns the copy's URI. */
  copyIn(name: string, uri: string): Promise<string>;
  remove(names: readonly string[]): Promise<void>;
}

/** Both fail with an `ApiError`. */
export interface Transfers {
  upload(
    uri: string,
    target: RequestTarget,
    watch: { signal: AbortSignal; onProgress(sentBytes: number): void }
  ): Promise<void>;
  /** Returns the URI of a temporary file. */
  download(target: RequestTarget, signal?: AbortSignal): Promise<string>;
}

export interface Printer {
  /** Opens the system print dialog. Resolves if the user dismisses it. */
  printHtml(html: string): Promise<void>;
  /** Returns the URI of a temporary PDF. Undefined in browsers, whose print dialog saves PDFs. */
  renderPdf?(html: string): Promise<string>;
}

export interface FileServices {
  sharing: FileSharing;
  picker: FilePicker;
  printer: Printer;
  temporary: TemporaryFiles;
  transfers: Transfers;
  getAccountDirectory(accountId: string): FileDirectory;
}
