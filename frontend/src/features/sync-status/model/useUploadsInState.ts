import { useUnsentFiles, type Upload } from '@/shared/files';
import { usePlans } from '@/shared/sync';

/** Excludes files whose attachment record is still in the outbox, where they are already counted. */
export function useUploadsInState(uploadState: 'pending' | 'failed'): Upload[] {
  const unsentFiles = useUnsentFiles();
  return usePlans((plans) =>
    unsentFiles.filter(
      (file) => file.uploadState === uploadState && plans.isOnServer('attachment', file.record)
    )
  );
}
