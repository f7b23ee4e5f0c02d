import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `assertion` until it stops throwing. After `timeoutMs`, rethrows its last error. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 45_000
) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
