import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import {
  FILE_TOO_LARGE,
  HEAD_BYTES,
  isAttachable,
  isPdf,
  PDF,
  WRONG_FILE_TYPE,
} from '@dayfarer/core/files';
import { LIMITS } from '@dayfarer/core/limits';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../common/errors';
import { MINUTE_MS } from '../../common/time';
import type { FileContent } from '../files';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ReceivedFile extends FileContent {
  mime: string;
}

export function checkSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.attachmentBytes) throw new ApiError('too_large', FILE_TOO_LARGE);
}

/**
 * Hands `body` to `keep` once all of it has arrived and passed the checks. Until then it waits in
 * a file with no name, which the system frees however the upload or the process ends.
 */
export async function receiveFile(
  body: Readable,
  keep: (file: ReceivedFile) => Promise<void>
): Promise<void> {
  const path = join(tmpdir(), `dayfarer-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    const sizeBytes = await spoolBody(spool, body);
    const mime = await detectMimeType(spool);
    await keep({ mime, sizeBytes, stream: spool.createReadStream({ start: 0 }) });
  } finally {
    await spool.close();
  }
}

async function spoolBody(spool: FileHandle, body: Readable): Promise<number> {
  const idleTimer = setTimeout(() => body.destroy(), IDLE_TIMEOUT_MS);
  let sizeBytes = 0;
  try {
    // The connection stays open after a refusal, or the sender would never read the reason.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      idleTimer.refresh();
      sizeBytes += chunk.length;
      checkSize(sizeBytes);
      await spool.appendFile(chunk);
    }
    return sizeBytes;
  } catch (cause) {
    throw body.readableAborted ? new ApiError('invalid', 'The upload was cut off.') : cause;
  } finally {
    clearTimeout(idleTimer);
    body.resume();
  }
}

async function detectMimeType(spool: FileHandle): Promise<string> {
  const { buffer, bytesRead } = await spool.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0);
  const head = new Uint8Array(buffer.subarray(0, bytesRead));
  if (isPdf(head)) return PDF;
  const found = await fileTypeFromBuffer(head).catch(() => undefined);
  if (found && isAttachable(found.mime)) return found.mime;
  throw new ApiError('unsupported_type', WRONG_FILE_TYPE);
}
