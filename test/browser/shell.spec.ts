import { edit } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  openApp,
  returnToApp,
  setClock,
  tab,
  test,
  text,
} from './support';

test('screens have links that outlast a reload, and Back retraces them', async ({ page, user }) => {
  await openApp(page, user, 'no-such-screen');
  await expect(heading(page, 'Today')).toBeVisible();
  await tab(page, 'Trips').tap();
  await tab(page, 'Profile').press('Space');
  await expectAccessible(page);
  await button(page, /^Sync/).tap();
  await expect(page).toHaveURL('/app/sync');
  await expect(page).toHaveTitle('Sync · Dayfarer');
  await expect(page.getByRole('main')).toHaveCount(1);
  await expect(tab(page, 'Today')).toBeHidden();

  await page.goBack();
  await expect(text(page, user.email)).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Trips')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Trips')).toHaveAttribute('aria-selected', 'true');
});

test('Sync says when the device is offline, and recovers by itself', async ({ page, user }) => {
  await openApp(page, user, 'sync');
  await expect(text(page, 'Up to date')).toBeVisible();
  await goOffline(page);
  await button(page, 'Sync now').tap();
  await expect(text(page, 'Needs a connection.')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
  await expectAccessible(page);
  await goOnline(page);
  await expect(text(page, 'Up to date')).toBeVisible();
});

test('the theme follows the system until the account chooses one', async ({ newDevice, user }) => {
  const [light, dark] = ['rgb(255, 255, 255)', 'rgb(20, 18, 19)'];
  const page = await newDevice({ colorScheme: 'dark' });
  await openApp(page, user);
  await expect(page.getByRole('main')).toHaveCSS('background-color', dark);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', light);

  await user.save(edit({ kind: 'user', id: user.id }, { theme: 'dark' }));
  await returnToApp(page);
  await expect(page.getByRole('main')).toHaveCSS('background-color', dark);
});

test('the date rolls over at midnight, and on return to the app', async ({ page, user }) => {
  await setClock(page, '2027-04-12T23:50:00Z');
  await openApp(page, user);
  await expect(text(page, 'Monday, April 12')).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(text(page, 'Tuesday, April 13')).toBeVisible();
  await setClock(page, '2027-04-20T08:00:00Z');
  await expect(text(page, 'Tuesday, April 20')).toBeVisible();
});
