export { startMetricsServer } from './server';
