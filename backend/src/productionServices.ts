import type { Logger } from './common/logger';
import { createSmtpMailer } from './common/mail';
import { WEB_APP_DIR } from './common/paths';
import type { Settings } from './common/settings';
import { createAiTools } from './modules/ai';
import { openFileStore } from './modules/files';
import { openPostgresStorage, type PostgresStorage } from './postgresStorage';
import type { Services } from './services';

export async function openProductionServices(
  settings: Settings,
  logger: Logger
): Promise<Services & PostgresStorage> {
  return {
    files: await openFileStore(settings.files),
    ...(await openPostgresStorage(settings.databaseUrl, logger)),
    settings: { ...settings, webAppDir: WEB_APP_DIR },
    clock: () => new Date(),
    logger,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    ai: createAiTools(settings.languageModel),
  };
}
