import { ApiError, hasCode, messageOf } from '@/shared/api';
import type { Transfers } from '@/shared/services';
import { backoffMs, sleep, type Workspace } from '@/shared/sync';
import type { LocalFiles } from './LocalFiles';
import { MAX_ATTEMPTS, getContentTarget, isOnline, runWhileConnected } from './transfer';
import type { Upload } from './UploadStore';

const CONNECTION_LOST_MESSAGE = 'The connection kept dropping during the upload.';
const FILE_MISSING_MESSAGE = 'This file is no longer on the device. Delete it and attach it again.';

type Outcome = Pick<Upload, 'uploadState' | 'reason'>;

/** Sends pending files one at a time, so that a weak connection finishes some, and sync has room. */
export class Uploader {
  private isBusy = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly local: LocalFiles,
    private readonly transfers: Transfers
  ) {}

  async sendPending(sessionSignal: AbortSignal): Promise<void> {
    const upload = this.isBusy || sessionSignal.aborted ? undefined : this.next();
    if (!upload) return;
    this.isBusy = true;
    const outcome = await this.send(upload, sessionSignal);
    if (outcome && !sessionSignal.aborted && this.isPending(upload)) {
      await this.local.saveUpload({ ...upload, ...outcome }).catch(() => undefined);
    }
    this.local.setEntry('uploadProgress', upload.localPath, undefined);
    this.isBusy = false;
    return this.sendPending(sessionSignal);
  }

  private next(): Upload | undefined {
    const plans = this.workspace.plans();
    if (!isOnline(this.workspace)) return undefined;
    return [...this.local.state.uploads.values()].find(
      (upload) => this.isPending(upload) && plans.isOnServer('attachment', upload.record)
    );
  }

  private isPending({ localPath, record }: Upload): boolean {
    const isMissingOnServer =
      this.workspace.plans().find('attachment', record)?.remotePath === null;
    return isMissingOnServer && this.local.state.uploads.get(localPath)?.uploadState === 'pending';
  }

  /** Null leaves the file pending. */
  private async send(
    upload: Upload,
    sessionSignal: AbortSignal,
    attempt = 1
  ): Promise<Outcome | null> {
    const uri = this.local.state.localUris.get(upload.localPath);
    if (!uri) return { uploadState: 'failed', reason: FILE_MISSING_MESSAGE };
    try {
      await this.transfer(uri, upload, sessionSignal);
      // Brings the record's `remotePath`. A sync that fails reports itself.
      this.workspace.syncNow().catch(() => undefined);
      return { uploadState: 'uploaded' };
    } catch (error) {
      if (hasCode(error, 'too_large', 'unsupported_type', 'read_only', 'not_found')) {
        return { uploadState: 'failed', reason: messageOf(error) };
      }
      if (sessionSignal.aborted || (await this.isOffline(error))) return null;
      if (attempt >= MAX_ATTEMPTS && !hasCode(error, 'rate_limited')) {
        const reason = hasCode(error, 'unreachable') ? CONNECTION_LOST_MESSAGE : messageOf(error);
        return { uploadState: 'failed', reason };
      }
      await sleep(
        (error instanceof ApiError && error.retryAfterMs) || backoffMs(attempt),
        sessionSignal
      );
      return this.isPending(upload) ? this.send(upload, sessionSignal, attempt + 1) : null;
    }
  }

  private transfer(
    uri: string,
    { localPath, record }: Upload,
    sessionSignal: AbortSignal
  ): Promise<void> {
    const onProgress = (sentBytes: number): void =>
      this.local.setEntry('uploadProgress', localPath, sentBytes / record.sizeBytes);
    onProgress(0);
    return runWhileConnected(this.workspace, sessionSignal, (signal) =>
      this.transfers.upload(uri, getContentTarget(this.workspace, record), { signal, onProgress })
    );
  }

  /**
   * A sync distinguishes being offline from an error with one file, and ends an expired session.
   */
  private async isOffline(error: unknown): Promise<boolean> {
    if (!hasCode(error, 'unreachable', 'unauthorized')) return false;
    return this.workspace.syncNow().then(
      () => false,
      () => true
    );
  }
}
