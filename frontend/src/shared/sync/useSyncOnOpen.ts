import { useEffect } from 'react';
import { useWorkspace } from './hooks';

/** For a screen that should not wait for the next sync. If this one fails, it shows what it has. */
export function useSyncOnOpen(): void {
  const workspace = useWorkspace();
  useEffect(() => void workspace.syncNow().catch(() => undefined), [workspace]);
}
