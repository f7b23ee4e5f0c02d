import type { Upload } from '@/shared/files';
import type { NotSyncedGroup, RefusedChange } from '@/shared/sync';
import { groupTitle } from './refusedWork';

/** The unsent changes and files of a trip that the account can no longer access. */
export interface LostWork {
  tripId: string;
  tripName: string;
  lossReason?: string;
  /** Excludes the attachment records of `files`. */
  changes: RefusedChange[];
  files: Upload[];
}

export function groupLostWork(
  groups: readonly NotSyncedGroup[],
  orphanedFiles: readonly Upload[]
): LostWork[] {
  const fileIds = new Set(orphanedFiles.map(({ record }) => record.id));
  const workByTripId = new Map<string, LostWork>();
  for (const group of groups) {
    const { tripId, isTripLost, lossReason } = group;
    if (!tripId || !isTripLost) continue;
    const changes = group.changes.filter(({ recordId }) => !fileIds.has(recordId));
    workByTripId.set(tripId, {
      tripId,
      tripName: groupTitle(group),
      lossReason,
      changes,
      files: [],
    });
  }
  for (const file of orphanedFiles) {
    const { tripName, record } = file;
    const { tripId } = record;
    const work = workByTripId.get(tripId) ?? { tripId, tripName, changes: [], files: [] };
    work.files.push(file);
    workByTripId.set(tripId, work);
  }
  return [...workByTripId.values()];
}
