import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;
/** A step is about one day that a repeat rule looks at. */
const STEPS_PER_FILE = 300_000;

/** Bounds the work that one file can cause, and lets other requests through while it is done. */
export class WorkBudget {
  stepsLeft = STEPS_PER_FILE;
  private sliceStart = performance.now();

  async yieldIfDue(): Promise<void> {
    if (performance.now() - this.sliceStart < SLICE_MS) return;
    await setImmediate();
    this.sliceStart = performance.now();
  }
}
