import type { Attachment } from '@dayfarer/core/records';
import { ApiError } from '@/shared/api';
import type { FileServices } from '@/shared/services';
import { backoffMs, sleep, type Workspace } from '@/shared/sync';
import type { LocalFiles } from './LocalFiles';
import {
  MAX_ATTEMPTS,
  getContentTarget,
  isOnline,
  STORAGE_FULL,
  runWhileConnected,
} from './transfer';
import { getLocalPath } from './UploadStore';

const MAX_CONCURRENT_DOWNLOADS = 3;

export class Downloader {
  private readonly running = new Set<string>();

  constructor(
    private readonly workspace: Workspace,
    private readonly local: LocalFiles,
    private readonly services: FileServices,
    /** The most urgent first. */
    private readonly listRequested: () => Attachment[]
  ) {}

  fetchMissing(sessionSignal: AbortSignal): void {
    if (sessionSignal.aborted || !isOnline(this.workspace)) return;
    const { localUris, failedDownloads } = this.local.state;
    for (const attachment of this.listRequested()) {
      if (this.running.size >= MAX_CONCURRENT_DOWNLOADS) return;
      const path = getLocalPath(attachment);
      const isHandled = localUris.has(path) || failedDownloads.has(path) || this.running.has(path);
      if (!attachment.remotePath || isHandled) continue;
      this.running.add(path);
      void this.fetch(attachment, sessionSignal).then(() => {
        this.running.delete(path);
        this.fetchMissing(sessionSignal);
      });
    }
  }

  private async fetch(
    attachment: Attachment,
    sessionSignal: AbortSignal,
    attempt = 1
  ): Promise<void> {
    try {
      await this.fetchOnce(attachment, sessionSignal);
    } catch (error) {
      if (sessionSignal.aborted || !isOnline(this.workspace)) return;
      if (error instanceof ApiError && attempt < MAX_ATTEMPTS) {
        await sleep(error.retryAfterMs || backoffMs(attempt), sessionSignal);
        return this.fetch(attachment, sessionSignal, attempt + 1);
      }
      const reason = error instanceof ApiError ? error.message : STORAGE_FULL;
      this.local.setEntry('failedDownloads', getLocalPath(attachment), reason);
    }
  }

  private async fetchOnce(attachment: Attachment, sessionSignal: AbortSignal): Promise<void> {
    const { transfers, temporary } = this.services;
    const uri = await runWhileConnected(this.workspace, sessionSignal, (signal) =>
      transfers.download(getContentTarget(this.workspace, attachment), signal)
    );
    try {
      // A captive portal also responds with status 200, and its page must not be stored as the
      // file.
      const { sizeBytes } = await temporary.inspect(uri);
      if (sizeBytes !== attachment.sizeBytes) throw new ApiError(null);
      await this.local.storeFile(getLocalPath(attachment), uri, sessionSignal);
    } finally {
      temporary.release(uri);
    }
  }
}
