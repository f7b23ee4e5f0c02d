import { useUnsentFiles } from '@/shared/files';
import { useLocalState } from '@/shared/sync';

/** Counts the changes and files that exist only on this device. */
export function useUnsentCounts(): { changeCount: number; fileCount: number } {
  const unsentFiles = useUnsentFiles();
  return useLocalState(({ pendingCount, refused, plans }) => {
    const refusedRecordIds = new Set(refused.map(({ change }) => change.id));
    // A new file also has an outbox entry for its attachment record, which must not count twice.
    const filesInOutbox = unsentFiles.filter(
      ({ record }) =>
        refusedRecordIds.has(record.id) ||
        (plans.everExisted('attachment', record) && !plans.isOnServer('attachment', record))
    );
    return {
      changeCount: pendingCount + refused.length - filesInOutbox.length,
      fileCount: unsentFiles.length,
    };
  });
}
