import { ApiError } from '@/shared/api';
import { createMemoryDeviceStatus } from '../../../../../test/support/memoryDevice';
import { Scheduler } from './Scheduler';

let scheduler;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

function start({ fail = () => null, ...work } = {}) {
  const syncedAt = [];
  const deviceStatus = createMemoryDeviceStatus();
  const sync = async () => {
    syncedAt.push(Date.now());
    if (fail()) throw fail();
  };
  scheduler = new Scheduler(
    { sync, canWait: () => false, hasUnsent: () => false, ...work },
    deviceStatus
  );
  scheduler.run();
  return { syncedAt, deviceStatus };
}

test('syncs at the start, every 30 seconds, after an edit and on reconnect', async () => {
  const { syncedAt, deviceStatus } = start();
  await pass(31_000);
  scheduler.wake();
  await pass(1000);
  deviceStatus.setConnected(true);
  await pass(0);

  expect(syncedAt).toEqual([0, 30_000, 31_000, 32_000]);
});

test('rests in the background, and syncs on return', async () => {
  const { syncedAt, deviceStatus } = start();
  deviceStatus.setForeground(false);
  await pass(100_000);
  deviceStatus.setForeground(true);
  await pass(0);

  expect(syncedAt).toEqual([0, 100_000]);
});

test('backs off further after each failure, up to 30 seconds, and says it is offline', async () => {
  const { syncedAt } = start({ fail: () => new ApiError(null) });
  await pass(200_000);

  [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000].forEach((ceiling, index) => {
    const gap = syncedAt[index + 1] - syncedAt[index];
    expect(gap).toBeGreaterThanOrEqual(ceiling / 2);
    expect(gap).toBeLessThanOrEqual(ceiling);
  });
  expect(scheduler.store.getState().link).toBe('offline');
});

test('ends offline when the network drops while a successful sync is finishing', async () => {
  const sync = jest
    .fn()
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)))
    .mockRejectedValue(new ApiError(null));
  const { deviceStatus } = start({ sync });
  deviceStatus.setConnected(false);
  await pass(200);

  expect(scheduler.store.getState().link).toBe('offline');
});

test('stays away for as long as Retry-After says, whatever is edited meanwhile', async () => {
  const busy = new ApiError({ status: 503, body: null, retryAfter: '60' });
  const { syncedAt } = start({ fail: () => (Date.now() === 0 ? busy : null) });
  await pass(10_000);
  scheduler.wake();
  await expect(scheduler.syncNow()).rejects.toBe(busy);
  await pass(55_000);

  expect(syncedAt).toEqual([0, 60_000]);
});

test('abandons a waiting pull for an edit, without calling that a failure', async () => {
  const waitForChanges = (signal) =>
    new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(new Error('aborted')))
    );
  const { syncedAt } = start({ canWait: () => true, waitForChanges });
  const links = new Set();
  scheduler.store.subscribe(({ link }) => links.add(link));
  await pass(5000);
  await scheduler.syncNow();

  expect([syncedAt, links]).toEqual([[0, 5000], new Set(['online'])]);
});

test('does not spin when the server does not hold a waiting pull', async () => {
  const { syncedAt } = start({ canWait: () => true, waitForChanges: async () => false });
  await pass(10_000);

  expect(syncedAt.length).toBeLessThanOrEqual(6);
});
