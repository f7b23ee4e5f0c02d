import { useUnsentFiles } from '@/shared/files';
import { isFullyLoaded, useNotSynced, usePlans } from '@/shared/sync';
import { groupLostWork, type LostWork } from './lostWork';

export function useLostWork(): LostWork[] {
  const unsentFiles = useUnsentFiles();
  const orphanedFiles = usePlans((plans) => {
    if (!isFullyLoaded(plans)) return [];
    return unsentFiles.filter(({ record }) => !plans.everExisted('trip', { id: record.tripId }));
  });
  return groupLostWork(useNotSynced(), orphanedFiles);
}
