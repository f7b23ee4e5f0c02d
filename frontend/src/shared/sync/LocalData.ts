import type { Change } from '@dayfarer/core/api';
import { addDays, localDate } from '@dayfarer/core/dates';
import type { Account } from '@dayfarer/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  createPrefixedStorage,
  type KeyValueStorage,
  type TabCoordinator,
} from '@/shared/services';
import { getRecordKey, type LocalRecord } from './localRecord';
import { Outbox, type Entry } from './storage/Outbox';
import { Replica } from './storage/Replica';
import {
  CURRENT_PARTITION,
  isMonthPartition,
  getMonthPartition,
  getTripPartition,
} from './storage/partitions';
import { StampClock } from './storage/StampClock';
import { overlay } from './view/overlay';
import { createPlans, type Plans } from './view/plans';
import { RecordIndex } from './view/RecordIndex';
import { TickTotals } from './view/TickTotals';

// Today looks this far back, for a trip that has just ended.
const RECENT_DAYS = 15;
const CHUNKS_PER_SLICE = 3;

export interface LocalOptions {
  /** As the sign-in gave it; shown until the server's record arrives. */
  account: Account;
  /** What the server can send again. */
  cache: KeyValueStorage;
  /** What exists nowhere else, and so outlasts an expired session. */
  unsent: KeyValueStorage;
  tabs: TabCoordinator;
  newId(): string;
  now(): number;
}

export interface LocalState {
  plans: Plans;
  pendingCount: number;
  refused: readonly Entry[];
  isStorageFull: boolean;
  /** An unsent edit was found damaged, and is gone. */
  hasLostEdit: boolean;
}

/** One account's data on this device: the server's records and the queue, stored, and joined in a store. */
export class LocalData {
  readonly store: StoreApi<LocalState>;
  readonly replica: Replica;
  readonly outbox: Outbox;
  readonly clock: StampClock;
  readonly index: RecordIndex;
  private readonly ticks = new TickTotals();
  private readonly changedKeys = new Set<string>();
  private readonly failedWrites = new Set<'outbox' | 'replica'>();
  private readonly accountKey: string;
  private clockSavedAtCursor: string | null = null;
  private hasHistory = false;
  private hasTickTotals = false;
  private hasLostEdit = false;

  constructor(readonly options: LocalOptions) {
    const { account, cache, unsent, newId, now } = options;
    const onChange = (key: string): void => void this.changedKeys.add(key);
    this.replica = new Replica(createPrefixedStorage(cache, 'replica/'), newId, onChange);
    this.outbox = new Outbox(createPrefixedStorage(unsent, 'outbox/'), newId, onChange);
    this.clock = new StampClock(cache, now);
    this.index = new RecordIndex((date) => this.ticks.invalidate(date));
    this.accountKey = getRecordKey({ kind: 'user', id: account.id });
    this.store = createStore<LocalState>(() => ({
      plans: this.createPlans(),
      pendingCount: 0,
      refused: [],
      isStorageFull: false,
      hasLostEdit: false,
    }));
    onChange(this.accountKey);
  }

  get plans(): Plans {
    return this.store.getState().plans;
  }

  /** Reads what the first screen needs. */
  open(): Promise<void> {
    return this.options.tabs.runExclusive(async () => {
      await this.reloadQueue();
      await this.replica.reloadManifest();
      await this.loadRecent();
      this.hasHistory = this.replica.listUnloadedChunks().length === 0;
      this.hasTickTotals = this.hasHistory;
      this.publish();
    });
  }

  /** Reads the stored totals of the unloaded months, which give XP and streaks before `loadHistory`. */
  async loadTickTotals(): Promise<void> {
    if (this.hasTickTotals) return;
    await this.runExclusive(async () => {
      this.ticks.setStoredTotals(await this.replica.readUnloadedTicks());
      this.hasTickTotals = true;
    });
  }

  /** Reads the rest in slices, pausing between them so that taps stay quick. */
  async loadHistory(pause: () => Promise<void>): Promise<void> {
    do {
      await pause();
      await this.runExclusive(async () => {
        await this.replica.load(() => true, CHUNKS_PER_SLICE);
        this.hasHistory = this.replica.listUnloadedChunks().length === 0;
        if (this.hasHistory) await this.replica.removeOrphanedChunks();
      });
    } while (!this.hasHistory);
  }

