import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { PALETTES } from '../../frontend/src/shared/theme/tokens';
import { createUpcomingTrip } from '../support/changes';
import { startTestServer } from '../support/testServer';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  heading,
  openApp,
  returnToApp,
  test as base,
  text,
} from './support';

const FRONTEND_DIRECTORY = path.join(__dirname, '../../frontend');

/** Serves a copy of the build, so that a test can deploy a new version over it. */
const test = base.extend<object, { webAppDir: string }>({
  webAppDir: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'dayfarer-web-'));
      const filter = (file: string) => !/\.(br|gz)$/.test(file);
      await cp(path.join(FRONTEND_DIRECTORY, 'dist'), directory, { recursive: true, filter });
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ webAppDir }, provide) => {
      const server = await startTestServer({ settings: { webAppDir } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test.use({ serviceWorkers: 'allow' });

const waitForServiceWorker = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test('Chromium reports the web app as installable', async ({ page, user }) => {
  await openApp(page, user);
  const devtools = await page.context().newCDPSession(page);

  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  const { errors, url } = await devtools.send('Page.getAppManifest');

  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect({ errors, url }).toEqual({ errors: [], url: expect.stringMatching(/manifest\.json$/) });
});

test('the first screen requests only the Latin font and the icon subset', async ({
  page,
  user,
}) => {
  const fontNames = new Set<string>();
  page.on('request', (request) => {
    if (request.resourceType() === 'font')
      fontNames.add(path.basename(request.url()).split('.')[0]);
  });

  await openApp(page, user);
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  expect([...fontNames].sort()).toEqual(['icon-subset', 'inter-latin-wght-normal']);
});

test('a deep link opens offline, with fonts that were never displayed online', async ({
  page,
  user,
}) => {
  const trip = createUpcomingTrip({ name: 'Kyōto и Αθήνα' });
  await user.save(trip);
  await openApp(page, user);
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await waitForServiceWorker(page);
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await goOffline(page);
  const response = await page.goto(`/app/trips/${trip.id}/packing`);

  expect(response?.fromServiceWorker()).toBe(true);
  await expect(heading(page, 'Kyōto и Αθήνα')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  expect(failedUrls.filter((url) => url.includes('/app/'))).toEqual([]);
});

test('the root URL opens offline', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);

  await goOffline(page);
  await page.goto('/');

  await expect(field(page, 'Email')).toBeVisible();
});

test('a task added offline survives an offline restart, and syncs later', async ({
  page,
  user,
}) => {
  await openApp(page, user);
  await waitForServiceWorker(page);
  await goOffline(page);
  await button(page, 'New task').tap();
  await field(page, 'Title').fill('Buy stamps');
  await button(page, 'Add task').tap();
  await expect(text(page, 'Added to Today')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Buy stamps')).toBeVisible();

  await goOnline(page);
  await expect.poll(async () => JSON.stringify(await user.pullAll())).toContain('Buy stamps');
});

test('a new version loads only after the user taps Reload', async ({ page, user, webAppDir }) => {
  await openApp(page, user, 'search');
  await waitForServiceWorker(page);
  await field(page, 'Search').fill('half typed');
  await expect(button(page, 'Reload')).toBeHidden();

  const indexPath = path.join(webAppDir, 'index.html');
  await writeFile(
    indexPath,
    (await readFile(indexPath, 'utf8')).replace('<body', '<body data-next')
  );
  execFileSync(process.execPath, ['scripts/writeServiceWorker.js', webAppDir], {
    cwd: FRONTEND_DIRECTORY,
  });
  await returnToApp(page);

  await expect(text(page, 'A new version of Dayfarer is ready.')).toBeVisible();
  await expect(field(page, 'Search')).toHaveValue('half typed');
  await button(page, 'Reload').tap();
  await expect(page.locator('body[data-next]').getByRole('main')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} splash screen matches the theme without JavaScript`, async ({
    newDevice,
  }) => {
    const page = await newDevice({ colorScheme, javaScriptEnabled: false });
    const color = PALETTES[colorScheme].page;
    const rgb = `rgb(${Buffer.from(color.slice(1), 'hex').join(', ')})`;

    await page.goto('/app/today');

    await expect(page.getByRole('img', { name: 'Dayfarer is opening' })).toBeVisible();
    await expect(page.locator('#splash')).toHaveCSS('background-color', rgb);
    await expect(page.locator(`meta[media*="${colorScheme}"]`)).toHaveAttribute('content', color);
  });
}
