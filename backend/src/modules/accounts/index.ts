export { createPostgresAccountStore } from './postgresStore';
export { accountRoutes } from './routes';
export { describeUser, openAccount, updateAccount } from './service';
export type { AccountStore } from './store';
