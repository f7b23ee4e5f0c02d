import { expect, type Locator } from '@playwright/test';

const MAX_TAB_PRESSES = 80;

const isFocused = (target: Locator) =>
  target.evaluate((element) => element === document.activeElement);

/** Presses Tab until `target` has the focus. Unlike `focus()`, it fails outside the tab order. */
export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let count = 0; count < MAX_TAB_PRESSES && !(await isFocused(target)); count++) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
}

/** Tabs to `control`, checks its focus ring, and presses `key`. */
export async function activateControl(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press(key);
}

export async function typeIntoField(input: Locator, value: string) {
  await tabTo(input);
  await input.page().keyboard.type(value);
}
