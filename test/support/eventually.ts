import { setTimeout as pause } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, for what a job or another process brings about. */
export async function eventually<Result>(check: () => Result | Promise<Result>, limitMs = 45_000) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(25);
    }
  }
}
