import type { Page } from '@playwright/test';
import { createIn, edit, newTrip } from '../support/changes';
import { attachFile } from '../support/files';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  openApp,
  question,
  setClock,
  sheet,
  tab,
  test,
  text,
} from './support';

const getTripCard = (page: Page) => page.getByRole('group', { name: 'Kyoto' });
const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function closeDialog(page: Page, buttonLabel: string) {
  const dialog = page.getByRole('dialog');
  await button(dialog, buttonLabel).tap();
  await expect(dialog).toHaveCount(0);
}

async function submitDialog(page: Page, values: Record<string, string>, buttonLabel: string) {
  for (const [label, value] of Object.entries(values)) {
    await field(page.getByRole('dialog'), label).fill(value);
  }
  await closeDialog(page, buttonLabel);
}

/** Replaces `window.open`, and returns a handle to the URLs that it receives. */
function stubWindowOpen(page: Page) {
  return page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => {
      urls.push(String(url));
      return null;
    };
    return urls;
  });
}

async function addExpense(page: Page, currency: string, values: Record<string, string>) {
  await button(getTripCard(page), 'Add expense').tap();
  await button(page, /^Currency/).tap();
  await field(sheet(page, 'Currency'), 'Search').fill(currency);
  await getRadio(page, new RegExp(currency)).tap();
  await expect(sheet(page, 'Currency')).toBeHidden();
  await submitDialog(page, values, 'Save');
}

