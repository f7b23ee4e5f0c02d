export { createPostgresCleanupStore } from './postgresStore';
export { runCleanup } from './service';
export type { CleanupStore } from './store';
