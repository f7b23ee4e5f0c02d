export { createPostgresAccountStore } from './postgresStore';
export { accountRoutes } from './routes';
export { readUserWithProgress, updateAccount, upsertAccount } from './service';
export type { AccountStore } from './store';
