import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestUser } from '../../support/apiClient';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const heading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });
export const tab = (scope: Scope, name: Name) => scope.getByRole('tab', { name, exact: true });
export const sheet = (page: Page, name: Name) => page.getByRole('dialog', { name, exact: true });
export const question = (page: Page) => page.getByRole('alertdialog');

// Covered screens stay in the page, hidden, and only look-ups by role skip them unasked.
export const field = (scope: Scope, label: Name) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope: Scope, content: Name) =>
  scope.getByText(content).filter({ visible: true });

/** Opens `/app/PATH` on a device that holds the user's session, as it would after signing in. */
export async function openApp(page: Page, { session }: TestUser, path = 'today') {
  await page.goto('/health');
  await page.evaluate(
    (values) =>
      new Promise<void>((resolve, reject) => {
        const opening = indexedDB.open('dayfarer');
        opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('values'));
        opening.addEventListener('error', () => reject(opening.error));
        opening.addEventListener('success', () => {
          const writing = opening.result.transaction('values', 'readwrite');
          for (const [key, value] of values) writing.objectStore('values').put(value, key);
          writing.addEventListener('complete', () => resolve(opening.result.close()));
        });
      }),
    Object.entries({ account: JSON.stringify(session.user), 'session-token': session.token })
  );
  await page.goto(`/app/${path}`);
  await expect(page.getByRole('main').getByTestId('screen-body')).toBeVisible();
}

/** Signs in through the form that is showing, with the code from the mail. */
export async function signInByMail(
  page: Page,
  server: { codeFor(email: string): string },
  email: string
) {
  await field(page, 'Email').fill(email);
  await button(page, 'Sign in').tap();
  await expect(field(page, 'Six-digit code')).toBeVisible();
  await field(page, 'Six-digit code').fill(server.codeFor(email));
  await expect(field(page, 'Six-digit code')).toBeHidden();
}

export const goOffline = (page: Page) => page.context().setOffline(true);
export const goOnline = (page: Page) => page.context().setOffline(false);

/** Sets the device's clock, which then runs on. An open app notices, as on returning to it. */
export async function setClock(page: Page, instant: string) {
  await page.clock.setSystemTime(new Date(instant));
  await returnToApp(page);
}

/** Makes the app sync and read the clock. */
export const returnToApp = (page: Page) =>
  page.evaluate(() => void document.dispatchEvent(new Event('visibilitychange')));

async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves a finger from the centre of `target`, a frame a step. */
export async function touchDrag(target: Locator, { dx = 0, dy = 0, holdMs = 0, steps = 12 }) {
  const page = target.page();
  await target.hover({ trial: true });
  const start = await centreOf(target);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: (typeof start)[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Timed in the page, so that the app's own long-press timer always ends first.
  const hold = (ms: number) =>
    page.evaluate(
      (delay) => new Promise((done) => setTimeout(() => requestAnimationFrame(done), delay)),
      ms
    );

  await touch('touchStart', start);
  await hold(holdMs);
  for (let step = 1; step <= steps; step++) {
    await touch('touchMove', {
      x: start.x + (dx * step) / steps,
      y: start.y + (dy * step) / steps,
    });
    await hold(0);
  }
  await hold(holdMs);
  await touch('touchEnd');
  await devtools.detach();
}

/** The finger rests before it lifts, as Chromium gives no click to a tap that follows a fling. */
export const swipeLeft = (row: Locator) => touchDrag(row, { dx: -150, holdMs: 150 });

/** Fails on any serious or critical fault that axe finds on what is showing. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(faults).toEqual([]);
}
