import type { Page } from '@playwright/test';
import { createIn, createUpcomingTrip, newTrip } from '../support/changes';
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
  test,
  text,
} from './support';
import { expectItinerary } from './support/itinerary';

// Tall enough for a whole itinerary, since rows out of view are not drawn.
test.use({ viewport: { width: 390, height: 1200 } });

async function openEditor(page: Page) {
  await button(page, 'Trip menu').tap();
  await button(page, 'Edit trip').tap();
}

async function addDestination(page: Page, typed: string, choice: RegExp) {
  await button(page, 'Add destination').tap();
  const search = sheet(page, 'Add destination');
  await field(search, 'Search places').fill(typed);
  await button(search, choice).first().tap();
  await expect(search).toBeHidden();
}

test('a trip is planned with destinations and lodging, and mistakes lose nothing', async ({
  page,
  user,
}) => {
  await openApp(page, user, 'trips');
  await button(page, 'Plan a trip').tap();
  await field(page, 'Budget').fill('lots');
  await button(page, 'Create trip').tap();
  await expect(text(page, 'Give the trip a name.')).toBeVisible();
  await expect(text(page, 'Pick a date.')).toHaveCount(2);
  await expect(text(page, 'Enter a number')).toBeVisible();
  await expect(field(page, 'Budget')).toHaveValue('lots');

  await field(page, 'Trip name').fill('Spring in Japan');
  await field(page, 'Budget').fill('2,000');
  await field(page, 'Start date').fill('2094-04-15');
  for (const [endDate, message] of [
    ['2094-04-14', 'The trip ends before it starts.'],
    ['2094-06-14', 'A trip can last at most 60 days.'],
  ]) {
    await field(page, 'End date').fill(endDate);
    await button(page, 'Create trip').tap();
    await expect(text(page, message)).toBeVisible();
  }
  await page.getByRole('radio', { name: '1 week' }).tap();

  await addDestination(page, 'kyoto', /^Kyoto/);
  await goOffline(page);
  await addDestination(page, 'Aunt Emi’s farm', /^Add “Aunt/);
  await button(page, /^Aunt Emi/).tap();
  await field(page, 'Arrival date').fill('2094-04-20');
  await button(page, 'Done').tap();

  await button(page, 'Add lodging').tap();
  const lodging = sheet(page, 'New lodging');
  await field(lodging, 'Name').fill('Ryokan Sakura');
  await field(lodging, 'Check-out').fill('2094-04-14');
  await button(lodging, 'Add lodging').tap();
  await expect(text(lodging, 'Check-out is before check-in.')).toBeVisible();
  await field(lodging, 'Check-out').fill('2094-04-20');
  await button(lodging, 'Add lodging').tap();
  await expect(lodging).toBeHidden();
  await expect(text(page, '1 night to book')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create trip').tap();

  await expect(heading(page, 'Spring in Japan')).toBeVisible();
  await expect(text(page, 'Night 1 of 5')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => user.all('trip'))
    .toMatchObject([{ endDate: '2094-04-21', budget: '2000.00', homeCurrency: 'USD' }]);
  expect((await user.all('destination')).sort((a, b) => a.order - b.order)).toMatchObject([
    { name: 'Kyoto', tz: 'Asia/Tokyo', currency: 'JPY' },
    { name: 'Aunt Emi’s farm', lat: null, arrivalDate: '2094-04-20' },
  ]);
});

test('acceptance 6: shrinking trip dates', async ({ page, user }) => {
  const trip = newTrip({ startDate: '2094-04-05', endDate: '2094-04-09' });
  await user.save(
    trip,
    createIn(trip, 'itineraryItem', { title: 'Market', dayDate: '2094-04-09' })
  );
  await openApp(page, user, `trips/${trip.id}`);

  await openEditor(page);
  await field(page, 'End date').fill('2094-04-08');
  await button(page, 'Save trip').tap();
  await expectItinerary(page, ['Day 1', 'Day 2', 'Day 3', 'Day 4', 'Unscheduled', 'Market']);

  await openEditor(page);
  await field(page, 'End date').fill('2094-04-09');
  await button(page, 'Save trip').tap();
  await expectItinerary(page, [
    'Day 1',
    'Day 2',
    'Day 3',
    'Day 4',
    'Day 5',
    'Market',
    'Unscheduled',
  ]);
});

test('a postponed trip takes its plan along but not its booking, and can be deleted', async ({
  page,
  user,
}) => {
  const trip = newTrip({ startDate: '2094-06-07', endDate: '2094-06-08' });
  await user.save(
    trip,
    createIn(trip, 'itineraryItem', { title: 'Castle', dayDate: '2094-06-08' }),
    createIn(trip, 'itineraryItem', { title: 'Flight', dayDate: '2094-06-07', ride: 'flight' })
  );
  await openApp(page, user, `trips/${trip.id}`);
  await openEditor(page);
  await field(page, 'Start date').fill('2094-06-14');
  await button(page, 'Save trip').tap();
  await expect(question(page)).toContainText(/Move the plan too\?.*7 days later.*1 booking stay/);
  await button(page, 'Move the plan').tap();
  await expectItinerary(page, ['Day 1', 'Day 2', 'Castle', 'Unscheduled', 'Flight']);
  const dayChips = page.getByRole('radiogroup', { name: 'Jump to a day' });
  await expect(dayChips.getByRole('radio', { checked: true })).toHaveCount(1);

  await openEditor(page);
  await button(page, 'Delete trip').tap();
  await button(question(page), 'Delete trip').tap();
  await expect(heading(page, 'No trips yet')).toBeVisible();
  await expect.poll(() => user.all('trip')).toEqual([]);
});

test('a lodging edited while the plan moves keeps both dates that the form showed', async ({
  page,
  user,
}) => {
  const trip = newTrip({ startDate: '2094-06-07', endDate: '2094-06-10' });
  const lodging = createIn(trip, 'lodging', {
    name: 'Inn',
    checkIn: '2094-06-07',
    checkOut: '2094-06-10',
  });
  await user.save(trip, lodging);
  await openApp(page, user, `trip-editor/${trip.id}`);
  await button(page, /^Inn/).tap();
  await field(page, 'Check-out').fill('2094-06-09');
  await button(page, 'Save').tap();
  await expect(sheet(page, 'Edit lodging')).toBeHidden();
  await field(page, 'Start date').fill('2094-07-05');
  await button(page, 'Save trip').tap();
  await button(page, 'Move the plan').tap();

  await expect
    .poll(() => user.read(lodging))
    .toMatchObject({ checkIn: '2094-06-07', checkOut: '2094-06-09' });
});

test('a collaborator edits the lodging, but neither edits nor deletes the trip', async ({
  page,
  user,
  newUser,
  server,
}) => {
  const owner = await newUser({ premium: true });
  const trip = createUpcomingTrip();
  await owner.save(trip);
  await server.addMember(trip, user);
  await openApp(page, user, `trips/${trip.id}`);

  await button(page, 'Trip menu').tap();
  await button(page, 'Details and lodging').tap();
  await expect(heading(page, 'Trip details')).toBeVisible();
  await expect(field(page, 'Trip name').or(button(page, 'Delete trip'))).toHaveCount(0);
  await button(page, 'Add lodging').tap();
  await field(page, 'Name').fill('Guest house');
  await button(sheet(page, 'New lodging'), 'Add lodging').tap();
  await expect
    .poll(() => owner.all('lodging'))
    .toMatchObject([{ name: 'Guest house', checkIn: '2094-04-05', checkOut: '2094-04-08' }]);
});

test('a trip that the server refuses is marked, and can still be deleted', async ({
  page,
  user,
}) => {
  await openApp(page, user, 'trips');
  await button(page, 'Plan a trip').tap();
  await goOffline(page);
  await user.save(newTrip(), newTrip());
  await field(page, 'Trip name').fill('One too many');
  await page.getByRole('radio', { name: '3 days' }).tap();
  await button(page, 'Create trip').tap();
  await goOnline(page);
  await expect(text(page, 'Not synced. This trip is only on this device.')).toBeVisible();

  await button(page, 'Back').tap();
  await button(page, /Not synced.*One too many/).tap();
  await button(page, 'Trip menu').tap();
  await button(page, 'Delete trip').tap();
  await button(question(page), 'Delete trip').tap();
  await expect(button(page, /Kyoto/)).toHaveCount(2);
  await expect(text(page, 'One too many')).toBeHidden();
});

test('a read-only trip can be read and deleted, but not edited', async ({
  page,
  newUser,
  server,
}) => {
  const user = await newUser({ premium: true });
  const trip = newTrip({ name: 'Long ago', startDate: '2020-05-01', endDate: '2020-05-02' });
  const stop = createIn(trip, 'itineraryItem', { title: 'Castle', dayDate: '2020-05-01' });
  await user.save(newTrip(), newTrip(), trip, stop);
  await server.makePremium(user, false);
  await openApp(page, user, 'trips');
  await button(page, /Read-only.*Long ago/).tap();

  const itinerary = page.getByTestId('itinerary-trip-list');
  await expect(text(itinerary, 'Castle')).toBeVisible();
  await expect(button(itinerary, /Castle|^Add/)).toHaveCount(0);
  await expect(text(page, 'Unscheduled')).toHaveCount(0);
  await button(page, 'Trip menu').tap();
  await button(page, 'Details and lodging').tap();
  await expect(heading(page, 'Trip details')).toBeVisible();
  await expect(button(page, 'Add lodging')).toBeHidden();
  await button(page, 'Delete trip').tap();
  await button(question(page), 'Delete trip').tap();
  await expect.poll(() => user.read(trip)).toBeUndefined();
});
