import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Logger } from './common/logger';
import type { SmtpMailer } from './common/mail';
import type { FileStore } from './modules/files';

const PROBE_BYTES = Buffer.from('probe');

/** Puts, gets and deletes one object, so that a wrong setting fails before a user's upload does. */
export async function checkS3Access(files: FileStore): Promise<void> {
  const path = `startup-probe-${randomUUID()}`;
  try {
    await files.put(path, { stream: Readable.from([PROBE_BYTES]), sizeBytes: PROBE_BYTES.length });
    await (await files.get(path))?.stream.toArray();
    await files.remove(path);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const message = String(code).startsWith('S3_')
      ? `The store refused a test object (${code}). Check S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.`
      : `S3_ENDPOINT cannot be reached. ${String((cause as Error).cause ?? cause)}`;
    throw new Error(message, { cause });
  }
}

/** Only rejected credentials stop the start: a mail outage must not take sync down with it. */
export async function checkSmtpAccess(mailer: SmtpMailer, logger: Logger): Promise<void> {
  try {
    await mailer.verifyConnection();
  } catch (err) {
    const { code, responseCode = 0 } = err as { code?: string; responseCode?: number };
    if (code === 'EAUTH' && responseCode >= 500) {
      throw new Error('The mail server rejected the credentials in SMTP_URL.', { cause: err });
    }
    logger.warn({ err }, 'SMTP_URL cannot be reached, so sign-in codes cannot be sent');
  }
}
