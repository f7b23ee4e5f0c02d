export { requireSignIn } from './guard';
export { createPostgresCodeStore, createPostgresSessionStore } from './postgresStore';
export { authRoutes } from './routes';
export { authenticate, recordSessionGap, startSession } from './sessions';
export type { CodeStore, SessionGap, SessionStore, SignInCode, StoredSession } from './store';
