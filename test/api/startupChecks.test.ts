import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { createLogger } from '../../backend/src/common/logger';
import { createSmtpMailer } from '../../backend/src/common/mail';
import { openFileStore } from '../../backend/src/modules/files';
import { openPostgresStorage } from '../../backend/src/postgresStorage';
import { checkS3Access, checkSmtpAccess } from '../../backend/src/startupChecks';
import { freePort, LOOPBACK, portOf } from '../../dev/ports';
import { createTestDatabase } from '../support/database';
import { describeWithDatabase } from '../support/eachStore';
import { describeWithS3, S3_SETTINGS } from '../support/s3';

describe('the SMTP startup check', () => {
  async function collectLogLines(smtpUrl: string) {
    const logLines: string[] = [];
    const logger = createLogger('warn', { write: (line) => logLines.push(line) });
    await checkSmtpAccess(createSmtpMailer(smtpUrl, 'hello@dayfarer.test'), logger);
    return logLines;
  }

  test('throws when the credentials are rejected', async () => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onAuth: (_auth, _session, callback) => callback(new Error('Invalid password')),
    });
    const listener = smtpServer.listen(0, LOOPBACK);
    await once(listener, 'listening');
    try {
      const smtpUrl = `smtp://user:wrong@${LOOPBACK}:${portOf(listener)}`;
      await expect(collectLogLines(smtpUrl)).rejects.toThrow('credentials in SMTP_URL');
    } finally {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    }
  });

  test('only warns when the mail server is down', async () => {
    const logLines = await collectLogLines(`smtp://${LOOPBACK}:${await freePort()}`);
    expect(logLines).toEqual([expect.stringContaining('SMTP_URL cannot be reached')]);
  });
});

describeWithS3('the S3 startup check', () => {
  const checkSettings = async (overrides) =>
    checkS3Access(await openFileStore({ ...S3_SETTINGS, ...overrides }));

  test('names a wrong secret key', async () => {
    await expect(checkSettings({ secretAccessKey: 'wrong' })).rejects.toThrow(
      'S3_SECRET_ACCESS_KEY'
    );
  });

  test('names an unreachable endpoint', async () => {
    const endpoint = `http://${LOOPBACK}:${await freePort()}`;
    await expect(checkSettings({ endpoint })).rejects.toThrow('S3_ENDPOINT cannot be reached');
  });
});

describeWithDatabase('the database startup check', () => {
  test('refuses an encoding other than UTF8', async () => {
    const database = await createTestDatabase("encoding 'LATIN1' locale 'C'");
    try {
      await expect(openPostgresStorage(database.url, createLogger('silent'))).rejects.toThrow(
        'DATABASE_URL must be a database with encoding UTF8, not LATIN1.'
      );
    } finally {
      await database.drop();
    }
  });
});
