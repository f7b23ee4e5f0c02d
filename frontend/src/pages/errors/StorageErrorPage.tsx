import type { ReactNode } from 'react';
import { useSession } from '@/shared/session';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

const EXPLANATIONS = {
  storage: {
    title: 'Your plans could not be opened',
    message:
      'Dayfarer cannot read this device’s storage. Check that it has free space, then try again.',
  },
  newerFormat: {
    title: 'Update Dayfarer to go on',
    message: 'The plans on this device were saved by a newer version. They have not been changed.',
  },
};

export function StorageErrorPage({ cause }: { cause: keyof typeof EXPLANATIONS }): ReactNode {
  const session = useSession();
  return (
    <Screen testID="app-unreadable-screen">
      <EmptyState
        {...EXPLANATIONS[cause]}
        icon="database-alert-outline"
        tint="warn"
        action={{ label: 'Try again', onPress: () => void session.reopen() }}
      />
    </Screen>
  );
}
