export { createPostgresAttachmentStore } from './postgresStore';
export { attachmentRoutes } from './routes';
export type { AttachmentStore } from './store';
