import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLogger } from '../../backend/src/common/logger';
import type { Mail } from '../../backend/src/common/mail';
import { startWorker } from '../../backend/src/jobs';
import { createServer } from '../../backend/src/server';
import type { ServerSettings, Services } from '../../backend/src/services';
import { LOOPBACK } from '../../dev/ports';
import { openDevServices } from '../../dev/server/services';
import { clientFor } from './apiClient';
import { arrangeWith } from './arrange';

export interface TestServerOptions {
  /** Without it, the server runs on the in-memory stores. */
  databaseUrl?: string;
  settings?: Partial<ServerSettings>;
  services?: Partial<Services>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server and its worker in this process, with a clock that a test can move. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { databaseUrl, settings } = options;
  const mails: Mail[] = [];
  const logs: string[] = [];
  let clockOffsetMs = 0;
  const now = () => new Date(Date.now() + clockOffsetMs);

  const filesDir = await mkdtemp(path.join(tmpdir(), 'dayfarer-files-'));
  const devServices = await openDevServices({
    databaseUrl,
    filesDir,
    logger: createLogger('info', { write: (line) => logs.push(line) }),
    mailer: { send: async (mail) => void mails.push(mail) },
    settings: { requestsPerMinute: 1_000_000, ...settings },
  });
  const services: Services = { ...devServices, clock: now, ...options.services };
  const worker = await startWorker(services);
  const app = createServer(services);
  const address = { url: await app.listen({ host: LOOPBACK, port: 0 }), mails, now };

  return {
    ...address,
    ...clientFor(address),
    ...arrangeWith(services, now),
    app,
    services,
    databaseUrl,
    filesDir,
    logs,
    advanceClock(ms: number) {
      clockOffsetMs += ms;
    },
    async close() {
      await Promise.all([app.close(), worker.stop()]);
      await services.close();
      await rm(filesDir, { recursive: true, force: true });
    },
  };
}
