import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { newEmail, TestUser } from '../../support/apiClient';
import { DATABASE_URL } from '../../support/database';
import { startProductionServer } from '../../support/productionServer';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createWatchdog } from './watchdog';

type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

interface TestFixtures {
  /** The same server, for a test that restarts it. Without `DATABASE_URL` the test is skipped. */
  productionServer: ProductionServer;
  /** A fresh free account. */
  user: TestUser;
  newUser(options?: { email?: string; premium?: boolean }): Promise<TestUser>;
  /** Another phone, with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  watchdog: ReturnType<typeof createWatchdog>;
}

export const test = base.extend<TestFixtures, { server: ProductionServer | TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, provide) => {
      const server = await (DATABASE_URL ? startProductionServer() : startTestServer());
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async productionServer({ server }, provide, testInfo) {
    testInfo.skip(!DATABASE_URL, 'It needs DATABASE_URL.');
    await provide(server as ProductionServer);
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async watchdog({ server }, provide) {
    const watchdog = createWatchdog(server.url);
    await provide(watchdog);
    expect(watchdog.problems(), 'a clean console, and no call to another host').toEqual([]);
  },

  async context({ context, watchdog }, provide) {
    watchdog.watch(context);
    await provide(context);
  },

  async newUser({ server, timezoneId }, provide) {
    await provide(async ({ email = newEmail(), premium = false } = {}) => {
      const session = await server.startSession(email, timezoneId ?? 'UTC');
      const user = new TestUser(server, session);
      if (premium) {
        await server.makePremium(user);
        session.user = (await user.request('GET', '/me')).body;
      }
      return user;
    });
  },

  user: async ({ newUser }, provide) => provide(await newUser()),

  async newDevice({ browser, watchdog }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchdog.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
