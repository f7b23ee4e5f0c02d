// Compiles each schema on its first use. It must precede every module that defines one.
import 'zod/compile';
import { createLogger } from './common/logger';
import { runUntilStopped } from './common/process';
import { readSettings } from './common/settings';
import { startWorker } from './jobs';
import { guideTowns } from './modules/guide';
import { startMetricsServer } from './modules/metrics';
import { loadPlaces } from './modules/places';
import { openProductionServices } from './productionServices';
import { createServer } from './server';

runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const services = await openProductionServices(settings, createLogger('info'));
  // Read now, so that no request waits for them.
  loadPlaces();
  guideTowns();
  const worker = settings.runJobs ? await startWorker(services) : undefined;
  const server = createServer(services);
  const metrics =
    settings.metrics && (await startMetricsServer(settings.metrics, services, server));
  await server.listen({ host: settings.host, port: settings.port }).catch((cause: unknown) => {
    throw new Error(`HOST and PORT cannot be listened on. ${String(cause)}`, { cause });
  });

  return async () => {
    await Promise.all([server.close(), worker?.stop(), metrics?.close()]);
    await services.close();
    services.logger.info('stopped');
  };
});
