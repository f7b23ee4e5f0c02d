import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRefusedWorkActions } from '@/features/sync-status/model/useRefusedWorkActions';
import { useSyncStatus } from '@/features/sync-status/model/useSyncStatus';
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
  const groups = useNotSynced();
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
      {groups.length > 0 && <SectionHeading title="Not synced" />}
      <View className="gap-3">
        {groups.map((group) => (
          <NotSyncedCard key={group.tripId ?? 'own'} group={group} actions={actions} />
        ))}
      </View>
    </StackScreen>
  );
}
