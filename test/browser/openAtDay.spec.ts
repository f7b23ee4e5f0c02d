import { addDays, datesIn } from '@dayfarer/core/dates';
import type { Page } from '@playwright/test';
import { createIn, newTrip } from '../support/changes';
import { createRandom } from '../support/random';
import { expect, heading, openApp, test } from './support';

const DATES = { startDate: '2094-04-01', endDate: '2094-04-30' };
const FOOTER_HEIGHT = 100;

/** The height of each gap below a visible row. An overlap is negative. */
async function getRowGaps(page: Page) {
  const listBottom = page.viewportSize()!.height - FOOTER_HEIGHT;
  const rects = await page
    .getByRole('main')
    .locator('[data-list-cell]')
    .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().toJSON()));
  const rows = rects
    .filter(({ top, bottom }) => bottom > 0 && top < listBottom)
    .sort((a, b) => a.top - b.top);
  return rows
    .map(({ bottom }, index) => (rows[index + 1]?.top ?? Math.max(bottom, listBottom)) - bottom)
    .filter((gap) => Math.abs(gap) > 1);
}

async function expectListToOpenAt(page: Page, path: string, dayNumber: number) {
  await page.goto(`/app/${path}?date=${addDays(DATES.startDate, dayNumber - 1)}`);
  await expect(heading(page, `Day ${dayNumber}`)).toBeInViewport();
  await expect.poll(() => getRowGaps(page)).toEqual([]);
}

test('the itinerary opens at a day with no blank space', async ({ page, user }) => {
  const trip = newTrip(DATES);
  const random = createRandom(1);
  const createStop = (dayDate: string, order: number) =>
    createIn(trip, 'itineraryItem', {
      title: 'Stop',
      note: 'A note. '.repeat(random.pick([0, 0, 1, 20])),
      dayDate,
      order,
    });
  await user.save(
    trip,
    ...datesIn(DATES).flatMap((date) =>
      Array.from({ length: 10 }, (_, order) => createStop(date, order))
    )
  );
  await openApp(page, user);
  await expectListToOpenAt(page, `trips/${trip.id}/itinerary`, 14);
});

test('the itinerary selects the last day, which cannot reach the top', async ({ page, user }) => {
  const trip = newTrip(DATES);
  await user.save(trip);
  await openApp(page, user, `trips/${trip.id}/itinerary?date=${DATES.endDate}`);

  await expect(heading(page, 'Day 30')).toBeInViewport();
  const chip = page.getByRole('radio', { name: 'Fri 30' });
  await expect(chip).toBeInViewport();
  await expect(chip).toBeChecked();
});

test('a journal of long entries opens at a day with no blank space', async ({ page, user }) => {
  const trip = newTrip(DATES);
  const random = createRandom(1);
  await user.save(
    trip,
    ...datesIn(DATES).map((dayDate) =>
      createIn(trip, 'journalEntry', { dayDate, text: 'We walked. '.repeat(random.int(1, 90)) })
    )
  );
  await openApp(page, user);
  await expectListToOpenAt(page, `trips/${trip.id}/journal`, 12);
  await expectListToOpenAt(page, `trips/${trip.id}/journal`, 22);
});
