import { button, expect, heading, openApp, sheet, test, touchDrag } from './support';

test.beforeEach(async ({ page, user }) => {
  await openApp(page, user);
  await button(page, 'New task').tap();
  await expect(button(page, 'Close')).toBeInViewport();
});

test('a sheet closes on a tap above it', async ({ page }) => {
  const newTaskSheet = sheet(page, 'New task');
  // Repeated, because the scrim ignores a tap that could be part of a double tap.
  await expect(async () => {
    await page.touchscreen.tap(5, 5);
    expect(await newTaskSheet.isVisible()).toBe(false);
  }).toPass();
});

test('a sheet closes when it is dragged entirely out of view', async ({ page }) => {
  await touchDrag(heading(page, 'New task'), { dy: 500, holdMs: 150 });
  await expect(sheet(page, 'New task')).toBeHidden();
});
