import { useUnsentFiles } from '@/shared/files';
import { useNotSynced, usePlans } from '@/shared/sync';
import { groupLostWork, type LostWork } from './lostWork';

export function useLostWork(): LostWork[] {
  const unsentFiles = useUnsentFiles();
  const orphanedFiles = usePlans((plans) => {
    // Before the first pull and the history load complete, a missing trip may still arrive.
    if (!plans.hasPulled || !plans.hasHistory) return [];
    return unsentFiles.filter(({ record }) => !plans.everExisted('trip', { id: record.tripId }));
  });
  return groupLostWork(useNotSynced(), orphanedFiles);
}
