import type { Account } from '@dayfarer/core/records';
import { useSyncExternalStore } from 'react';
import type { SessionState } from '@/shared/session';

const neverChanges = () => (): void => {};

export function useThemePreference(session: SessionState): Account['theme'] {
  const workspace = session.status === 'signedIn' ? session.workspace : null;
  return useSyncExternalStore(
    workspace?.local.subscribe ?? neverChanges,
    () => workspace?.plans().account.theme ?? 'system'
  );
}
