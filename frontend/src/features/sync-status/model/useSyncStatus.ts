import { useConnection, useLocalState, useNotSynced } from '@/shared/sync';
import { describeSync, type SyncStatus } from './syncStatus';
import { useLostWork } from './useLostWork';
import { useUploadsInState } from './useUploadsInState';

export function useSyncStatus(): SyncStatus {
  const { link, lastSyncedAt } = useConnection();
  const queuedCount = useLocalState((state) => state.pendingCount);
  const pendingUploads = useUploadsInState('pending');
  const failedUploads = useUploadsInState('failed');
  const refusedChanges = useNotSynced().flatMap((group) => (group.isTripLost ? [] : group.changes));
  const lostItems = useLostWork().flatMap(({ changes, files }) => [...changes, ...files]);
  return describeSync({
    link,
    hasSynced: lastSyncedAt !== null,
    pendingCount: queuedCount + pendingUploads.length,
    refusedCount: refusedChanges.length + lostItems.length + failedUploads.length,
  });
}
