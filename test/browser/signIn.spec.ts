import { newEmail } from '../support/apiClient';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  openApp,
  returnToApp,
  signInByMail,
  tab,
  test,
  text,
} from './support';

test('signing in recovers from a typo, no connection and a wrong code', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto('/');
  await field(page, 'Email').fill('mia@example');
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page);

  await goOffline(page);
  await field(page, 'Email').fill(`x${email}`);
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toContainText('Needs a connection.');
  await goOnline(page);
  await button(page, 'Retry').tap();
  await button(page, 'Change email').tap();
  await expect(field(page, 'Email')).toHaveValue(`x${email}`);

  await field(page, 'Email').fill(email.toUpperCase());
  await page.keyboard.press('Enter');
  const code = field(page, 'Six-digit code');
  await expect(code).toBeFocused();
  await code.fill(server.codeFor(email) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('This code is not right.');
  await expectAccessible(page);
  await button(page, 'Retry').tap();
  await expect(code).toBeEmpty();

  await button(page, 'Send a new code').tap();
  await expect(text(page, 'We sent a new code')).toBeVisible();
  await code.fill(server.codeFor(email).replace(/.../, '$& '));
  await expect(heading(page, 'Today')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('a link survives sign-in and has a way back, and signing out forgets it', async ({
  page,
  server,
}) => {
  await page.goto('/app/sync');
  await signInByMail(page, server, newEmail());
  await expect(heading(page, 'Sync')).toBeVisible();
  await button(page, 'Back').tap();
  await tab(page, 'Profile').tap();
  await button(page, 'Sign out').tap();

  await signInByMail(page, server, newEmail());
  await expect(heading(page, 'Today')).toBeVisible();
});

test('an ended session returns to Sign-in and says why', async ({ page, user }) => {
  await openApp(page, user);
  await user.request('DELETE', '/auth/sessions/current');
  await returnToApp(page);
  await expect(text(page, 'You were signed out.')).toBeVisible();
});
