import { createLogger } from './common/logger';
import { runUntilStopped } from './common/process';
import { readSettings } from './common/settings';
import { startWorker } from './jobs';
import { guideTowns } from './modules/guide';
import { startMetricsServer } from './modules/metrics';
import { loadPlaces } from './modules/places';
import { openProductionServices } from './productionServices';

runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const services = await openProductionServices(settings, createLogger('info'));
  // Preloaded, so that the first AI job does not pay for it.
  loadPlaces();
  guideTowns();
  const metrics = settings.metrics && (await startMetricsServer(settings.metrics, services));
  const worker = await startWorker(services);
  services.logger.info('worker started');

  return async () => {
    await Promise.all([worker.stop(), metrics?.close()]);
    await services.close();
    services.logger.info('stopped');
  };
});
