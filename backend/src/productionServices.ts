import type { Logger } from './common/logger';
import { createSmtpMailer } from './common/mail';
import { WEB_APP_DIR } from './common/paths';
import type { Settings } from './common/settings';
import { createAiTools } from './modules/ai';
import { openFileStore } from './modules/files';
import { openPostgresStorage, type PostgresStorage } from './postgresStorage';
import type { Services } from './services';
import { checkS3Access, checkSmtpAccess } from './startupChecks';

export async function openProductionServices(
  settings: Settings,
  logger: Logger
): Promise<Services & PostgresStorage> {
  const files = await openFileStore(settings.files);
  if ('bucket' in settings.files) await checkS3Access(files);
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  await checkSmtpAccess(mailer, logger);

  return {
    ...(await openPostgresStorage(settings.databaseUrl, logger)),
    settings: { ...settings, webAppDir: WEB_APP_DIR },
    clock: () => new Date(),
    logger,
    files,
    mailer,
    ai: createAiTools(settings.languageModel),
  };
}
