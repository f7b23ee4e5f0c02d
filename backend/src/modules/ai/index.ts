export { createPostgresAiJobStore } from './jobs/postgresStore';
export { isFinished, type AiJobStore, type StoredAiJob } from './jobs/store';
export { removeAiJob, runAiJob } from './jobs/worker';
export { aiRoutes } from './routes';
export { createAiTools, type AiTools } from './tools';
