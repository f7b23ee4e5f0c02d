import { setStringAsync } from 'expo-clipboard';
import { useWorkspace, type NotSyncedGroup } from '@/shared/sync';
import { useConfirm } from '@/shared/ui/useConfirm';
import { useToast } from '@/shared/ui/useToast';
import { workAsText } from './refusedWork';

export type RefusedWorkActions = Record<
  'retry' | 'discard' | 'copy',
  (group: NotSyncedGroup) => void
>;

export function useRefusedWorkActions(): RefusedWorkActions {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();

  return {
    retry: ({ tripId }) => workspace.retry(tripId),
    async discard({ tripId }) {
      const confirmed = await confirm({
        title: 'Discard these changes?',
        message: 'They are only on this device, so they cannot be brought back.',
        confirmLabel: 'Discard changes',
        danger: true,
      });
      if (confirmed) workspace.discard(tripId);
    },
    async copy(group) {
      const copied = await setStringAsync(workAsText(group));
      toast(
        copied ? 'Copied. Paste it somewhere safe.' : 'The text could not be copied. Try again.'
      );
    },
  };
}
