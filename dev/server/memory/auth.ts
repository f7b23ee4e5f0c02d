import type {
  CodeStore,
  SessionGap,
  SessionStore,
  SignInCode,
  StoredSession,
} from '../../../backend/src/modules/auth';
import type { MemoryDatabase } from './database';

export function createMemoryCodeStore(db: MemoryDatabase): CodeStore {
  const codes = db.table<SignInCode>('signInCodes');
  return {
    lock: async (emailHash) => codes.get(emailHash),
    save: async (code) => codes.set(code.emailHash, code),
    remove: async (emailHash) => codes.delete(emailHash),
  };
}

export function createMemorySessionStore(db: MemoryDatabase): SessionStore {
  const sessions = db.table<StoredSession>('sessions', (session) => [session.userId]);
  const gaps = db.table<SessionGap>('sessionGaps');
  return {
    add: async (session) => sessions.set(session.tokenHash, session),
    find: async (tokenHash) => sessions.get(tokenHash),
    extend: async (tokenHash, expiresAt) => sessions.update(tokenHash, { expiresAt }),
    remove: async (tokenHash) => sessions.delete(tokenHash),
    findLatestExpiry: async () =>
      sessions
        .where(() => true)
        .map(({ expiresAt }) => expiresAt)
        .sort()
        .at(-1),
    addGap: async (gap) => gaps.set(gap.endsAt, gap),
    isInGap: async (instant) =>
      gaps.where(({ startsAt, endsAt }) => startsAt < instant && instant < endsAt).length > 0,
  };
}
