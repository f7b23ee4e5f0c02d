import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { createLogger } from '../backend/src/common/logger';
import { createSmtpMailer } from '../backend/src/common/mail';
import { runUntilStopped } from '../backend/src/common/process';
import { startWorker } from '../backend/src/jobs';
import { startExpo } from './expo';
import { startInbox } from './inbox';
import { mailAsText, serveInboxPage } from './inbox/page';
import { freePort, LOOPBACK } from './ports';
import { createDevServer } from './server';
import { openDevServices } from './server/services';
import { seedTestLogins, TEST_LOGINS } from './server/testLogins';

const PREFERRED_PORTS = { app: 8081, server: 3000, inbox: 8025 };

runUntilStopped(async () => {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean', default: false } } }).values;
  const databaseUrl = process.env.DATABASE_URL;
  const [baseUrl, model] = [process.env.AI_BASE_URL, process.env.AI_MODEL];
  const address = phone ? networkAddress() : LOOPBACK;
  const host = phone ? '0.0.0.0' : LOOPBACK;
  const appPort = await freePort(PREFERRED_PORTS.app, host);
  const appUrl = `http://${phone ? address : 'localhost'}:${appPort}`;

  const inbox = await startInbox({ onMail: (mail) => console.log(mailAsText(mail)) });
  const inboxUrl = await serveInboxPage(inbox.mails, await freePort(PREFERRED_PORTS.inbox));
  const services = await openDevServices({
    databaseUrl,
    logger: createLogger('error'),
    mailer: createSmtpMailer(inbox.smtpUrl, 'Dayfarer <hello@dayfarer.test>'),
    languageModel: baseUrl && model ? { baseUrl, model } : undefined,
    settings: {
      publicUrl: appUrl,
      corsOrigins: [address, LOOPBACK, 'localhost'].map((name) => `http://${name}:${appPort}`),
    },
  });
  await seedTestLogins(services, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const worker = await startWorker(services);
  const server = createDevServer(services);
  const port = await freePort(PREFERRED_PORTS.server, host);
  await server.listen({ host, port });
  const apiUrl = `http://${address}:${port}`;
  const stopExpo = await startExpo({ apiUrl, port: appPort, onNetwork: phone });

  console.log(`
  App     ${appUrl}
  Server  ${apiUrl}
  Inbox   ${inboxUrl}
  Store   ${databaseUrl ? 'PostgreSQL, at DATABASE_URL' : 'in memory; set DATABASE_URL to keep data'}

  The sign-in screen has a button for each test login:
${TEST_LOGINS.map(({ email, label }) => `    ${email.padEnd(24)}${label}`).join('\n')}

  ${phone ? 'Anyone on this network can reach it.' : 'For a phone: npm run dev -- --phone'}
  The first page load builds the app, which can take a minute or two.
  Ctrl-C stops everything.
`);

  return async () => {
    await Promise.all([stopExpo(), server.close(), worker.stop()]);
    await Promise.all([services.close(), inbox.close()]);
  };
});

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Error('--phone needs a network, and this computer is on none.');
  return found.address;
}
