import { freePort, LOOPBACK } from '../../dev/ports';
import { newEmail } from '../support/apiClient';
import { createIn, createUpcomingTrip, edit } from '../support/changes';
import { spawnServer } from '../support/productionServer';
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
  sheet,
  signInByMail,
  tab,
  test,
  text,
} from './support';
import { downloadBy, pdfFile, pickFiles } from './support/files';

const TICKET = pdfFile('ticket.pdf');

const named = (user, displayName: string) => edit({ kind: 'user', id: user.id }, { displayName });

async function addStop(page, title: string) {
  await button(page, 'Add stop to Day 1').tap();
  await field(sheet(page, 'New stop'), 'Title').fill(title);
  await button(sheet(page, 'New stop'), 'Add stop').tap();
  await expect(sheet(page, 'New stop')).toBeHidden();
}

async function attachTicket(page) {
  await pickFiles(button(page, 'Attach to Day 1'), /^Add a document/, TICKET);
  await expect(button(page, /^ticket.pdf/)).toBeVisible();
}

async function sendInvite(page, email: string) {
  await field(page, 'Invite by email').fill(email);
  await button(page, 'Send invite').tap();
}

async function premiumTrip(newUser) {
  const owner = await newUser({ premium: true });
  const trip = createUpcomingTrip();
  await owner.save(named(owner, 'Mia Ode'), trip);
  return { owner, trip };
}

test('acceptance 10: an invited account accepts, edits, and has no Delete trip', async ({
  page,
  server,
  newUser,
  newDevice,
}) => {
  const { owner, trip } = await premiumTrip(newUser);
  const email = newEmail();
  await openApp(page, owner, `trips/${trip.id}`);
  await button(page, 'Share').tap();
  await sendInvite(page, ` ${email.toUpperCase()} `);
  await expect(button(page, `Revoke the invite to ${email}`)).toBeVisible();
  await expect(field(page, 'Invite by email')).toBeEmpty();
  await sendInvite(page, email);
  await expect(text(page, 'This person is already invited.')).toBeVisible();
  await expectAccessible(page);

  const link = () =>
    server.mails.find(({ to }) => to === email)?.text.match(/\/app\/invites\/\S+/)?.[0];
  await expect.poll(link).toBeDefined();
  const friend = await newDevice();
  await friend.goto(link()!);
  await signInByMail(friend, server, email);
  await expect(text(friend, 'Mia Ode invited you')).toBeVisible();
  await button(friend, 'Accept').tap();
  await expect(heading(friend, 'Kyoto')).toBeVisible();
  await expect(text(page, 'Collaborator')).toBeVisible();
  await expect(heading(page, 'Pending invites')).toBeHidden();

  await button(page, 'Back').tap();
  await button(question(page), 'Discard').tap();
  await addStop(friend, 'Tea ceremony');
  await expect(text(page, 'Tea ceremony')).toBeVisible();
  await button(friend, 'Trip menu').tap();
  await expect(button(friend, 'Leave trip')).toBeVisible();
  await expect(button(friend, 'Delete trip')).toBeHidden();

  await button(friend, 'Leave trip').tap();
  await button(question(friend), 'Leave trip').tap();
  await expect(heading(friend, 'No trips yet')).toBeVisible();
  await expect(button(page, /^Members:/)).toBeHidden();
});

test('invites wait on the Trips tab, and need a connection', async ({
  page,
  user,
  newUser,
  newDevice,
}) => {
  const { owner, trip } = await premiumTrip(newUser);
  const [lisbon, oslo] = [
    createUpcomingTrip({ name: 'Lisbon' }),
    createUpcomingTrip({ name: 'Oslo' }),
  ];
  await owner.save(lisbon, oslo);
  for (const { id } of [trip, lisbon, oslo]) {
    await owner.request('POST', `/trips/${id}/invites`, { email: user.email });
  }
  const card = (name: string) => page.getByRole('group', { name: `Invite to ${name}` });
  await openApp(page, user, 'trips');
  await expect(card('Oslo')).toBeVisible();
  await goOffline(page);
  await expect(card('Kyoto')).toContainText('Needs a connection.');
  await expect(button(card('Kyoto'), 'Accept')).toBeDisabled();

  const ownerPage = await newDevice();
  await openApp(ownerPage, owner, `trips/${oslo.id}/share`);
  await button(ownerPage, /^Revoke/).tap();
  await expect(heading(ownerPage, 'Pending invites')).toBeHidden();
  await goOffline(ownerPage);
  await expect(text(ownerPage, 'Needs a connection.')).toBeVisible();
  await expect(button(ownerPage, 'Send invite')).toBeDisabled();

  await goOnline(page);
  await expect(card('Oslo')).toBeHidden();
  await button(card('Lisbon'), 'Decline').tap();
  await expect(card('Lisbon')).toBeHidden();
  await button(card('Kyoto'), 'Accept').tap();
  await expect(heading(page, 'Kyoto')).toBeVisible();
  expect(await user.all('trip')).toMatchObject([{ name: 'Kyoto' }]);
});

