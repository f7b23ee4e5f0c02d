import path from 'node:path';
import type { Logger } from '../../backend/src/common/logger';
import type { Mailer } from '../../backend/src/common/mail';
import { WEB_APP_DIR } from '../../backend/src/common/paths';
import { DEFAULT_REQUESTS_PER_MINUTE, type Settings } from '../../backend/src/common/settings';
import { createAiTools } from '../../backend/src/modules/ai';
import { openFileStore } from '../../backend/src/modules/files';
import { openPostgresStorage } from '../../backend/src/postgresStorage';
import type { ServerSettings, Services } from '../../backend/src/services';
import { createLocalVerifier } from '../billing/localVerifier';
import { openMemoryStorage } from './memory/storage';

const PERSISTENT_FILES_DIR = path.join(__dirname, '../.data/files');

interface DevOptions {
  /** Without it, everything is kept in memory. */
  databaseUrl?: string;
  filesDir?: string;
  logger: Logger;
  mailer: Mailer;
  languageModel?: Settings['languageModel'];
  settings?: Partial<ServerSettings>;
}

/** The services of the dev server, and of every server that a test starts in its own process. */
export async function openDevServices(options: DevOptions): Promise<Services> {
  const { databaseUrl, logger, mailer, settings } = options;
  return {
    ...(databaseUrl ? await openPostgresStorage(databaseUrl, logger) : openMemoryStorage()),
    settings: {
      publicUrl: 'http://localhost',
      supportEmail: 'support@dayfarer.test',
      trustProxy: false,
      requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE,
      webAppDir: WEB_APP_DIR,
      ...settings,
    },
    clock: () => new Date(),
    logger,
    mailer,
    files: await openFileStore({ folder: options.filesDir ?? PERSISTENT_FILES_DIR }),
    ai: createAiTools(options.languageModel),
    receiptVerifier: createLocalVerifier(),
  };
}
