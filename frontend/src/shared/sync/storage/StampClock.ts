import { MAX_CLOCK_LEAD_MS } from '@dayfarer/core/api';
import { z } from 'zod';
import { readJson, writeJson, type KeyValueStorage } from '@/shared/services';

const KEY = 'clock';
// Less than this is the network's delay, not a clock that was changed.
const OFFSET_TOLERANCE_MS = 2000;

const storedSchema = z.object({ offsetMs: z.number(), receivedMs: z.number() });

/** Stamps each edit later than everything this device has seen or written, whatever its clock says. */
export class StampClock {
  private offsetMs = 0;
  private receivedMs = 0;
  private lastMs = 0;
  private storedOffsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly now: () => number
  ) {}

  next(): string {
    this.lastMs = Math.max(this.now() + this.offsetMs, this.receivedMs + 1, this.lastMs + 1);
    return new Date(this.lastMs).toISOString();
  }

  /** Makes later stamps exceed `stamp`, which comes from an earlier run or another tab. */
  observeStamp(stamp: string): void {
    this.lastMs = Math.max(this.lastMs, Date.parse(stamp));
  }

  observeServerTime(clock: string): void {
    this.offsetMs = Date.parse(clock) - this.now();
    this.receivedMs = Math.max(this.receivedMs, Date.parse(clock));
  }

  /**
   * Rewinds to the newest of `stamps` that the server accepts. Returns a test for rejected stamps.
   */
  rewind(serverTime: string, stamps: readonly string[]): (stamp: string) => boolean {
    const latestMs = Date.parse(serverTime) + MAX_CLOCK_LEAD_MS;
    const isAhead = (stamp: string): boolean => Date.parse(stamp) > latestMs;
    // Only a server whose own clock was put back has sent a time that it now refuses.
    if (this.receivedMs > latestMs) this.receivedMs = 0;
    this.observeServerTime(serverTime);
    this.lastMs = 0;
    for (const stamp of stamps) if (!isAhead(stamp)) this.observeStamp(stamp);
    return isAhead;
  }

  get hasDrifted(): boolean {
    return Math.abs(this.offsetMs - this.storedOffsetMs) > OFFSET_TOLERANCE_MS;
  }

  async reload(): Promise<void> {
    const stored = await readJson(this.storage, KEY, storedSchema);
    if (!stored) return;
    this.offsetMs = this.storedOffsetMs = stored.offsetMs;
    this.receivedMs = Math.max(this.receivedMs, stored.receivedMs);
  }

  async save(): Promise<void> {
    const { offsetMs, receivedMs } = this;
    await writeJson(this.storage, KEY, { offsetMs, receivedMs });
    this.storedOffsetMs = offsetMs;
  }
}
