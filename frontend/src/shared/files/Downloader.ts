import type { Attachment } from '@dayfarer/core/records';
import { ApiError } from '@/shared/api';
import type { FileServices } from '@/shared/services';
import { backoffMs, sleep, type Workspace } from '@/shared/sync';
import type { LocalFiles } from './LocalFiles';
import { ATTEMPTS, contentOf, isOnline, STORAGE_FULL, whileConnected } from './transfer';
import { localPathOf } from './uploadNotes';

const AT_ONCE = 3;

export class Downloader {
  private readonly running = new Set<string>();

  constructor(
    private readonly workspace: Workspace,
    private readonly local: LocalFiles,
    private readonly services: FileServices,
    /** The most urgent first. */
    private readonly wanted: () => Attachment[]
  ) {}

  fetchMissing(session: AbortSignal): void {
    if (session.aborted || !isOnline(this.workspace)) return;
    const { copies, failedDownloads } = this.local.state;
    for (const attachment of this.wanted()) {
      if (this.running.size >= AT_ONCE) return;
      const path = localPathOf(attachment);
      const isDealtWith = copies.has(path) || failedDownloads.has(path) || this.running.has(path);
      if (!attachment.remotePath || isDealtWith) continue;
      this.running.add(path);
      void this.fetch(attachment, session).then(() => {
        this.running.delete(path);
        this.fetchMissing(session);
      });
    }
  }

  private async fetch(attachment: Attachment, session: AbortSignal, attempt = 1): Promise<void> {
    try {
      await this.fetchOnce(attachment, session);
    } catch (error) {
      if (session.aborted || !isOnline(this.workspace)) return;
      if (error instanceof ApiError && attempt < ATTEMPTS) {
        await sleep(error.retryAfterMs || backoffMs(attempt), session);
        return this.fetch(attachment, session, attempt + 1);
      }
      const reason = error instanceof ApiError ? error.message : STORAGE_FULL;
      this.local.show('failedDownloads', localPathOf(attachment), reason);
    }
  }

  private async fetchOnce(attachment: Attachment, session: AbortSignal): Promise<void> {
    const { transfers, temporary } = this.services;
    const uri = await whileConnected(this.workspace, session, (signal) =>
      transfers.download(contentOf(this.workspace, attachment), signal)
    );
    try {
      // A hotspot's sign-in page also comes with status 200, and must not pass for the ticket.
      const { sizeBytes } = await temporary.inspect(uri);
      if (sizeBytes !== attachment.sizeBytes) throw new ApiError(null);
      await this.local.keep(localPathOf(attachment), uri, session);
    } finally {
      temporary.release(uri);
    }
  }
}