  /** Runs `work` under the cross-tab lock, after loading what other tabs have stored. */
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.options.tabs.runExclusive(async () => {
      if (await this.replica.reloadManifest()) {
        await (this.hasHistory ? this.replica.load(() => true) : this.loadRecent());
        await this.reloadQueue();
      }
      const result = await work();
      this.publish();
      return result;
    });
  }

  /** Catches up with what other tabs have stored. */
  refresh(): Promise<void> {
    return this.runExclusive(() => this.reloadQueue());
  }

  enqueue(changes: readonly Change[]): void {
    this.outbox.addEdit(changes);
    void this.saveQueue();
  }

  /** Shows the queue's changes at once, and resolves when they are stored or have failed to be. */
  saveQueue(): Promise<boolean> {
    this.publish();
    return this.trySave('outbox', () => this.outbox.save());
  }

  saveReplica(): Promise<boolean> {
    return this.trySave('replica', async () => {
      // The clock goes first: an edit after a restart must beat every stored record.
      if (this.replica.cursor !== this.clockSavedAtCursor || this.clock.hasDrifted) {
        await this.clock.save();
        this.clockSavedAtCursor = this.replica.cursor;
      }
      return this.replica.save();
    });
  }

  dismissLostEdit(): void {
    this.hasLostEdit = false;
    this.publish();
  }

  private async trySave(
    part: 'outbox' | 'replica',
    save: () => Promise<boolean>
  ): Promise<boolean> {
    try {
      if (await save()) this.options.tabs.broadcastStorageChange();
      this.failedWrites.delete(part);
    } catch {
      this.failedWrites.add(part);
    }
    this.setState({ isStorageFull: this.failedWrites.size > 0 });
    return !this.failedWrites.has(part);
  }

  private async reloadQueue(): Promise<void> {
    const [isDamaged] = await Promise.all([this.outbox.reload(), this.clock.reload()]);
    this.hasLostEdit ||= isDamaged;
    for (const { change } of this.outbox.entries()) this.clock.observeStamp(change.updatedAt);
  }

  private async loadRecent(): Promise<void> {
    const since = addDays(localDate(new Date(this.options.now())), -RECENT_DAYS);
    await this.replica.load(
      (partition) =>
        partition === CURRENT_PARTITION ||
        (isMonthPartition(partition) && partition >= getMonthPartition(since))
    );
    this.publish();
    const trips = this.plans.trips().filter(({ endDate }) => endDate >= since);
    await this.replica.load((partition) =>
      trips.some(({ id }) => getTripPartition(id) === partition)
    );
  }

  private publish(): void {
    const before = this.store.getState();
    const isChanged =
      this.changedKeys.size > 0 ||
      before.plans.hasHistory !== this.hasHistory ||
      before.plans.hasTickTotals !== this.hasTickTotals ||
      before.plans.hasPulled !== this.replica.hasPulled;
    for (const key of this.changedKeys) {
      this.index.set(
        key,
        overlay(this.getServerRecord(key), this.outbox.entriesFor(key), this.options.account.id)
      );
    }
    this.changedKeys.clear();
    this.ticks.retainStoredTotals(new Set(this.replica.listUnloadedChunks()));

    const entries = this.outbox.entries();
    const refused = entries.filter(({ refusal }) => refusal);
    this.setState({
      plans: isChanged ? this.createPlans() : before.plans,
      pendingCount: entries.length - refused.length,
      refused: shallow(refused, before.refused) ? before.refused : refused,
      hasLostEdit: this.hasLostEdit,
    });
  }

  private setState(part: Partial<LocalState>): void {
    const state = this.store.getState();
    if (!shallow(state, { ...state, ...part })) this.store.setState(part);
  }

  private getServerRecord(key: string): LocalRecord | undefined {
    const record = this.replica.get(key);
    return !record && key === this.accountKey
      ? { kind: 'user', entity: this.options.account }
      : record;
  }

  private createPlans(): Plans {
    const { account } = this.options;
    return createPlans({
      index: this.index,
      ticks: this.ticks,
      isOnServer: (address) => this.replica.get(getRecordKey(address)) !== undefined,
      account: this.index.get({ kind: 'user', id: account.id }) ?? account,
      hasPulled: this.replica.hasPulled,
      hasHistory: this.hasHistory,
      hasTickTotals: this.hasTickTotals,
    });
  }
}
