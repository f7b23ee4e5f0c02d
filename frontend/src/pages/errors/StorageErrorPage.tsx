import type { ReactNode } from 'react';
import { useSession } from '@/shared/session';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { useToast } from '@/shared/ui/useToast';
import { APP_UPDATE } from './appUpdate';

export function StorageErrorPage({ cause }: { cause: 'storage' | 'newerFormat' }): ReactNode {
  const session = useSession();
  const toast = useToast();

  async function reopenStorage(): Promise<void> {
    await session.reopen();
    if (session.store.getState().status === 'unreadable') {
      toast('That did not work. Restarting this device may help.');
    }
  }

  return (
    <Screen testID="app-unreadable-screen">
      {cause === 'newerFormat' ? (
        <EmptyState
          icon="database-alert-outline"
          tint="warn"
          title="Update Dayfarer to go on"
          message={`Your plans are safe, but a newer version saved them. ${APP_UPDATE.instruction}`}
          action={APP_UPDATE.action}
        />
      ) : (
        <EmptyState
          icon="database-alert-outline"
          tint="warn"
          title="Your plans could not be opened"
          message="Dayfarer cannot use this device’s storage. Check that it is not full or blocked. Keep Dayfarer’s own data: it may hold changes that have not synced."
          action={{ label: 'Try again', onPress: () => void reopenStorage() }}
        />
      )}
    </Screen>
  );
}
