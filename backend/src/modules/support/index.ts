export { createPostgresSupportRequestStore } from './postgresStore';
export { supportRoutes } from './routes';
export { mailSupportRequest } from './service';
export type { StoredSupportRequest, SupportRequestStore } from './store';
