import { useConnection, useLocalState } from '@/shared/sync';
import { describeSync, type SyncStatus } from './syncStatus';

export function useSyncStatus(): SyncStatus {
  const { link, lastSyncedAt } = useConnection();
  const counts = useLocalState(({ waitingCount, refused }) => ({
    waitingCount,
    refusedCount: refused.length,
  }));
  return describeSync({ ...counts, link, hasSynced: lastSyncedAt !== null });
}

/** The changes that only this device holds. */
export function useUnsentCount(): number {
  return useLocalState(({ waitingCount, refused }) => waitingCount + refused.length);
}
