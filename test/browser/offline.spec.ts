import type { Page } from '@playwright/test';
import { newEmail } from '../support/apiClient';
import { newTask } from '../support/changes';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  openApp,
  returnToApp,
  sheet,
  signInByMail,
  tab,
  test,
  text,
} from './support';
import { expectItinerary } from './support/itinerary';

async function addTask(page: Page, title: string) {
  await button(page, 'New task').tap();
  await field(page, 'Title').fill(title);
  await button(sheet(page, 'New task'), 'Add task').tap();
  await button(page, 'Close').tap();
  await expect(sheet(page, 'New task')).toBeHidden();
}

const expectTask = (page: Page, name: string) =>
  expect(page.getByRole('checkbox', { name })).toBeVisible();

test('a day and a trip planned offline reach a second device, and persist across a reload and a server restart', async ({
  page,
  newDevice,
  productionServer: server,
}) => {
  const email = newEmail();
  async function signIn(device: Page) {
    await device.goto('/');
    await signInByMail(device, server, email);
    return device;
  }
  async function expectPlans(device: Page) {
    await expectTask(device, 'Renew passport');
    await tab(device, 'Trips').tap();
    await button(device, /Lisbon weekend/).tap();
    await expectItinerary(device, ['Day 1', 'Tram 28', 'Day 2', 'Unscheduled']);
  }

  await signIn(page);
  await expect(text(page, 'Nothing planned — add a task.')).toBeVisible();
  await goOffline(page);
  await addTask(page, 'Renew passport');
  await tab(page, 'Trips').tap();
  await button(page, 'Plan a trip').tap();
  await field(page, 'Trip name').fill('Lisbon weekend');
  await field(page, 'Start date').fill('2040-05-05');
  await field(page, 'End date').fill('2040-05-06');
  await button(page, 'Create trip').tap();
  await button(page, 'Add stop to Day 1').tap();
  await field(sheet(page, 'New stop'), 'Title').fill('Tram 28');
  await button(sheet(page, 'New stop'), 'Add stop').tap();
  await expectItinerary(page, ['Day 1', 'Tram 28', 'Day 2', 'Unscheduled']);

  const account = await server.signIn(email);
  expect(await account.all('task')).toEqual([]);
  await goOnline(page);
  await expect.poll(() => account.all('itineraryItem')).toHaveLength(1);

  await server.restart();
  await expectPlans(await signIn(await newDevice()));
  await page.goto('/');
  await expectPlans(page);
});

test('edits made offline in two tabs all sync, also after one tab closes', async ({
  page,
  context,
  user,
}) => {
  await openApp(page, user);
  const otherTab = await context.newPage();
  await otherTab.goto('/app/today');
  await expect(text(otherTab, 'Nothing planned — add a task.')).toBeVisible();
  await goOffline(page);

  await addTask(otherTab, 'From the second tab');
  await addTask(page, 'From the first tab');
  await expectTask(otherTab, 'From the first tab');
  await otherTab.close();
  await goOnline(page);

  await expectTask(page, 'From the second tab');
  await expect.poll(() => user.all('task')).toHaveLength(2);
});

test('a storage quota error shows a banner until writes succeed, and the edit still syncs', async ({
  page,
  user,
}) => {
  await user.save(newTask({ title: 'Stored earlier' }));
  await openApp(page, user);
  await expectTask(page, 'Stored earlier');
  const originalPut = await page.evaluateHandle(() => {
    const original = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return original;
  });

  await addTask(page, 'No room for this');
  await expect(text(page, 'storage is full')).toBeVisible();
  await expect.poll(() => user.all('task')).toHaveLength(2);

  await originalPut.evaluate((original) => void (IDBObjectStore.prototype.put = original));
  await returnToApp(page);
  await expect(text(page, 'storage is full')).toBeHidden();
});
