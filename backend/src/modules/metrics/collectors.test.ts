import { register } from 'prom-client';
import { collectStorageMetrics } from './collectors';

test('a scrape completes while the job count hangs', async () => {
  const storage = { countPoolWaiters: () => 7, countJobs: () => new Promise(() => undefined) };
  collectStorageMetrics(storage, 1);
  expect(await register.metrics()).toContain('dayfarer_database_pool_waiting 7');
});
