import { randomUUID } from 'node:crypto';
import { createIn, createUpcomingTrip, edit, newTrip } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  openApp,
  question,
  returnToApp,
  tab,
  test,
} from './support';

const day = (page, title) => page.getByRole('group', { name: title, exact: true });
const otherVersion = (scope) => scope.getByRole('group', { name: 'Another version' });
const entryField = (page) => field(page, 'Journal entry');
const openDay = (page, title) => day(page, title).getByTestId('journal-page-text').tap();

async function openJournal(page, user, trip) {
  await openApp(page, user, `trips/${trip.id}`);
  await tab(page, 'Journal').tap();
}

async function writeDay(page, title, words) {
  await openDay(page, title);
  await entryField(page).fill(words);
  await button(page, 'Done').tap();
  await expect(entryField(page)).toBeHidden();
}

const expectStored = (user, fields) =>
  expect.poll(() => user.all('journalEntry')).toMatchObject([fields]);

test('one day written on two offline devices loses neither text', async ({
  page,
  user,
  newDevice,
}) => {
  const [trip, tablet] = [createUpcomingTrip(), await newDevice()];
  await user.save(trip);
  for (const [device, words] of [
    [page, 'Rain at the shrine.'],
    [tablet, 'Noodles by the river.'],
  ]) {
    await openJournal(device, user, trip);
    await goOffline(device);
    await writeDay(device, 'Day 1', words);
  }
  await Promise.all([goOnline(page), goOnline(tablet)]);
  await expectStored(user, {
    text: 'Noodles by the river.',
    otherTexts: [{ text: 'Rain at the shrine.' }],
  });

  for (const device of [page, tablet]) {
    await returnToApp(device);
    await expect(button(day(device, 'Day 1'), 'Noodles by the river.')).toBeVisible();
    await expect(otherVersion(day(device, 'Day 1'))).toContainText('Rain at the shrine.');
  }
  await expectAccessible(page);
  await button(page, 'Merge').tap();
  await expectStored(user, {
    text: 'Noodles by the river.\n\nRain at the shrine.',
    otherTexts: [],
  });
  await returnToApp(tablet);
  await expect(otherVersion(tablet)).toBeHidden();
});

test('a text that arrives during typing is neither typed over nor lost', async ({ page, user }) => {
  const trip = createUpcomingTrip();
  await user.save(trip);
  await openJournal(page, user, trip);
  await openDay(page, 'Day 1');
  await entryField(page).fill('We walked');
  await expectStored(user, { text: 'We walked' });

  const [entry] = await user.all('journalEntry');
  const theirs = { text: 'We took the bus', textId: randomUUID(), replacesTextIds: [entry.textId] };
  await user.save(edit({ ...entry, kind: 'journalEntry' }, theirs));
  await returnToApp(page);
  const editor = page.getByTestId('journal-entry-sheet');
  await expect(otherVersion(editor)).toContainText('We took the bus');
  await entryField(page).pressSequentially(' home');
  await expectStored(user, { text: 'We walked home', otherTexts: [{ text: 'We took the bus' }] });

  await button(editor, 'Dismiss').tap();
  await button(question(page), 'Dismiss').tap();
  await expectStored(user, { text: 'We walked home', otherTexts: [] });
});

test('a summary leads and can be edited, and a day outside the dates is Unscheduled', async ({
  page,
  user,
}) => {
  const trip = newTrip({ startDate: '2099-04-05', endDate: '2099-04-05' });
  const summary = createIn(trip, 'journalEntry', { text: 'A fine trip.', isAiSummary: true });
  const late = createIn(trip, 'journalEntry', {
    text: 'The long way home.',
    dayDate: '2099-04-09',
  });
  await user.save(trip, late, summary);
  await openJournal(page, user, trip);
  await expect(page.getByTestId('journal-trip-list').getByRole('heading')).toHaveText([
    'Trip summary',
    'Day 1',
    'Unscheduled',
  ]);
  await expect(day(page, 'Unscheduled')).toContainText('The long way home.');

  await writeDay(page, 'Trip summary', 'The best trip yet.');
  await expect
    .poll(() => user.read(summary))
    .toMatchObject({ text: 'The best trip yet.', isAiSummary: true, otherTexts: [] });
});
