import { once } from 'node:events';
import { createServer } from 'node:http';
import { startInbox } from '../../dev/inbox';
import { LOOPBACK, portOf } from '../../dev/ports';
import { newEmail } from '../support/apiClient';
import { newTrip } from '../support/changes';
import { runSql } from '../support/database';
import { waitUntil } from '../support/waitUntil';
import { contentPath, filesIn, newAttachment, pdfBytes } from '../support/files';
import { createRandom } from '../support/random';
import { blockWrites, cutConnections } from './support/databaseFaults';
import { describeRelease, SEEDS } from './support/describeRelease';
import { HeadlessApp } from './support/HeadlessApp';
import { waitForContent } from './support/waitForContent';

const RUN_FILE_CLEANUP_NOW = `
  select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
  from graphile_worker.jobs where task_identifier = 'removeUnusedFile'`;

// Stands in for the language model, so that a test can keep an AI job running.
const modelServer = createServer();
beforeAll(() => once(modelServer.listen(0, LOOPBACK), 'listening'));
afterAll(() => modelServer.close().closeAllConnections());

const getEnv = () => ({
  AI_BASE_URL: `http://${LOOPBACK}:${portOf(modelServer)}/v1`,
  AI_MODEL: 'test',
  REQUESTS_PER_MINUTE: '1000000',
});

const listTitles = (tasks) => tasks.map(({ title }) => title).sort();

describeRelease(
  'a production server',
  (server) => {
    let user, trip;
    beforeEach(async () => {
      [user, trip] = [await server.signIn(), newTrip()];
      await server.makePremium(user);
      await user.save(trip);
    });
    afterEach(() => HeadlessApp.stopAll());

    describe.each([
      ['that is killed', () => server.restart('SIGKILL')],
      ['that loses its database connections', () => cutConnections(server.databaseUrl)],
    ])('%s', (_name, injectFault) => {
      async function injectFaultDuringWrite(table: string, startWrite) {
        const lock = await blockWrites(server.databaseUrl, table);
        const result = await startWrite();
        await lock.waitForWriter();
        await injectFault();
        await lock.release();
        return result;
      }

      test.each(SEEDS)('under load neither loses nor doubles an edit (seed %i)', async (seed) => {
        const random = createRandom(seed);
        const apps = await Promise.all([1, 2, 3].map(() => HeadlessApp.start(server, user)));
        const faultIndex = random.int(5, 30);
        const titles = [];
        let fault;

        // A device never sends an acknowledged edit again, so a lost one stays missing.
        async function editRepeatedly(app) {
          while (titles.length < 40) {
            titles.push(random.id());
            app.write.create('task', { title: titles.at(-1) });
            if (titles.length === faultIndex) fault = injectFault();
            await app.syncUntilIdle();
          }
        }
        await Promise.all(apps.map(editRepeatedly));
        await fault;
        for (const app of apps) await app.syncUntilIdle();

        expect(listTitles(await user.all('task'))).toEqual(titles.sort());
        for (const app of apps) expect(listTitles(app.plans.openTasks())).toEqual(titles);
      });

      test('halfway through a push gets the whole push again', async () => {
        const app = await HeadlessApp.start(server, user);

        const taskId = await injectFaultDuringWrite('subtasks', () =>
          app.write.batch(() => {
            const id = app.write.create('task', { title: 'Pack' });
            app.write.create('subtask', { taskId: id, title: 'Socks' });
            return id;
          })
        );
        await app.syncUntilIdle();

        expect(await user.all('task')).toMatchObject([{ id: taskId }]);
        expect(await user.all('subtask')).toMatchObject([{ taskId, title: 'Socks' }]);
      });

      test('between storing a file and recording it ends with one copy', async () => {
        const fileCount = (await filesIn(server.env.FILES_DIR)).length;
        const attachment = newAttachment(trip);
        await user.save(attachment);
        const upload = () => user.request('PUT', contentPath(attachment), pdfBytes());

        await injectFaultDuringWrite('attachments', () => void upload().catch(() => undefined));
        await waitUntil(async () => expect((await upload()).status).toBe(204));
        await runSql(server.databaseUrl, RUN_FILE_CLEANUP_NOW);

        await waitUntil(async () =>
          expect(await filesIn(server.env.FILES_DIR)).toHaveLength(fileCount + 1)
        );
        expect(await waitForContent(user, attachment)).toEqual(pdfBytes());
      });

      test('during an AI job finishes that job', async () => {
        const modelRequest = once(modelServer, 'request');
        const job = await user.request('POST', '/ai-jobs', { kind: 'journal', tripId: trip.id });
        const [, heldResponse] = await modelRequest;
        const refuse = (_request, response) => response.writeHead(503).end();
        modelServer.on('request', refuse);

        await injectFault();
        heldResponse.writeHead(503).end();

        await waitUntil(async () => {
          const { body } = await user.request('GET', `/ai-jobs/${job.body.id}`);
          expect(body).toMatchObject({ status: 'done', result: { text: expect.any(String) } });
        });
        modelServer.off('request', refuse);
      });
    });

    test('that is killed while it receives a file gets the whole file again', async () => {
      const app = await HeadlessApp.start(server, user);
      const bytes = pdfBytes(2_000_000);
      const { transfers, contents } = app.device.files;
      const { upload } = transfers;
      async function* sendHalfAndKill() {
        yield bytes.subarray(0, bytes.length / 2);
        await server.restart('SIGKILL');
      }
      contents.set('interrupted', sendHalfAndKill());
      const spy = jest.spyOn(transfers, 'upload');
      spy.mockImplementationOnce((_uri, ...rest) => upload('interrupted', ...rest));

      const attachment = await app.attachPdf(trip.id, bytes);

      expect((await waitForContent(user, attachment)).equals(bytes)).toBe(true);
      expect(spy.mock.calls.length).toBeGreaterThan(1);
    });

    describe('whose mail server is down', () => {
      let inbox;
      async function restartInbox() {
        const port = Number(new URL(server.env.SMTP_URL).port);
        inbox = await startInbox({ port, onMail: (mail) => server.mails.push(mail) });
      }
      beforeEach(() => (inbox ?? server.inbox).close());
      afterAll(() => inbox?.close());

      test('says so at sign-in, without using up the quota of codes', async () => {
        const requestCode = () => server.request('POST', '/auth/codes', { email: user.email });
        for (let count = 0; count < 6; count += 1) {
          expect((await requestCode()).body.error).toEqual({
            code: 'mail_unavailable',
            message: 'We could not send the code. Try again.',
          });
        }

        await restartInbox();

        expect((await server.signIn(user.email)).id).toBe(user.id);
      });

      test('accepts an invite and a support request, and later mails each once', async () => {
        const email = newEmail();
        const mailJobs = "graphile_worker.jobs where task_identifier like 'mail%'";
        const expectRowCount = (sql: string, count: number) =>
          waitUntil(async () => expect(await runSql(server.databaseUrl, sql)).toHaveLength(count));
        await user.request('POST', `/trips/${trip.id}/invites`, { email });
        await user.request('POST', '/support-requests', { subject: 'Help', message: 'Please' });
        await expectRowCount(`select from ${mailJobs} and last_error is not null`, 2);

        await restartInbox();
        await expectRowCount(`select from ${mailJobs}`, 0);

        expect(inbox.mails.map(({ to }) => to).sort()).toEqual([email, server.env.SUPPORT_EMAIL]);
      });
    });
  },
  getEnv
);
