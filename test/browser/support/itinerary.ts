import { expect, type Page } from '@playwright/test';

/** The day headings and stops from top to bottom. A recycling list keeps them in no other order. */
async function readItinerary(page: Page) {
  const parts = await page
    .getByTestId('itinerary-trip-list')
    .locator('h2, [data-testid="itinerary-stop-handle"]')
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel?.replace('Move ', '') ?? element.textContent,
        top: element.getBoundingClientRect().top,
      }))
    );
  return parts.sort((a, b) => a.top - b.top).map(({ name }) => name);
}

export async function expectItinerary(page: Page, names: string[]) {
  await expect.poll(() => readItinerary(page)).toEqual(names);
}
