export { push } from './push';
export { syncRoutes } from './routes';
