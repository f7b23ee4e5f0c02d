import path from 'node:path';
import { startTestServer } from '../../support/testServer';
import { test } from './fixtures';
import { buildIfStale } from './globalSetup';

const BUILD_TIMEOUT_MS = 10 * 60_000;

/** For tests that need the local store. Its app is built only when one of them runs. */
export const devAppTest = test.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      buildIfStale('dev/app', 'index.html', 'dev/billing', 'frontend');
      const webAppDir = path.join(__dirname, '../../../dev/app/dist');
      const server = await startTestServer({ settings: { webAppDir } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
});
