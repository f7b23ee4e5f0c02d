import { createStore } from 'zustand/vanilla';
import { ApiError, hasCode } from '@/shared/api';
import type { Presence } from '@/shared/services';
import { backoffMs, sleep } from './delays';

const POLL_MS = 30_000;
// A waiting pull that comes back empty sooner than this was not held, so asking again would spin.
const MIN_HELD_MS = 1000;

export interface Connection {
  /** `offline`: no answer came. `failing`: the server answered, with trouble. */
  link: 'online' | 'offline' | 'failing';
  lastSyncedAt: number | null;
}

export interface SyncWork {
  sync(signal: AbortSignal): Promise<void>;
  /** Holds a pull open, and returns whether it brought anything. */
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
  private readonly life = new AbortController();
  private rest = new AbortController();
  private waiters: Waiter[] = [];
  /** Set while the server has asked this device to stay away. */
  private heldOffBy: ApiError | null = null;

  constructor(
    private readonly work: SyncWork,
    private readonly presence: Presence
  ) {}

  /** Runs until `stop`. */
  async run(): Promise<void> {
    const subscriptions = [
      this.presence.onForegroundChange((isForeground) => isForeground && this.wake()),
      this.presence.onNetworkChange((isConnected) => {
        if (isConnected) this.wake();
        else this.store.setState({ link: 'offline' });
      }),
    ];
    for (let failures = 0; !this.life.signal.aborted;) {
      this.rest = new AbortController();
      try {
        await this.syncForWaiters();
        failures = 0;
        await this.idle(this.rest.signal);
      } catch (error) {
        failures += 1;
        await this.backOff(error, failures);
      }
    }
    for (const unsubscribe of subscriptions) unsubscribe();
    this.failWaiters(new ApiError(null));
  }

  wake(): void {
    this.rest.abort();
  }

  /** Resolves when everything written so far has been sent, and the server's changes pulled. */
  syncNow(): Promise<void> {
    if (this.heldOffBy || this.life.signal.aborted)
      return Promise.reject(this.heldOffBy ?? new ApiError(null));
    this.wake();
    return new Promise((resolve, reject) => this.waiters.push({ resolve, reject }));
  }

  stop(): void {
    this.life.abort();
    this.wake();
  }

  private async syncForWaiters(): Promise<void> {
    const waiters = this.waiters.splice(0);
    const round = this.work.sync(this.life.signal).then(() => this.noteSuccess());
    for (const { resolve, reject } of waiters) round.then(resolve, reject);
    await round;
  }

  private async idle(woken: AbortSignal): Promise<void> {
    while (!woken.aborted && this.presence.isForeground() && this.work.canWait()) {
      const startedAt = Date.now();
      try {
        const hadNews = await this.work.waitForChanges(woken);
        this.noteSuccess();
        if (!hadNews && Date.now() - startedAt < MIN_HELD_MS) return sleep(backoffMs(3), woken);
      } catch (error) {
        if (!woken.aborted) throw error;
      }
    }
    if (this.work.hasUnsent()) return sleep(backoffMs(1), woken);
    do await sleep(POLL_MS, woken);
    while (!woken.aborted && !this.presence.isForeground());
  }

  private async backOff(error: unknown, failures: number): Promise<void> {
    if (this.life.signal.aborted) return;
    this.store.setState({ link: hasCode(error, 'unreachable') ? 'offline' : 'failing' });
    if (error instanceof ApiError && error.retryAfterMs > 0) {
      this.heldOffBy = error;
      this.failWaiters(error);
      await sleep(error.retryAfterMs, this.life.signal);
      this.heldOffBy = null;
    }
    await sleep(backoffMs(failures), this.rest.signal);
  }

  private noteSuccess(): void {
    this.store.setState({ link: 'online', lastSyncedAt: Date.now() });
  }

  private failWaiters(error: ApiError): void {
    for (const { reject } of this.waiters.splice(0)) reject(error);
  }
}
