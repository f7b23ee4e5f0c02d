import { randomInt } from 'node:crypto';
import { ApiError } from '../../common/errors';
import type { Services } from '../../services';
import { hasPriority, visibleScopes } from './pull';

// A few slow calls are no overload: this many must all be late.
const LATE_CALLS = 64;
const LATE_AFTER_MS = { free: 2000, priority: 8000 };

/** The sync calls that this server is working on. When it falls behind, free accounts wait first. */
export class LoadShedder {
  /** The oldest first. */
  private readonly calls = new Set<{ startedAt: number }>();

  constructor(private readonly services: Services) {}

  /** Throws `unavailable`, with a time to come back, if the user has to wait. */
  async admit(userId: string): Promise<void> {
    const delayMs = this.delayMs();
    if (delayMs < LATE_AFTER_MS.free) return;
    const hasRoomLeft = delayMs < LATE_AFTER_MS.priority;
    if (hasRoomLeft && hasPriority(await visibleScopes(this.services, userId))) return;
    throw new ApiError('unavailable', 'Dayfarer is busy. Your changes will sync in a moment.', {
      // Spread out, so that the devices do not all return at once.
      retryAfterSeconds: randomInt(5, 16),
    });
  }

  async run<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    await this.admit(userId);
    const call = { startedAt: this.services.clock().getTime() };
    this.calls.add(call);
    return work().finally(() => this.calls.delete(call));
  }

  private delayMs(): number {
    let count = 0;
    for (const { startedAt } of this.calls) {
      count += 1;
      if (count === LATE_CALLS) return this.services.clock().getTime() - startedAt;
    }
    return 0;
  }
}
