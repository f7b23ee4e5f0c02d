import { addDays } from '@dayfarer/core/dates';
import type { Locator, Page } from '@playwright/test';
import { createIn, newTrip } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  sheet,
  test,
  text,
  touchDrag,
} from './support';
import { expectItinerary } from './support/itinerary';

const KYOTO = { name: 'Kyoto', placeId: 'kyoto', lat: 35.02, lng: 135.75, tz: 'Asia/Tokyo' };
const [FIRST_DAY, SECOND_DAY] = ['2094-04-05', '2094-04-06'];

const twoDays = () => newTrip({ startDate: FIRST_DAY, endDate: SECOND_DAY });
const handle = (page: Page, title: string) => button(page, `Move ${title}`);

async function distanceDown(from: Locator, to: Locator) {
  return (await to.boundingBox())!.y - (await from.boundingBox())!.y;
}

async function holdWithMouse(target: Locator, dy: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + dy, { steps: 12 });
}

test('a stop goes to another day by touch, by mouse and by “Move to…”', async ({ page, user }) => {
  const trip = twoDays();
  const [temple, ...others] = [
    ['Temple', FIRST_DAY, '09:00'],
    ['Market', FIRST_DAY, '12:00'],
    ['Garden', SECOND_DAY, '10:00'],
    ['Dinner', SECOND_DAY, '19:00'],
  ].map(([title, dayDate, time], order) =>
    createIn(trip, 'itineraryItem', { title, dayDate, time, order })
  );
  await user.save(trip, temple, ...others);
  // With no stop near an edge, the list holds still.
  await page.setViewportSize({ width: 390, height: 1200 });
  await openApp(page, user, `trips/${trip.id}`);
  const asPlanned = ['Day 1', 'Temple', 'Market', 'Day 2', 'Garden', 'Dinner', 'Unscheduled'];
  await expectItinerary(page, asPlanned);
  await expectAccessible(page);

  const dy = await distanceDown(handle(page, 'Temple'), handle(page, 'Garden'));
  await touchDrag(handle(page, 'Temple'), { dy, holdMs: 300 });
  await expectItinerary(page, [
    'Day 1',
    'Market',
    'Day 2',
    'Garden',
    'Temple',
    'Dinner',
    'Unscheduled',
  ]);
  await button(page, 'Undo').tap();
  await expectItinerary(page, asPlanned);

  await holdWithMouse(
    handle(page, 'Dinner'),
    await distanceDown(handle(page, 'Dinner'), handle(page, 'Market'))
  );
  await page.mouse.up();
  await expectItinerary(page, [
    'Day 1',
    'Temple',
    'Dinner',
    'Market',
    'Day 2',
    'Garden',
    'Unscheduled',
  ]);

  await handle(page, 'Temple').tap();
  await button(page, 'Move to…').tap();
  await sheet(page, 'Move to')
    .getByRole('radio', { name: /^Day 2/ })
    .tap();
  await expectItinerary(page, [
    'Day 1',
    'Dinner',
    'Market',
    'Day 2',
    'Temple',
    'Garden',
    'Unscheduled',
  ]);
  await expect.poll(() => user.read(temple)).toMatchObject({ dayDate: SECOND_DAY });
});

test('a 60-day trip draws only the days in view, and a drag scrolls it', async ({ page, user }) => {
  const trip = newTrip({ startDate: FIRST_DAY, endDate: addDays(FIRST_DAY, 59) });
  const stops = Array.from({ length: 600 }, (_, order) => {
    const dayDate = addDays(FIRST_DAY, Math.floor(order / 10));
    return createIn(trip, 'itineraryItem', { title: `Stop ${order}`, dayDate, order });
  });
  await user.save(trip, ...stops);
  await openApp(page, user, `trips/${trip.id}`);

  const chip = page.getByRole('radiogroup', { name: 'Jump to a day' }).getByRole('radio').nth(30);
  await chip.tap();
  await expect(heading(page, 'Day 31')).toBeInViewport();
  expect(await page.getByTestId('itinerary-day-stop').count()).toBeLessThan(40);

  await holdWithMouse(handle(page, 'Stop 300'), 470);
  await expect(chip).not.toBeChecked();
  await page.mouse.up();
  await expect
    .poll(async () => (await user.read(stops[300])).dayDate > addDays(FIRST_DAY, 30))
    .toBe(true);
});

