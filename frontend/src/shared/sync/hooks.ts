import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Connection } from './client/Scheduler';
import type { LocalState } from './LocalData';
import { groupRefused, type NotSyncedGroup } from './notSynced';
import type { PausableStore } from './pausableStore';
import type { Plans } from './view/plans';
import type { Workspace } from './workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** Replaces `workspace.local` as the store that `useLocalState` subscribes to. */
export const LocalStoreContext = createContext<PausableStore<LocalState> | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a signed-in account above it.');
  return workspace;
}

/**
 * Re-renders when the result of `select` changes, by shallow comparison. So return records, lists
 * of them or a flat object of those, and derive anything deeper with `useMemo`.
 */
export function usePlans<Selected>(select: (plans: Plans) => Selected): Selected {
  return useLocalState(({ plans }) => select(plans));
}

export function useLocalState<Selected>(select: (state: LocalState) => Selected): Selected {
  const { local } = useWorkspace();
  return useStore(useContext(LocalStoreContext) ?? local, useShallow(select));
}

export function useConnection(): Connection {
  return useStore(useWorkspace().connection);
}

/** False when the server cannot be reached. */
export function useIsOnline(): boolean {
  return useStore(useWorkspace().connection, ({ link }) => link !== 'offline');
}

export function useNotSynced(): NotSyncedGroup[] {
  const refused = useLocalState((state) => state.refused);
  // `plans` changes on every edit, so it is selected only while there are refused changes.
  const plans = useLocalState((state) => (state.refused.length > 0 ? state.plans : null));
  return useMemo(() => (plans ? groupRefused(refused, plans) : []), [refused, plans]);
}
