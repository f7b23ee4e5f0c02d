import type { Account } from '@dayfarer/core/records';
import { useSyncExternalStore } from 'react';
import type { SessionState } from '@/shared/session';

const subscribeToNothing = () => (): void => {};

export function useThemePreference(session: SessionState): Account['theme'] {
  const workspace = session.status === 'signedIn' ? session.workspace : null;
  return useSyncExternalStore(
    workspace?.local.subscribe ?? subscribeToNothing,
    () => workspace?.plans().account.theme ?? 'system'
  );
}
