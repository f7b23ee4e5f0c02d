export { requireSignIn } from './guard';
export { createPostgresCodeStore, createPostgresSessionStore } from './postgresStore';
export { authRoutes } from './routes';
export { authenticate, startSession } from './sessions';
export type { CodeStore, SessionStore, SignInCode, StoredSession } from './store';
