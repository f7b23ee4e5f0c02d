import { newTask } from '../support/changes';
import { button, expect, heading, openApp, setClock, tab, test } from './support';

const WEDNESDAY = '2027-04-14';

test.beforeEach(({ page }) => setClock(page, `${WEDNESDAY}T08:00:00Z`));

test.describe('a long Today list, scrolled to its end,', () => {
  test.beforeEach(async ({ page, user }) => {
    const tasks = Array.from({ length: 40 }, (_, order) =>
      newTask({ title: `Chore ${order}`, dueDate: WEDNESDAY, order })
    );
    await user.save(...tasks);
    await openApp(page, user);
    await heading(page, 'Your day').hover();
    await page.mouse.wheel(0, 10_000);
    await expect(button(page, 'Chore 39')).toBeInViewport();
  });

  test('returns to the top when its tab is tapped', async ({ page }) => {
    await tab(page, 'Today').tap();
    await expect(heading(page, 'Your day')).toBeInViewport();
  });

  test('returns to the top on a new day', async ({ page }) => {
    await setClock(page, '2027-04-15T07:00:00Z');
    await expect(heading(page, 'Overdue')).toBeInViewport();
  });
});

test('on a small phone, the selected day’s first task is above the tab bar', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.save(newTask({ title: 'Dentist', dueDate: WEDNESDAY }));
  await openApp(page, user, 'calendar');
  const row = await button(page, 'Dentist').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(row.y + row.height).toBeLessThan(tabBar.y);
});
