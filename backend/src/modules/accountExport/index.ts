export { accountExportRoutes } from './routes';
