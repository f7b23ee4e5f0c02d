import type { Attachment } from '@dayfarer/core/records';
import type { Services, Transaction } from '../../services';
import { lockScopes, readRecord, writeRecord } from '../records';

/** A path in the store, with the attachment that it was stored for. */
export interface StoredFile {
  tripId: string;
  id: string;
  remotePath: string;
}

/** Queues a `removeUnusedFile` job for each attachment's current `remotePath`. */
export async function scheduleFileRemoval(
  tx: Transaction,
  attachments: readonly Pick<Attachment, keyof StoredFile>[]
): Promise<void> {
  await Promise.all(
    attachments.map(({ tripId, id, remotePath }) =>
      remotePath ? tx.jobs.add('removeUnusedFile', { tripId, id, remotePath }) : null
    )
  );
}

/** The only way that a file leaves the store. It can run at any time, and more than once. */
export async function removeUnusedFile(
  services: Services,
  { remotePath, ...ref }: StoredFile
): Promise<void> {
  const isInUse = await services.transaction(async (tx) => {
    await lockScopes(tx, { tripIds: [ref.tripId] });
    const attachment = await readRecord(tx, 'attachment', ref);
    if (attachment?.remotePath !== remotePath) return false;
    if (!attachment.deleted) return true;
    await writeRecord(tx, 'attachment', ref, { remotePath: null }, services.clock());
    return false;
  });
  if (!isInUse) await services.files.remove(remotePath);
}
