import type { CalendarDate } from '@dayfarer/core/dates';
import type { Attachment } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { phaseOf } from '@dayfarer/core/trips';
import { isFullyLoaded, type Plans } from '@/shared/sync';
import type { FilesState } from './LocalFiles';
import { getLocalPath, type Upload } from './UploadStore';

export type FileStatus =
  | { type: 'ready' | 'waitingToUpload' | 'notDownloaded' | 'needsConnection' | 'notUploaded' }
  | { type: 'uploading'; share: number }
  | { type: 'uploadFailed' | 'downloadFailed'; reason: string };

export function getFileStatus(
  attachment: Attachment,
  state: FilesState,
  isOnline: boolean
): FileStatus {
  const path = getLocalPath(attachment);
  const upload = state.uploads.get(path);
  if (upload?.uploadState === 'failed')
    return { type: 'uploadFailed', reason: upload.reason ?? '' };
  if (upload?.uploadState === 'pending') {
    const share = state.uploadProgress.get(path);
    return share === undefined ? { type: 'waitingToUpload' } : { type: 'uploading', share };
  }
  if (state.localUris.has(path)) return { type: 'ready' };
  if (!attachment.remotePath) return { type: 'notUploaded' };
  if (!isOnline) return { type: 'needsConnection' };
  const reason = state.failedDownloads.get(path);
  return reason ? { type: 'downloadFailed', reason } : { type: 'notDownloaded' };
}

/** The documents of current and upcoming trips, those needed soonest first. */
export function listOfflineDocuments(plans: Plans, today: CalendarDate): Attachment[] {
  return plans
    .trips()
    .filter((trip) => phaseOf(trip, today) !== 'past')
    .flatMap(({ id }) => plans.inTrip('attachment', id))
    .filter(({ kind }) => kind === 'document')
    .sort((a, b) => compareText(a.dayDate, b.dayDate));
}

/** The server has the file, or someone deleted it. An unsent file outlasts a trip that vanished. */
export function isUploadObsolete({ record, uploadState }: Upload, plans: Plans): boolean {
  const attachment = plans.findEvenIfDeleted('attachment', record);
  const trip = plans.findEvenIfDeleted('trip', { id: record.tripId });
  if (!trip) return uploadState === 'uploaded' && isFullyLoaded(plans);
  return Boolean(attachment?.remotePath || attachment?.deleted || trip.deleted);
}
