import type { Readable } from 'node:stream';

export interface FileContent {
  stream: Readable;
  sizeBytes: number;
}

/** Bytes by path. Paths are the server's own, and never hold a user's text. */
export interface FileStore {
  /** Readers find the whole file or none. */
  put(path: string, content: FileContent): Promise<void>;
  get(path: string): Promise<FileContent | null>;
  /** Also clears what a `put` that was cut off left behind. A missing file is no fault. */
  remove(path: string): Promise<void>;
}
