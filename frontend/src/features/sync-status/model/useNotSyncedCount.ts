import { useNotSynced } from '@/shared/sync';
import { useLostWork } from './useLostWork';
import { useUploadsInState } from './useUploadsInState';

/** Counts the changes and files that the Sync screen lists under "Not synced". */
export function useNotSyncedCount(): number {
  const failedUploads = useUploadsInState('failed');
  const refusedChanges = useNotSynced().flatMap((group) => (group.isTripLost ? [] : group.changes));
  const lostItems = useLostWork().flatMap(({ changes, files }) => [...changes, ...files]);
  return refusedChanges.length + lostItems.length + failedUploads.length;
}
