import { useTripFiles } from '@/shared/files';
import { useWorkspace, type NotSyncedGroup } from '@/shared/sync';
import { useConfirm } from '@/shared/ui/useConfirm';

export type RefusedWorkActions = Record<'retry' | 'discard', (group: NotSyncedGroup) => void>;

export function useRefusedWorkActions(): RefusedWorkActions {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const files = useTripFiles();

  return {
    retry: ({ tripId }) => workspace.retry(tripId),
    async discard({ tripId }) {
      const confirmed = await confirm({
        title: 'Discard these changes?',
        message: 'They are only on this device, so they cannot be brought back.',
        confirmLabel: 'Discard changes',
        danger: true,
      });
      if (confirmed) files.discardRefusedChanges(tripId);
    },
  };
}
