import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { LIMITS } from '@dayfarer/core/limits';
import type { Attachment, Ref } from '@dayfarer/core/records';
import { ApiError } from '../../common/errors';
import { MINUTE_MS } from '../../common/time';
import type { Services, Stores } from '../../services';
import { scheduleFileRemoval, type StoredFile } from '../files';
import { lockScopes, writeRecord } from '../records';
import { READ_ONLY_TRIP } from '../trips';
import { requireAttachment, throwStoreUnavailable } from './access';
import { checkSize, receiveFile, type ReceivedFile } from './receive';

/** Far longer than it takes to move a received file into the store. */
const ABANDONED_AFTER_MS = 60 * MINUTE_MS;

const TRIP_IS_FULL = `A trip holds at most ${LIMITS.tripFileBytes / 2 ** 30} GB of files. Delete some to make room.`;

interface Upload {
  body: Readable;
  /** What the sender says, which only serves to refuse early. */
  declaredBytes: number;
}

export async function uploadContent(
  services: Services,
  userId: string,
  ref: Ref<'attachment'>,
  { body, declaredBytes }: Upload
): Promise<void> {
  await authorizeUpload(services.stores, userId, ref, declaredBytes);
  await receiveFile(body, (file) => attach(services, userId, ref, file));
}

/** The attachment, if this user may give it a file of this size. */
async function authorizeUpload(
  stores: Stores,
  userId: string,
  ref: Ref<'attachment'>,
  sizeBytes: number
): Promise<Attachment> {
  const { trip, attachment } = await requireAttachment(stores, userId, ref);
  if (trip.readOnly) throw new ApiError(READ_ONLY_TRIP.code, READ_ONLY_TRIP.message);
  checkSize(sizeBytes);
  const growth = sizeBytes - (attachment.remotePath ? attachment.sizeBytes : 0);
  if ((await stores.attachments.storedBytes(trip.id)) + growth > LIMITS.tripFileBytes) {
    throw new ApiError('too_large', TRIP_IS_FULL);
  }
  return attachment;
}

/** Each upload has a path of its own, so a repeated one never touches a file that is being read. */
async function attach(
  services: Services,
  userId: string,
  ref: Ref<'attachment'>,
  received: ReceivedFile
): Promise<void> {
  const { mime, sizeBytes } = received;
  const name = randomUUID();
  const remotePath = `${name.slice(0, 2)}/${name}`;
  const file: StoredFile = { ...ref, remotePath };

  // Queued before the write, so that the file is removed even if the process crashes below.
  const runAt = new Date(services.clock().getTime() + ABANDONED_AFTER_MS);
  await services.transaction((tx) => tx.jobs.add('removeUnusedFile', file, { runAt }));
  try {
    await services.files.put(remotePath, received).catch(throwStoreUnavailable);
    await services.transaction(async (tx) => {
      await lockScopes(tx, { tripIds: [ref.tripId] });
      await scheduleFileRemoval(tx, [await authorizeUpload(tx, userId, ref, sizeBytes)]);
      await writeRecord(tx, 'attachment', ref, { remotePath, mime, sizeBytes }, services.clock());
    });
  } catch (error) {
    await services.transaction((tx) => scheduleFileRemoval(tx, [file]));
    throw error;
  }
}
