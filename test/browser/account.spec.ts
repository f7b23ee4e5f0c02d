import { newTask, newTrip } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  openApp,
  question,
  test,
  text,
} from './support';

const storedValues = (page) =>
  page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('dayfarer');
        opening.addEventListener('success', () => {
          const reading = opening.result.transaction('values').objectStore('values').getAll();
          reading.addEventListener('success', () => resolve(JSON.stringify(reading.result)));
        });
      })
  );

test('acceptance 5: at two trips the add button opens the Paywall, which has no store', async ({
  page,
  user,
}) => {
  await user.save(newTrip(), newTrip({ name: 'Lisbon' }));
  await openApp(page, user, 'trips');
  await expect(button(page, /Lisbon/)).toBeVisible();
  await button(page, 'Add trip').tap();

  await expect(heading(page, 'Dayfarer Premium')).toBeVisible();
  await expect(text(page, 'Purchases are unavailable')).toBeVisible();
  await expect(button(page, 'Purchase')).toBeHidden();
  expect(await user.all('trip')).toHaveLength(2);

  await button(page, 'Back').tap();
  await button(page, /Lisbon/).tap();
  await button(page, 'Share').tap();
  await expect(text(page, 'Plan it together')).toBeVisible();
});

test('a message to Support outlasts a failure, and is marked as priority', async ({
  page,
  server,
  newUser,
}) => {
  const user = await newUser({ premium: true });
  await openApp(page, user, 'profile');
  await button(page, 'Support').tap();
  await button(page, 'Send message').tap();
  await expect(text(page, 'Tell us what happened.')).toBeVisible();
  await field(page, 'Subject').fill('Lost ticket');
  await field(page, 'Message').fill('Where is my <b>PDF</b>?');
  await goOffline(page);
  await button(page, 'Send message').tap();
  await expect(text(page, 'Needs a connection.')).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  await button(page, 'Retry').tap();
  await button(page, 'Done').tap();
  await expect
    .poll(() => server.mails.find((mail) => mail.text.includes(`From ${user.email}`)))
    .toMatchObject({
      subject: '[Priority] Lost ticket',
      text: expect.stringContaining('<b>PDF</b>'),
    });

  await button(page, 'Your data and privacy').tap();
  await expect(text(page, 'No trackers')).toBeVisible();
  await expectAccessible(page);
});

test('deleting the account names its shared trips first, then clears the device', async ({
  page,
  server,
  newUser,
  user: friend,
}) => {
  const user = await newUser({ premium: true });
  const shared = newTrip();
  await user.save(shared, newTrip({ name: 'Lisbon' }), newTask());
  await server.addMember(shared, friend);
  await openApp(page, user, 'profile');
  await button(page, 'Delete account').tap();
  await expect(text(page, 'Kyoto')).toBeVisible();
  await expect(text(page, 'Lisbon')).toBeHidden();
  await expect.poll(() => storedValues(page)).toContain('Water the plants');
  await expectAccessible(page);

  await button(page, 'Delete my account').tap();
  await expect(question(page)).toContainText('also lose “Kyoto”.');
  await button(question(page), 'Delete for good').tap();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedValues(page)).not.toMatch(
    new RegExp(`plants|Kyoto|${user.email}|${user.token}`)
  );
  expect((await user.request('GET', '/me')).status).toBe(401);
  expect(await friend.all('trip')).toEqual([]);
});
