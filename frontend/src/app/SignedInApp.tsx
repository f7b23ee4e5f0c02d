import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageBanner } from '@/features/sync-status/ui/StorageBanner';
import { TripFilesContext, useRunningTripFiles } from '@/shared/files';
import { WorkspaceContext, type Workspace } from '@/shared/sync';
import { RootNavigator } from './navigation/RootNavigator';

export function SignedInApp({ workspace }: { workspace: Workspace }): ReactNode {
  const files = useRunningTripFiles(workspace);
  return (
    <WorkspaceContext value={workspace}>
      <TripFilesContext value={files}>
        <StorageBanner />
        {/* Measured afresh, because the banner may already have cleared the status bar. */}
        <SafeAreaProvider>
          <RootNavigator />
        </SafeAreaProvider>
      </TripFilesContext>
    </WorkspaceContext>
  );
}
