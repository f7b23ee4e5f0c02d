import { createStore } from 'zustand/vanilla';
import { ApiError, hasCode } from '@/shared/api';
import type { DeviceStatus } from '@/shared/services';
import { backoffMs, sleep } from './delays';

const POLL_MS = 30_000;
// An empty long poll that returns sooner was not held open, so repeating it would busy-loop.
const MIN_LONG_POLL_MS = 1000;

export interface Connection {
  /** `offline`: no response. `failing`: the server responded with an error. */
  link: 'online' | 'offline' | 'failing';
  lastSyncedAt: number | null;
}

export interface SyncWork {
  sync(signal: AbortSignal): Promise<void>;
  /** Long-polls, and returns whether there were changes. */
  waitForChanges(signal: AbortSignal): Promise<boolean>;
  canWait(): boolean;
  hasUnsent(): boolean;
}

interface Waiter {
  resolve(): void;
  reject(error: unknown): void;
}

/** Decides when to sync: after an edit, on return, on reconnect, every 30 seconds, or live. */
export class Scheduler {
  readonly store = createStore<Connection>(() => ({ link: 'online', lastSyncedAt: null }));
  private readonly stopController = new AbortController();
  private wakeController = new AbortController();
  private waiters: Waiter[] = [];
  /** Set for the duration of a `Retry-After` response. */
  private retryAfterError: ApiError | null = null;

  constructor(
    private readonly work: SyncWork,
    private readonly deviceStatus: DeviceStatus
  ) {}

  /** Runs until `stop`. */
  async run(): Promise<void> {
    const subscriptions = [
      this.deviceStatus.onForegroundChange((isForeground) => isForeground && this.wake()),
      this.deviceStatus.onNetworkChange((isConnected) => {
        if (!isConnected) this.store.setState({ link: 'offline' });
        // On a disconnect too, because a sync that is just finishing sets `link` back to online.
        this.wake();
      }),
    ];
    for (let failures = 0; !this.stopController.signal.aborted;) {
      this.wakeController = new AbortController();
      try {
        await this.syncForWaiters();
        failures = 0;
        await this.idle(this.wakeController.signal);
      } catch (error) {
        failures += 1;
        await this.backOff(error, failures);
      }
    }
    for (const unsubscribe of subscriptions) unsubscribe();
    this.failWaiters(new ApiError(null));
  }

  wake(): void {
    this.wakeController.abort();
  }

  /** Resolves when everything written so far has been sent, and the server's changes pulled. */
  syncNow(): Promise<void> {
    if (this.retryAfterError || this.stopController.signal.aborted)
      return Promise.reject(this.retryAfterError ?? new ApiError(null));
    this.wake();
    return new Promise((resolve, reject) => this.waiters.push({ resolve, reject }));
  }

  stop(): void {
    this.stopController.abort();
    this.wake();
  }

  private async syncForWaiters(): Promise<void> {
    const waiters = this.waiters.splice(0);
    const round = this.work.sync(this.stopController.signal).then(() => this.recordSuccess());
    for (const { resolve, reject } of waiters) round.then(resolve, reject);
    await round;
  }

  private async idle(wakeSignal: AbortSignal): Promise<void> {
    while (!wakeSignal.aborted && this.deviceStatus.isForeground() && this.work.canWait()) {
      const startedAt = Date.now();
      try {
        const hasChanges = await this.work.waitForChanges(wakeSignal);
        this.recordSuccess();
        if (!hasChanges && Date.now() - startedAt < MIN_LONG_POLL_MS)
          return sleep(backoffMs(3), wakeSignal);
      } catch (error) {
        if (!wakeSignal.aborted) throw error;
      }
    }
    if (this.work.hasUnsent()) return sleep(backoffMs(1), wakeSignal);
    do await sleep(POLL_MS, wakeSignal);
    while (!wakeSignal.aborted && !this.deviceStatus.isForeground());
  }

  private async backOff(error: unknown, failures: number): Promise<void> {
    if (this.stopController.signal.aborted) return;
    this.store.setState({ link: hasCode(error, 'unreachable') ? 'offline' : 'failing' });
    if (error instanceof ApiError && error.retryAfterMs > 0) {
      this.retryAfterError = error;
      this.failWaiters(error);
      await sleep(error.retryAfterMs, this.stopController.signal);
      this.retryAfterError = null;
    }
    await sleep(backoffMs(failures), this.wakeController.signal);
  }

  private recordSuccess(): void {
    this.store.setState({ link: 'online', lastSyncedAt: Date.now() });
  }

  private failWaiters(error: ApiError): void {
    for (const { reject } of this.waiters.splice(0)) reject(error);
  }
}