test('a member who is removed while offline is offered their unsent work', async ({
  page,
  user,
  server,
  newUser,
  newDevice,
}) => {
  const { owner, trip } = await premiumTrip(newUser);
  await user.save(named(user, 'Jo Lee'));
  await server.addMember(trip, user);
  await openApp(page, user, `trips/${trip.id}`);
  await expect(heading(page, 'Kyoto')).toBeVisible();
  await goOffline(page);
  await addStop(page, 'Bamboo grove');
  await attachTicket(page);

  const ownerPage = await newDevice();
  await openApp(ownerPage, owner, `trips/${trip.id}/share`);
  await button(ownerPage, 'Remove Jo Lee').tap();
  await button(question(ownerPage), 'Remove').tap();
  await expect(text(ownerPage, '1 person')).toBeVisible();

  await goOnline(page);
  await expect(question(page)).toContainText('Save your work on “Kyoto”?');
  const changes = await downloadBy(button(question(page), /As a text file/));
  expect(changes.bytes.toString()).toContain('Bamboo grove');
  expect((await downloadBy(button(question(page), /^ticket.pdf/))).bytes).toEqual(TICKET.buffer);
  await button(question(page), 'Keep for now').tap();
  await expect(heading(page, 'This trip isn’t here')).toBeVisible();
});

test('a removed member who rejoins can retry their unsent work', async ({
  page,
  user,
  server,
  newUser,
}) => {
  const { owner, trip } = await premiumTrip(newUser);
  await server.addMember(trip, user);
  await openApp(page, user, `trips/${trip.id}`);
  await expect(heading(page, 'Kyoto')).toBeVisible();
  await goOffline(page);
  await addStop(page, 'Bamboo grove');
  await owner.request('DELETE', `/trips/${trip.id}/members/${user.id}`);
  await goOnline(page);
  await page.goto('/app/sync');
  await button(question(page), 'Keep for now').tap();

  await server.addMember(trip, user);
  await button(page, 'Sync now').tap();
  await button(page, 'Retry').tap();

  await expect(text(page, 'Up to date')).toBeVisible();
  expect(await owner.all('itineraryItem')).toMatchObject([{ title: 'Bamboo grove' }]);
});

test.describe('a failed upload', () => {
  test.beforeEach(async ({ page, user, server, newUser }) => {
    const { trip } = await premiumTrip(newUser);
    await server.addMember(trip, user);
    const json = { error: { code: 'too_large', message: 'This trip is full.' } };
    await page.route('**/content', (route) => route.fulfill({ status: 413, json }));
    await openApp(page, user, `trips/${trip.id}`);
    await attachTicket(page);
    await button(page, 'Back').tap();
    await tab(page, 'Profile').tap();
    await expect(button(page, /Needs attention/)).toBeVisible();
  });

  test('is listed on the Sync screen until Retry uploads it', async ({ page }) => {
    await button(page, /Needs attention/).tap();
    await page.unroute('**/content');

    await button(page, /ticket.pdf.*This trip is full.*Retry/).tap();

    await expect(text(page, 'Up to date')).toBeVisible();
  });

  test('is counted in the sign-out warning', async ({ page }) => {
    await button(page, 'Sign out').tap();

    await expect(question(page)).toContainText('Sign out and lose 1 file?');
  });

  test('stays on the Sync screen after leaving its trip, until discarded', async ({ page }) => {
    await tab(page, 'Trips').tap();
    await button(page, /Kyoto/).tap();
    await button(page, 'Trip menu').tap();
    await button(page, 'Leave trip').tap();
    await expect(question(page)).toContainText('has not reached the others');
    await button(question(page), 'Leave trip').tap();
    await button(question(page), 'Keep for now').tap();
    await tab(page, 'Profile').tap();
    await button(page, /Needs attention/).tap();
    await expect(button(page, /ticket.pdf.*Save/)).toBeVisible();

    await button(page, 'Discard').tap();
    await button(question(page), 'Discard').tap();

    await expect(text(page, 'Up to date')).toBeVisible();
  });
});

test("a collaborator's edit on another server appears with no refresh", async ({
  page,
  user,
  newUser,
  productionServer: server,
}) => {
  const { owner, trip } = await premiumTrip(newUser);
  await server.addMember(trip, user);
  const port = await freePort();
  const second = await spawnServer({ ...server.env, PORT: String(port) });
  try {
    const isWaiting = page.waitForRequest(
      (request) => !!request.postData()?.includes('"wait":true')
    );
    await openApp(page, owner, `trips/${trip.id}`);
    await isWaiting;

    const elsewhere = user.newDevice({ ...server, url: `http://${LOOPBACK}:${port}` });
    await elsewhere.save(
      createIn(trip, 'itineraryItem', { title: 'Night market', dayDate: '2094-04-05' })
    );
    await expect(text(page, 'Night market')).toBeVisible();
  } finally {
    await second.stop();
  }
});
