import { packingKey } from '@dayfarer/core/packing';
import type { Page } from '@playwright/test';
import { createIn, createUpcomingTrip } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  openApp,
  question,
  sheet,
  test,
  text,
} from './support';

const TRIP_DATES = ['2094-04-05', '2094-04-06', '2094-04-07', '2094-04-08'];

async function createKyotoTrip(user) {
  const trip = createUpcomingTrip({ budget: '2000' });
  await user.save(
    trip,
    createIn(trip, 'destination', { name: 'Kyoto', lat: 35.02, lng: 135.75, countryCode: 'JP' }),
    createIn(trip, 'itineraryItem', {
      title: 'Tea ceremony',
      dayDate: TRIP_DATES[1],
      time: '15:00',
    })
  );
  return trip;
}

async function fetchGeneratedItems(user) {
  const items = await user.all('itineraryItem');
  return items.filter(({ source }) => source === 'ai');
}

const getResultCard = (page: Page) => page.getByTestId('ai-preview-summary');

/** Taps the first "Swap …" or "Remove …" button, and returns the title of its stop. */
async function tapFirstStopAction(page: Page, action: 'Swap' | 'Remove') {
  const actionButton = button(page, new RegExp(`^${action} `)).first();
  const label = (await actionButton.getAttribute('aria-label'))!;
  await actionButton.tap();
  await expect(button(page, label)).toBeHidden();
  return label.replace(`${action} `, '');
}

test('acceptance 9: an accepted plan adds items with source ai under each day', async ({
  page,
  newUser,
}) => {
  const user = await newUser({ premium: true });
  const trip = await createKyotoTrip(user);
  await openApp(page, user, `trips/${trip.id}`);

  await button(page, 'Build with AI').tap();
  await button(page, 'Increase People').tap();
  await expectAccessible(page);
  await button(page, 'Build my plan').tap();
  await expect(getResultCard(page)).toContainText(/4 days, \d+ stops.*Within budget/);
  await expect(text(page, 'for 2 people')).toBeVisible();
  expect(await fetchGeneratedItems(user)).toEqual([]);
  await expectAccessible(page);

  const swappedTitle = await tapFirstStopAction(page, 'Swap');
  const removedTitle = await tapFirstStopAction(page, 'Remove');
  const stopCount = Number(/(\d+) stops/.exec(await getResultCard(page).innerText())![1]);
  await button(page, 'Accept').tap();
  await expect(text(page, `${stopCount} stops added`)).toBeVisible();

  await expect.poll(() => fetchGeneratedItems(user)).toHaveLength(stopCount);
  const items = await fetchGeneratedItems(user);
  expect(new Set(items.map(({ dayDate }) => dayDate))).toEqual(new Set(TRIP_DATES));
  const titles = items.map(({ title }) => title);
  expect(titles).not.toContain(swappedTitle);
  expect(titles).not.toContain(removedTitle);
});

test('Build with AI is disabled while offline', async ({ page, newUser }) => {
  const user = await newUser({ premium: true });
  const trip = await createKyotoTrip(user);
  await openApp(page, user, `trips/${trip.id}`);
  await expect(button(page, 'Build with AI')).toBeEnabled();

  await goOffline(page);
  await expect(button(page, 'Build with AI')).toBeDisabled();
  await expect(text(page, 'Needs a connection.')).toBeVisible();

  await goOnline(page);
  await expect(button(page, 'Build with AI')).toBeEnabled();
});

test('two generated packing lists merge without duplicates', async ({ page, newUser }) => {
  const user = await newUser({ premium: true });
  const trip = await createKyotoTrip(user);
  await user.save(createIn(trip, 'packingItem', { name: 'sock', category: 'Clothes' }));
  await openApp(page, user, `trips/${trip.id}/packing`);
  const fetchNames = async () => (await user.all('packingItem')).map(({ name }) => name);

  let expectedCount = 1;
  for (const style of ['City', 'Beach']) {
    await button(page, 'Generate with AI').tap();
    await page.getByRole('radio', { name: style }).tap();
    await button(page, 'Suggest what to pack').tap();
    await page.getByRole('checkbox', { name: 'Power bank' }).tap();
    await expectAccessible(page);
    const addButton = button(page, /^Add \d+ items?$/);
    expectedCount += Number(/\d+/.exec(await addButton.innerText())![0]);
    await addButton.tap();
    await expect.poll(fetchNames).toHaveLength(expectedCount);
    await expect(text(page, 'Kyoto in April is usually')).toHaveCount(1);
  }

  const names = await fetchNames();
  expect(new Set(names.map(packingKey)).size).toBe(expectedCount);
  expect(names).not.toContain('Power bank');
});

test('a new summary asks before replacing an edited one', async ({ page, newUser }) => {
  const user = await newUser({ premium: true });
  const trip = await createKyotoTrip(user);
  await openApp(page, user, `trips/${trip.id}/journal`);
  const fetchTexts = async () => (await user.all('journalEntry')).map((entry) => entry.text);

  await button(page, 'Summarize with AI').tap();
  const generatedText = await page.getByTestId('ai-summary-text').textContent();
  expect(generatedText).toContain('Tea ceremony');
  await button(page, 'Accept').tap();
  await expect.poll(fetchTexts).toEqual([generatedText]);

  await page.getByRole('group', { name: 'Trip summary' }).getByRole('button').tap();
  const editor = sheet(page, /Trip summary/);
  await editor.getByRole('textbox').fill('Our own words.');
  await button(editor, 'Close').tap();
  await button(page, 'Summarize with AI').tap();
  await button(page, 'Accept').tap();
  await expect(question(page)).toContainText('Replace the edited summary?');
  expect(await fetchTexts()).toEqual(['Our own words.']);

  await button(page, 'Keep both').tap();
  await expect.poll(fetchTexts).toEqual(expect.arrayContaining([generatedText, 'Our own words.']));
});

test('a Premium collaborator is told when the owner’s subscription has lapsed', async ({
  page,
  server,
  newUser,
}) => {
  const owner = await newUser({ premium: true });
  const collaborator = await newUser({ premium: true });
  const trip = await createKyotoTrip(owner);
  await server.addMember(trip, collaborator);
  await server.makePremium(owner, false);

  await openApp(page, collaborator, `trips/${trip.id}`);
  await button(page, 'Build with AI').tap();
  await expect(text(page, 'This trip’s owner no longer has Premium.')).toBeVisible();
});
