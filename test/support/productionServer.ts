import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createLogger } from '../../backend/src/common/logger';
import { openPostgresStorage } from '../../backend/src/postgresStorage';
import { startInbox } from '../../dev/inbox';
import { freePort, LOOPBACK } from '../../dev/ports';
import { clientFor } from './apiClient';
import { arrangeWith } from './arrange';
import { createTestDatabase } from './database';

const BUILT_SERVER = path.join(__dirname, '../../backend/dist/main.js');

const READY_LOG_LINE = /Server listening|worker started/;
const CRASH_LOG_LINE_COUNT = 50;

/** Runs a built server or worker in a child process, and resolves once it is ready. */
export async function spawnServer(env: Record<string, string>, entry = BUILT_SERVER) {
  const child = spawn(process.execPath, [entry], { env: env as NodeJS.ProcessEnv });
  const logs: string[] = [];
  const exited = once(child, 'close');
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logs.push(line);
        if (READY_LOG_LINE.test(line)) resolve();
      });
    }
    exited.then(() => reject(new Error(`The server stopped:\n${logs.join('\n')}`)), reject);
  });
  child.on('close', (exitCode, signal) => {
    if (child.killed) return;
    const lastLines = logs.slice(-CRASH_LOG_LINE_COUNT).join('\n');
    process.stderr.write(`${entry} exited unexpectedly (${signal ?? exitCode}):\n${lastLines}\n`);
  });
  return {
    logs,
    pid: child.pid!,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The built server on a database, an SMTP inbox and a files folder of its own. */
export async function startProductionServer({ env: extraEnv = {}, entry = BUILT_SERVER } = {}) {
  const database = await createTestDatabase();
  const inbox = await startInbox();
  const port = await freePort();
  const address = { url: `http://${LOOPBACK}:${port}`, mails: inbox.mails, now: () => new Date() };
  const filesDir = await mkdtemp(path.join(tmpdir(), 'dayfarer-files-'));
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Dayfarer <hello@dayfarer.test>',
    SUPPORT_EMAIL: 'support@dayfarer.test',
    PUBLIC_URL: address.url,
    FILES_DIR: filesDir,
    PORT: String(port),
    ...extraEnv,
  };
  const cleanUp = () =>
    Promise.all([inbox.close(), database.drop(), rm(filesDir, { recursive: true, force: true })]);

  let running = await spawnServer(env, entry).catch(async (error: unknown) => {
    await cleanUp();
    throw error;
  });
  const storage = await openPostgresStorage(database.url, createLogger('silent'));

  return {
    ...address,
    ...clientFor(address),
    ...arrangeWith(storage, address.now),
    env,
    inbox,
    databaseUrl: database.url,
    process: () => running,
    /** Starts again at the same address, also after `process().stop()`. */
    async restart(signal?: NodeJS.Signals) {
      await running.stop(signal);
      running = await spawnServer(env, entry);
    },
    async close() {
      await Promise.all([running.stop(), storage.close()]);
      await cleanUp();
    },
  };
}
