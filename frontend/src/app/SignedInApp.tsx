import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageBanner } from '@/features/sync-status/ui/StorageBanner';
import { WorkspaceContext, type Workspace } from '@/shared/sync';
import { RootNavigator } from './navigation/RootNavigator';

export function SignedInApp({ workspace }: { workspace: Workspace }): ReactNode {
  return (
    <WorkspaceContext value={workspace}>
      <StorageBanner />
      {/* Measured afresh, because the banner may already have cleared the status bar. */}
      <SafeAreaProvider>
        <RootNavigator />
      </SafeAreaProvider>
    </WorkspaceContext>
  );
}
