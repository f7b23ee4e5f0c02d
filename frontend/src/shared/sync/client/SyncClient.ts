import { clockAheadSchema, type PullAnswer, type Refusal } from '@dayfarer/core/api';
import { ApiError, hasCode } from '@/shared/api';
import { splitIntoBatches } from '../splitIntoBatches';
import type { LocalData } from '../LocalData';
import type { Entry } from '../storage/Outbox';
import { isMemberRemoval } from './memberRemovals';
import { createRefusal, reviewRefusedTrips, refuseLostTripChanges } from './refusals';
import { queueRollbacks } from './rollbacks';
import type { Transport } from './transport';

/**
 * Pushes and pulls, one call at a time; when to do so is the scheduler's job.
 *
 * Invariant: a change leaves the queue only when the server has acknowledged it and a pull begun
 * after that has been stored to its end, so the user never sees an edit flicker back.
 */
export class SyncClient {
  // Not stored: after a restart these are sent again, which is harmless.
  private readonly acknowledged = new Set<string>();

  constructor(
    private readonly local: LocalData,
    private readonly transport: Transport
  ) {}

  async sync(signal: AbortSignal): Promise<void> {
    await this.push(signal);
    await this.pull(signal);
  }

  async push(signal: AbortSignal): Promise<void> {
    try {
      await this.pushUnsent(signal);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'clock_ahead')) throw error;
      await this.restamp(clockAheadSchema.parse(error.body).clock);
      await this.pushUnsent(signal);
    }
  }

  /** Pulls to the end, and returns whether anything was new. */
  async pull(signal: AbortSignal, wait = false): Promise<boolean> {
    const { local } = this;
    const startCursor = local.replica.cursor;
    for (let isDone = false; !isDone;) {
      const { cursor } = local.replica;
      const answer = await this.transport.pull(
        { cursor, wait: wait && cursor === startCursor },
        signal
      );
      isDone = await local.runExclusive(async () => {
        if (signal.aborted) throw new Error('The pull was abandoned.');
        // Another tab got there first, and this answer may be older than what it stored.
        if (local.replica.cursor !== cursor) return false;
        await this.applyPull(answer);
        return !answer.more;
      });
    }
    return local.replica.cursor !== startCursor;
  }

  listUnsent(): Entry[] {
    return this.local.outbox
      .entries()
      .filter(({ id, refusal }) => !refusal && !this.acknowledged.has(id));
  }

  private async pushUnsent(signal: AbortSignal): Promise<void> {
    const entries = this.listUnsent();
    // If storage is full they are sent all the same: the server is then their only safe place.
    await this.local.saveQueue();
    for (const { id, change } of entries.filter(isMemberRemoval)) {
      await this.transport.removeMember(change, signal);
      this.acknowledged.add(id);
    }
    for (const batch of splitIntoBatches(entries.filter((entry) => !isMemberRemoval(entry)))) {
      const refusals = await this.send(batch, signal);
      if (signal.aborted) throw new Error('The push was abandoned.');
      await this.recordPushResult(batch, refusals);
    }
  }

  /** Bisects a batch that is rejected as a whole, to isolate the invalid change. */
  private async send(batch: readonly Entry[], signal: AbortSignal): Promise<Refusal[]> {
    try {
      const answer = await this.transport.push(
        batch.map(({ change }) => change),
        signal
      );
      return answer.refused;
    } catch (error) {
      if (!(error instanceof ApiError) || !hasCode(error, 'invalid', 'too_large')) throw error;
      if (batch.length === 1) return [{ index: 0, code: 'invalid', message: error.message }];
      const half = Math.ceil(batch.length / 2);
      const first = await this.send(batch.slice(0, half), signal);
      const second = await this.send(batch.slice(half), signal);
      return [...first, ...second.map((refusal) => ({ ...refusal, index: refusal.index + half }))];
    }
  }

  private async recordPushResult(
    batch: readonly Entry[],
    refusals: readonly Refusal[]
  ): Promise<void> {
    const reasons = new Map(refusals.map((refusal) => [refusal.index, refusal]));
    const refusalsById = new Map<string, Entry['refusal']>();
    batch.forEach(({ id, change }, index) => {
      const reason = reasons.get(index);
      if (reason) refusalsById.set(id, createRefusal(this.local, change, reason));
      else this.acknowledged.add(id);
    });
    if (refusalsById.size === 0) return;
    // Another tab may have synced and removed these entries; a refusal would store them again.
    await this.local.refresh();
    this.local.outbox.revise((entry) => {
      const refusal = refusalsById.get(entry.id);
      return refusal ? { ...entry, refusal } : entry;
    });
    await this.local.saveQueue();
  }

  private async restamp(serverTime: string): Promise<void> {
    const { clock, outbox } = this.local;
    await this.local.refresh();
    const isAhead = clock.rewind(
      serverTime,
      outbox.entries().map(({ change }) => change.updatedAt)
    );
    outbox.revise((entry) =>
      isAhead(entry.change.updatedAt)
        ? { ...entry, change: { ...entry.change, updatedAt: clock.next() } }
        : entry
    );
  }

  private async applyPull(answer: PullAnswer): Promise<void> {
    const { local, acknowledged } = this;
    local.clock.observeServerTime(answer.clock);
    refuseLostTripChanges(local, answer.removedTripIds, acknowledged);
    queueRollbacks(local, local.replica.apply(answer));
    // An acknowledgement may predate the restore, so those changes are sent again.
    if (answer.reset) acknowledged.clear();
    // The queue goes first, as it may now hold the only copy of what the answer takes away.
    const isStored = (await local.saveQueue()) && (await local.saveReplica());
    if (answer.more || !isStored) return;

    local.outbox.revise((entry) => (acknowledged.has(entry.id) ? null : entry));
    acknowledged.clear();
    reviewRefusedTrips(local);
    await local.saveQueue();
  }
}
