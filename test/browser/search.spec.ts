import { create, createIn, newTask, newTrip } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  heading,
  openApp,
  tab,
  test,
  text,
} from './support';

test('search finds plans offline, and each result opens where it lives', async ({ page, user }) => {
  const [trip, task] = [newTrip(), newTask({ title: 'Plan the temples' })];
  const spend = (note, date) =>
    createIn(trip, 'expense', { amount: '4', currency: 'EUR', note, date });
  await user.save(
    trip,
    task,
    create('subtask', { taskId: task.id, title: 'Read about Tōfuku-ji' }),
    createIn(trip, 'itineraryItem', { title: 'Tōfuku-ji', dayDate: '2027-04-06' }),
    createIn(trip, 'packingItem', { name: 'Tofuku-ji stamp book' }),
    spend('TŌFUKU-JI tickets', '2027-04-06'),
    ...Array.from({ length: 40 }, (_, index) => spend(`Snack ${index}`, '2027-04-07'))
  );
  await openApp(page, user);
  await expect(text(page, 'Plan the temples')).toBeVisible();
  await goOffline(page);

  await button(page, 'Search').tap();
  await expect(field(page, 'Search')).toBeFocused();
  await page.keyboard.type('tofuku');
  await expect(page.getByTestId('search-results-match')).toHaveCount(4);
  await expectAccessible(page);

  await button(page, /^TŌFUKU-JI tickets/).tap();
  await expect(tab(page, 'Expenses')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, /^TŌFUKU-JI tickets/)).toBeInViewport();
  await button(page, 'Back').tap();
  await button(page, /stamp book/).tap();
  await expect(page.getByRole('checkbox', { name: 'Tofuku-ji stamp book' })).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, /^Read about/).tap();
  await expect(field(page, 'Title')).toHaveValue('Plan the temples');
  await button(page, 'Back').tap();

  await field(page, 'Search').fill('snack');
  await expect(button(page, /^Snack/)).toHaveCount(5);
  await button(page, 'Show more in Expenses').tap();
  await expect(button(page, /^Snack/).nth(5)).toBeVisible();
  await field(page, 'Search').fill('snack tofuku');
  await expect(heading(page, 'Nothing found')).toBeVisible();
});
