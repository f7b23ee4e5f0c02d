import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, register } from 'prom-client';
import type { PostgresStorage } from '../../postgresStorage';
import { collectHttpMetrics, collectStorageMetrics } from './collectors';

/** Serves this process's metrics on a separate port, so that the public port never exposes them. */
export async function startMetricsServer(
  address: { host: string; port: number },
  storage: PostgresStorage,
  api?: FastifyInstance
): Promise<{ close(): Promise<void> }> {
  collectDefaultMetrics();
  collectStorageMetrics(storage);
  if (api) collectHttpMetrics(api);

  const server = fastify({ forceCloseConnections: true });
  server.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics())
  );
  await server.listen(address).catch((cause: unknown) => {
    throw new Error(`Cannot listen on METRICS_HOST and METRICS_PORT. ${String(cause)}`, { cause });
  });
  return { close: () => server.close() };
}