test('a whole trip, from the countdown to settling up', async ({
  page,
  server,
  newUser,
  newDevice,
}) => {
  test.slow();
  const [owner, member] = [await newUser({ premium: true }), await newUser()];
  const trip = newTrip({ startDate: '2027-04-15', endDate: '2027-04-18', budget: '1000' });
  const createStop = (fields) =>
    createIn(trip, 'itineraryItem', { dayDate: '2027-04-16', ...fields });
  await member.save(edit({ kind: 'user', id: member.id }, { displayName: 'Jo' }));
  await owner.save(
    trip,
    createStop({ title: 'Fushimi Inari', time: '08:30', lat: 34.9671, lng: 135.7727, order: 1 }),
    createStop({ title: 'Tōfuku-ji', time: '11:30', lat: 34.9779, lng: 135.7737, order: 2 })
  );
  await attachFile(owner, trip, { dayDate: '2027-04-16', fileName: 'Temple tickets.pdf' });
  await server.addMember(trip, member);
  const memberPage = await newDevice();
  const todoCheckbox = page.getByRole('checkbox', { name: /Buy yen/ });

  await test.step('prepares', async () => {
    await setClock(page, '2027-04-12T09:00:00Z');
    await openApp(page, owner);
    await button(getTripCard(page), '3 nights to book').tap();
    await submitDialog(
      page,
      { Name: 'Riverside guesthouse', Address: 'Kiyamachi 1' },
      'Add lodging'
    );
    await expect(text(getTripCard(page), 'to book')).toBeHidden();

    await button(getTripCard(page), 'Start a packing list').tap();
    await button(page, 'Add item').tap();
    await field(page, 'Name').fill('Passport');
    await button(page, 'Add another').tap();
    await expect(field(page, 'Name')).toHaveValue('');
    await submitDialog(page, { Name: 'Umbrella' }, 'Add item');
    await page.getByRole('checkbox', { name: 'Passport' }).tap();

    await tab(page, 'Itinerary').tap();
    await button(page, 'Add stop to Day 1').tap();
    await getRadio(page, 'Train').tap();
    await submitDialog(
      page,
      { From: 'Tokyo', To: 'Kyoto', 'Departure time': '10:00', 'Confirmation code': 'X7K2PQ' },
      'Add train'
    );

    await button(page, /^To-dos/).tap();
    await button(page, 'New to-do').tap();
    await field(page, 'Title').fill('Buy yen');
    await button(page, /^Before the trip/).tap();
    await getRadio(page, /^3 days before/).tap();
    await button(page.getByRole('dialog'), 'Add to-do').tap();
    await closeDialog(page, 'Close');
    await button(page, 'Back').tap();
    await expect(tab(page, 'Itinerary')).toBeVisible();
    await button(page, 'Back').tap();
    await expect(getTripCard(page)).toContainText(/In 3 days.*Packed 1 of 2/);
    await expect(todoCheckbox).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('postpones it by a week, and rebooks the train', async () => {
    await button(page, 'Kyoto, In 3 days').tap();
    await button(page, 'Trip menu').tap();
    await button(page, 'Edit trip').tap();
    await field(page, 'Start date').fill('2027-04-22');
    await button(page, 'Save trip').tap();
    await expect(question(page)).toContainText(/7 days later.*1 booking stay/);
    await button(page, 'Move the plan').tap();
    await page.getByTestId('itinerary-trip-list').hover();
    await page.mouse.wheel(0, 2000);
    await button(page, /^10:00.*Train to Kyoto.*Thu, Apr 15/).tap();
    await submitDialog(page, { 'Departure date': '2027-04-22' }, 'Save');
    await button(page, 'Back').tap();
    await expect(getTripCard(page)).toContainText('In 10 days');
    await expect(text(getTripCard(page), 'to book')).toBeHidden();
    await expect(todoCheckbox).toBeHidden();

    await setClock(page, '2027-04-19T09:00:00Z');
    await expect(getTripCard(page)).toContainText('In 3 days');
    await todoCheckbox.tap();
  });

  await test.step('leaves', async () => {
    await setClock(page, '2027-04-22T09:20:00Z');
    await expect(getTripCard(page)).toContainText(
      /Day 1 of 4.*Train to Kyoto\s*Next,\sin\s40\smin/
    );
    await expect(button(getTripCard(page), 'Copy confirmation code X7K2PQ')).toBeVisible();
    await expect(getTripCard(page)).toContainText(
      /Riverside guesthouse\s*Tonight · check out Apr 25/
    );
    await expect(getTripCard(page)).toContainText('€250.00 a day');

    await setClock(page, '2027-04-23T10:50:00Z');
    await expect(getTripCard(page)).toContainText(/Tōfuku-ji\s*Next,\sin\s40\smin\s· 1.2\skm/);
    await expectAccessible(page);
    const openedUrls = await stubWindowOpen(page);
    await button(page, 'Directions to Tōfuku-ji').tap();
    await expect
      .poll(() => openedUrls.jsonValue())
      .toEqual([expect.stringContaining('34.9779,135.7737')]);
  });

  await test.step('both spend offline, in two currencies', async () => {
    await setClock(memberPage, '2027-04-23T12:00:00Z');
    await openApp(memberPage, member);
    await expect(getTripCard(memberPage)).toContainText('€333.33 a day');
    const ticketsButton = button(getTripCard(page), 'Temple tickets.pdf, Ready offline');
    await expect(ticketsButton).toBeVisible();
    await Promise.all([page, memberPage].map(goOffline));

    await ticketsButton.tap();
    await expect(sheet(page, /Temple tickets/)).toBeVisible();
    await closeDialog(page, 'Close');
    await addExpense(page, 'JPY', { Amount: '20000', 'Exchange rate': '0.006', Note: 'Dinner' });
    await expect(getTripCard(page)).toContainText(/€293.33 a day\s*€880.00 left for 3 days/);
    await addExpense(memberPage, 'EUR', { Amount: '40', Note: 'Museum' });
    await expect(getTripCard(memberPage)).toContainText('€320.00 a day');
    expect(await owner.all('expense')).toEqual([]);

    await Promise.all([page, memberPage].map(goOnline));
    await expect(getTripCard(page)).toContainText('€280.00 a day');
    await expect(getTripCard(memberPage)).toContainText('€280.00 a day');
  });

  await test.step('returns and settles up', async () => {
    await setClock(page, '2027-04-25T08:00:00Z');
    await expect(getTripCard(page)).toContainText(/Check out today.*€840.00 left/);
    await Promise.all([page, memberPage].map((device) => setClock(device, '2027-04-26T09:00:00Z')));
    await expect(getTripCard(page)).toContainText('You are owed €40.00');

    await button(memberPage, /^Settle up.*You owe €40.00/).tap();
    await button(memberPage, /^Record: You pay/).tap();
    await closeDialog(memberPage, 'Record payment');
    await expect(text(memberPage, 'All settled up')).toBeVisible();
    await expect(text(getTripCard(page), 'Settle up')).toBeHidden();

    await button(page, /^Finish the journal/).tap();
    await page.getByRole('group', { name: 'Day 1' }).getByRole('button').tap();
    await page.getByRole('textbox').fill('The train was on time.');
    await closeDialog(page, 'Close');
    await button(page, 'Back').tap();
    await expect(getTripCard(page)).toContainText('1 of 4 days written');
    await button(page, 'Dismiss Kyoto').tap();
    await expect(getTripCard(page)).toBeHidden();
    expect(await member.all('task')).toEqual([]);
  });
});
