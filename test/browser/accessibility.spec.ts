import type { Locator, Page } from '@playwright/test';
import { STACK_PATHS, TAB_PATHS } from '../../frontend/src/app/navigation/paths';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  setClock,
  sheet,
  tab,
  test,
  text,
} from './support';
import { seedSampleAccount } from './support/sampleAccount';

type ContentLocators = Record<string, (page: Page) => Locator>;

const ROUTE_PATHS = { ...TAB_PATHS, ...STACK_PATHS };

/** For each route, an element that renders only after the screen's data has loaded. */
const SCREEN_CONTENT: ContentLocators = {
  Today: (page) => text(page, 'Dentist'),
  Calendar: (page) => text(page, 'Dentist'),
  Trips: (page) => text(page, 'Oslo'),
  Profile: (page) => text(page, '4 active'),
  Task: (page) => button(page, 'More for Draw the charts'),
  Routines: (page) => text(page, 'Morning run'),
  TripTodos: (page) => text(page, 'Renew travel insurance'),
  CalendarImport: (page) => button(page, /^Choose/),
  TripExport: (page) => heading(page, 'For other apps'),
  SettleUp: (page) => button(page, /^Record/),
  Search: (page) => field(page, 'Search'),
  Settings: (page) => text(page, 'Your data'),
  Sync: (page) => text(page, 'Up to date'),
  Trip: (page) => text(page, 'Haruka express'),
  TripEditor: (page) => text(page, 'Naramachi inn'),
  SuggestedPlan: (page) => button(page, 'Accept'),
  SuggestedPacking: (page) => button(page, /^Add \d+ items$/),
  SuggestedSummary: (page) => button(page, 'Accept'),
  Share: (page) => field(page, 'Invite by email'),
  Invite: (page) => button(page, 'Accept'),
  Paywall: (page) => text(page, 'You have Premium.'),
  Subscription: (page) => heading(page, 'What you have'),
  Support: (page) => button(page, 'Send message'),
  Privacy: (page) => heading(page, 'Your choices'),
  DeleteAccount: (page) => button(page, 'Delete my account'),
};

const TRIP_TAB_CONTENT: ContentLocators = {
  Itinerary: (page) => text(page, 'Haruka express'),
  Packing: (page) => text(page, 'T-shirts'),
  Expenses: (page) => text(page, 'Tea ceremony for two'),
  Journal: (page) => page.getByTestId('journal-page-text'),
};

/** By path pattern: the name of each button that opens a sheet, and that sheet's title. */
const SHEETS = {
  today: [['New task', 'New task']],
  routines: [[/^Morning run/, 'Edit routine']],
  'trip-editor/:tripId': [
    ['Add destination', 'Add destination'],
    ['Add lodging', 'New lodging'],
    [/^Home currency/, 'Home currency'],
  ],
  'trips/:tripId': [
    ['Trip menu', 'A week in Kyoto'],
    ['Add stop to Day 1', 'New stop'],
    [/^booking\.pdf/, 'booking.pdf'],
    ['Build with AI', 'Build with AI'],
  ],
  'trips/:tripId/packing': [[/^T-shirts/, 'Edit item']],
  'trips/:tripId/expenses': [['Add expense', 'New expense']],
  'trips/:tripId/journal': [[/^Write/, /^Day 1/]],
};

const buildPath = (pattern: string, params: Record<string, string>) =>
  pattern.replace(/\/:(\w+)\??/g, (_, name) => (params[name] ? `/${params[name]}` : ''));

let routeParams: Record<string, string>;

const openRoute = (page: Page, pattern: string) =>
  page.goto(`/app/${buildPath(pattern, routeParams)}`);

test.use({ reducedMotion: 'reduce' });

test('SCREEN_CONTENT lists every route', () => {
  expect(Object.keys(SCREEN_CONTENT).sort()).toEqual(Object.keys(ROUTE_PATHS).sort());
});

test.describe('axe finds no serious violation', () => {
  test.beforeEach(async ({ page, newUser }) => {
    const user = await newUser({ premium: true });
    // The server's clock is real, so the date is today's. Midnight is a whole day away.
    const now = `${new Date().toISOString().slice(0, 10)}T00:00:00Z`;
    routeParams = await seedSampleAccount(user, await newUser({ premium: true }), new Date(now));
    await setClock(page, now);
    await openApp(page, user);
  });

  test('on any screen', async ({ page }) => {
    test.slow();
    for (const [name, getContent] of Object.entries(SCREEN_CONTENT)) {
      await test.step(name, async () => {
        await openRoute(page, ROUTE_PATHS[name]);
        await expect(getContent(page).first()).toBeVisible();
        await expectAccessible(page);
      });
    }
  });

  test('on any trip tab', async ({ page }) => {
    await openRoute(page, ROUTE_PATHS.Trip);
    await expect(page.getByRole('tab')).toHaveText(Object.keys(TRIP_TAB_CONTENT));
    for (const [name, getContent] of Object.entries(TRIP_TAB_CONTENT)) {
      await test.step(name, async () => {
        await tab(page, name).tap();
        await expect(getContent(page).first()).toBeVisible();
        await expectAccessible(page);
      });
    }
  });

  test('in the main sheets, in the dark scheme', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    for (const [pattern, sheets] of Object.entries(SHEETS)) {
      await openRoute(page, pattern);
      for (const [buttonName, title] of sheets) {
        await test.step(String(title), async () => {
          await button(page, buttonName).first().tap();
          const closeButton = button(sheet(page, title), 'Close');
          await expect(closeButton).toBeInViewport();
          await expectAccessible(page);
          await closeButton.tap();
          await expect(closeButton).toBeHidden();
        });
      }
    }
  });
});
