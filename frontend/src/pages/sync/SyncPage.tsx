import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLostWork } from '@/features/sync-status/model/useLostWork';
import { useRefusedWorkActions } from '@/features/sync-status/model/useRefusedWorkActions';
import { useSyncStatus } from '@/features/sync-status/model/useSyncStatus';
import { useUploadsInState } from '@/features/sync-status/model/useUploadsInState';
import { FailedUploadsCard } from '@/features/sync-status/ui/FailedUploadsCard';
import { LostWorkCard } from '@/features/sync-status/ui/LostWorkCard';
import { NotSyncedCard } from '@/features/sync-status/ui/NotSyncedCard';
import { SyncStatusCard } from '@/features/sync-status/ui/SyncStatusCard';
import { messageOf } from '@/shared/api';
import { useConnection, useNotSynced, useWorkspace } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { StackScreen } from '@/shared/ui/StackScreen';
import { useToast } from '@/shared/ui/useToast';

export function SyncPage(): ReactNode {
  const workspace = useWorkspace();
  const toast = useToast();
  const status = useSyncStatus();
  const { lastSyncedAt } = useConnection();
  const groups = useNotSynced().filter((group) => !group.isTripLost);
  const lostWork = useLostWork();
  const failedUploads = useUploadsInState('failed');
  const needsAttention = groups.length + lostWork.length + failedUploads.length > 0;
  const actions = useRefusedWorkActions();
  const sync = useMutation({
    mutationFn: () => workspace.syncNow(),
    onError: (error) => toast(messageOf(error)),
  });

  return (
    <StackScreen
      title="Sync"
      testID="sync-status-screen"
      footer={
        <Button label="Sync now" icon="sync" loading={sync.isPending} onPress={sync.mutate} />
      }
    >
      <SyncStatusCard status={status} lastSyncedAt={lastSyncedAt} />
      {needsAttention && <SectionHeading title="Not synced" />}
      <View className="gap-3">
        {groups.map((group) => (
          <NotSyncedCard key={group.tripId ?? 'own'} group={group} actions={actions} />
        ))}
        {failedUploads.length > 0 && <FailedUploadsCard uploads={failedUploads} />}
        {lostWork.map((work) => (
          <LostWorkCard key={work.tripId} work={work} />
        ))}
      </View>
    </StackScreen>
  );
}
