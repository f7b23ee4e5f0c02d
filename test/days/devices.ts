import { momentOf, progressOf } from '@dayfarer/core/progress';
import { todayLists } from '@/features/tasks/model/taskLists';
import { startTestServer } from '../support/testServer';
import { openEngine, syncAll } from '../sync/support/engine';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns a function that signs a new user in on two devices, each with the real sync engine. */
export function withDevices() {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  return async () => {
    // Clear of the limit on sign-ins from one client.
    server.advanceClock(3_600_000);
    const user = await server.signIn();
    const [phone, tablet] = [await openEngine(server, user), await openEngine(server, user)];
    await syncAll(phone, tablet);
    return { user, phone, tablet };
  };
}

export const progressOn = (device, now = new Date()) =>
  progressOf(device.plans().tickDays(), momentOf(now));

export const listsOn = (device, today) => todayLists(device.plans(), today, new Set());

export const titles = (tasks) => tasks.map(({ title }) => title);

export function addTrip(device, startDate, endDate) {
  const fields = { name: 'Kyoto', startDate, endDate, currency: 'EUR', homeCurrency: 'EUR' };
  return device.plans().find('trip', { id: device.write.create('trip', fields) });
}

export function addRoutine(device, fields = {}) {
  const id = device.write.create('routine', { title: 'Run', weekdays: EVERY_DAY, ...fields });
  return device.plans().find('routine', { id });
}
