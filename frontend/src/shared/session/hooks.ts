import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { SessionManager, SessionState } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSession(): SessionManager {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionContext above it.');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}