test('a day stays selected while its lodging is at the top of the list', async ({ page, user }) => {
  // A past trip has no to-dos row above Day 1, so the scroll offsets do not depend on the date.
  const trip = newTrip({ startDate: '2021-04-05', endDate: '2021-04-18' });
  await user.save(
    trip,
    createIn(trip, 'lodging', { name: 'Inn', checkIn: '2021-04-05', checkOut: '2021-04-06' })
  );
  await openApp(page, user, `trips/${trip.id}`);

  await button(page, /^Inn/).hover();
  await page.mouse.wheel(0, 170);
  await expect(page.getByRole('radio', { name: 'Tue 6' })).toBeChecked();
  await page.mouse.wheel(0, -100);
  await expect(page.getByRole('radio', { name: 'Mon 5' })).toBeChecked();
});

test.describe('from Toronto', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('a suggested Kyoto sight on 6 April at 09:00 is there in Tokyo too', async ({
    page,
    user,
    newDevice,
  }) => {
    const trip = twoDays();
    await user.save(trip, createIn(trip, 'destination', KYOTO));
    await openApp(page, user, `trips/${trip.id}`);
    await button(page, 'Add stop to Day 2').tap();
    const form = sheet(page, 'New stop');
    await field(form, 'Time').fill('09:00');
    await button(form, 'Add stop').tap();
    await expect(text(form, 'Enter a title.')).toBeVisible();
    await field(form, 'Place').fill('kiyomizu');
    await button(form, 'Kiyomizu-dera').tap();
    await button(form, 'Add stop').tap();
    await expect
      .poll(() => user.all('itineraryItem'))
      .toMatchObject([{ dayDate: '2094-04-06', time: '09:00', lat: expect.closeTo(35, 1) }]);

    const inTokyo = await newDevice({ timezoneId: 'Asia/Tokyo' });
    await openApp(inTokyo, user, `trips/${trip.id}`);
    for (const phone of [page, inTokyo]) {
      await expectItinerary(phone, ['Day 1', 'Day 2', 'Kiyomizu-dera', 'Unscheduled']);
      await expect(text(phone, 'Tue, Apr 6 · Kyoto')).toBeVisible();
      await expect(button(phone, /^9:00\sAM Kiyomizu-dera/)).toBeVisible();
    }
  });
});

test('a flight across the date line is marked “−1 day”, and its code copies', async ({
  page,
  user,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const trip = newTrip({ startDate: '2094-04-15', endDate: '2094-04-16' });
  await user.save(trip);
  await openApp(page, user, `trips/${trip.id}`);
  await button(page, 'Add stop to Day 2').tap();
  await page.getByRole('radio', { name: 'Flight' }).tap();
  const ticket = {
    From: 'Tokyo',
    To: 'Los Angeles',
    'Departure time': '00:30',
    'Arrival date': '2094-04-15',
    'Arrival time': '18:25',
    'Confirmation code': 'X7K2PQ',
  };
  for (const [label, value] of Object.entries(ticket)) await field(page, label).fill(value);
  await button(page, 'Add flight').tap();

  const flight = button(page, /Flight to Los Angeles.*Arrives 6:25\sPM −1 day/);
  await button(page, 'Copy confirmation code X7K2PQ').tap();
  await expect(text(page, 'Confirmation code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('X7K2PQ');

  await flight.tap();
  await button(page, 'Delete').tap();
  await expect(flight).toBeHidden();
  await button(page, 'Undo').tap();
  await expect(flight).toBeVisible();
});
