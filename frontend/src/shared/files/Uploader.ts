import { ApiError, hasCode, messageOf } from '@/shared/api';
import type { Transfers } from '@/shared/services';
import { backoffMs, sleep, type Workspace } from '@/shared/sync';
import type { LocalFiles } from './LocalFiles';
import { ATTEMPTS, contentOf, isOnline, whileConnected } from './transfer';
import type { Upload } from './uploadNotes';

const CUT_OFF = 'The connection kept dropping during the upload.';
const COPY_GONE = 'This file is no longer on the device. Delete it and attach it again.';

type Outcome = Pick<Upload, 'uploadState' | 'reason'>;

/** Sends pending files one at a time, so that a weak connection finishes some, and sync has room. */
export class Uploader {
  private isBusy = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly local: LocalFiles,
    private readonly transfers: Transfers
  ) {}

  async sendPending(session: AbortSignal): Promise<void> {
    const upload = this.isBusy || session.aborted ? undefined : this.next();
    if (!upload) return;
    this.isBusy = true;
    const outcome = await this.send(upload, session);
    if (outcome && !session.aborted && this.isPending(upload)) {
      await this.local.note({ ...upload, ...outcome }).catch(() => undefined);
    }
    this.local.show('sending', upload.localPath, undefined);
    this.isBusy = false;
    return this.sendPending(session);
  }

  private next(): Upload | undefined {
    const plans = this.workspace.plans();
    if (!isOnline(this.workspace)) return undefined;
    return [...this.local.state.uploads.values()].find(
      (upload) => this.isPending(upload) && plans.isOnServer('attachment', upload.record)
    );
  }

  private isPending({ localPath, record }: Upload): boolean {
    const isAwaited = this.workspace.plans().find('attachment', record)?.remotePath === null;
    return isAwaited && this.local.state.uploads.get(localPath)?.uploadState === 'pending';
  }

  /** Null leaves the file pending. */
  private async send(upload: Upload, session: AbortSignal, attempt = 1): Promise<Outcome | null> {
    const uri = this.local.state.copies.get(upload.localPath);
    if (!uri) return { uploadState: 'failed', reason: COPY_GONE };
    try {
      await this.transfer(uri, upload, session);
      // Brings the record's `remotePath`. A sync that fails reports itself.
      this.workspace.syncNow().catch(() => undefined);
      return { uploadState: 'uploaded' };
    } catch (error) {
      if (hasCode(error, 'too_large', 'unsupported_type', 'read_only', 'not_found')) {
        return { uploadState: 'failed', reason: messageOf(error) };
      }
      if (session.aborted || (await this.isOffline(error))) return null;
      if (attempt >= ATTEMPTS && !hasCode(error, 'rate_limited')) {
        const reason = hasCode(error, 'unreachable') ? CUT_OFF : messageOf(error);
        return { uploadState: 'failed', reason };
      }
      await sleep((error instanceof ApiError && error.retryAfterMs) || backoffMs(attempt), session);
      return this.isPending(upload) ? this.send(upload, session, attempt + 1) : null;
    }
  }

  private transfer(
    uri: string,
    { localPath, record }: Upload,
    session: AbortSignal
  ): Promise<void> {
    const onProgress = (sentBytes: number): void =>
      this.local.show('sending', localPath, sentBytes / record.sizeBytes);
    onProgress(0);
    return whileConnected(this.workspace, session, (signal) =>
      this.transfers.upload(uri, contentOf(this.workspace, record), { signal, onProgress })
    );
  }

  /** A sync tells a lost connection from trouble with one file, and ends an expired session. */
  private async isOffline(error: unknown): Promise<boolean> {
    if (!hasCode(error, 'unreachable', 'unauthorized')) return false;
    return this.workspace.syncNow().then(
      () => false,
      () => true
    );
  }
}
