export { mailInvite } from './inviteMail';
export { createPostgresInviteStore } from './postgresStore';
export { sharingRoutes } from './routes';
export type { InviteStore } from './store';
