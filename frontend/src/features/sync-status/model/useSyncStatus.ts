import { useConnection, useLocalState } from '@/shared/sync';
import { describeSync, type SyncStatus } from './syncStatus';
import { useNotSyncedCount } from './useNotSyncedCount';
import { useUploadsInState } from './useUploadsInState';

export function useSyncStatus(): SyncStatus {
  const { link, lastSyncedAt } = useConnection();
  const queuedCount = useLocalState((state) => state.pendingCount);
  const pendingUploads = useUploadsInState('pending');
  const refusedCount = useNotSyncedCount();
  return describeSync({
    link,
    hasSynced: lastSyncedAt !== null,
    pendingCount: queuedCount + pendingUploads.length,
    refusedCount,
  });
}
