import type { Change } from '@dayfarer/core/api';
import { addDays, localDate } from '@dayfarer/core/dates';
import type { Account } from '@dayfarer/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { within, type KeyValueStorage, type Tabs } from '@/shared/services';
import { keyOf, type HeldRecord } from './heldRecord';
import { Outbox, type Entry } from './storage/Outbox';
import { Replica } from './storage/Replica';
import { CURRENT_SHELF, isMonthShelf, monthShelf, tripShelf } from './storage/shelves';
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
  tabs: Tabs;
  newId(): string;
  now(): number;
}

export interface LocalState {
  plans: Plans;
  waitingCount: number;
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
  private hasLostEdit = false;

  constructor(readonly options: LocalOptions) {
    const { account, cache, unsent, newId, now } = options;
    const onChange = (key: string): void => void this.changedKeys.add(key);
    this.replica = new Replica(within(cache, 'replica/'), newId, onChange);
    this.outbox = new Outbox(within(unsent, 'outbox/'), newId, onChange);
    this.clock = new StampClock(cache, now);
    this.index = new RecordIndex((date) => this.ticks.invalidate(date));
    this.accountKey = keyOf({ kind: 'user', id: account.id });
    this.store = createStore<LocalState>(() => ({
      plans: this.createPlans(),
      waitingCount: 0,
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
    return this.options.tabs.exclusive(async () => {
      await this.reloadQueue();
      await this.replica.adoptStored();
      await this.loadRecent();
      this.ticks.standIn(await this.replica.readUnloadedTicks());
      this.hasHistory = this.replica.unloaded().length === 0;
      this.publish();
    });
  }

  /** Reads the rest in slices, pausing between them so that taps stay quick. */
  async loadHistory(pause: () => Promise<void>): Promise<void> {
    do {
      await pause();
      await this.exclusive(async () => {
        await this.replica.load(() => true, CHUNKS_PER_SLICE);
        this.hasHistory = this.replica.unloaded().length === 0;
        if (this.hasHistory) await this.replica.removeLeftovers();
      });
    } while (!this.hasHistory);
  }

  /** Runs work on the newest stored records, while no other tab changes them. */
  exclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.options.tabs.exclusive(async () => {
      if (await this.replica.adoptStored()) {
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
    return this.exclusive(() => this.reloadQueue());
  }

  enqueue(changes: readonly Change[]): void {
    this.outbox.addEdit(changes);
    void this.saveQueue();
  }

  /** Shows the queue's changes at once, and resolves when they are stored or have failed to be. */
  saveQueue(): Promise<boolean> {
    this.publish();
    return this.attempt('outbox', () => this.outbox.save());
  }

  saveReplica(): Promise<boolean> {
    return this.attempt('replica', async () => {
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

  private async attempt(
    part: 'outbox' | 'replica',
    save: () => Promise<boolean>
  ): Promise<boolean> {
    try {
      if (await save()) this.options.tabs.announce();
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
    for (const { change } of this.outbox.entries()) this.clock.passed(change.updatedAt);
  }

  private async loadRecent(): Promise<void> {
    const since = addDays(localDate(new Date(this.options.now())), -RECENT_DAYS);
    await this.replica.load(
      (shelf) => shelf === CURRENT_SHELF || (isMonthShelf(shelf) && shelf >= monthShelf(since))
    );
    this.publish();
    const trips = this.plans.trips().filter(({ endDate }) => endDate >= since);
    await this.replica.load((shelf) => trips.some(({ id }) => tripShelf(id) === shelf));
  }

  private publish(): void {
    const before = this.store.getState();
    const isChanged =
      this.changedKeys.size > 0 ||
      before.plans.hasHistory !== this.hasHistory ||
      before.plans.hasPulled !== this.replica.hasPulled;
    for (const key of this.changedKeys) {
      this.index.set(
        key,
        overlay(this.served(key), this.outbox.entriesFor(key), this.options.account.id)
      );
    }
    this.changedKeys.clear();
    this.ticks.keepStandInsFor(new Set(this.replica.unloaded()));

    const entries = this.outbox.entries();
    const refused = entries.filter(({ refusal }) => refusal);
    this.setState({
      plans: isChanged ? this.createPlans() : before.plans,
      waitingCount: entries.length - refused.length,
      refused: shallow(refused, before.refused) ? before.refused : refused,
      hasLostEdit: this.hasLostEdit,
    });
  }

  private setState(part: Partial<LocalState>): void {
    const state = this.store.getState();
    if (!shallow(state, { ...state, ...part })) this.store.setState(part);
  }

  private served(key: string): HeldRecord | undefined {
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
      isServed: (address) => this.replica.get(keyOf(address)) !== undefined,
      account: this.index.get({ kind: 'user', id: account.id }) ?? account,
      hasPulled: this.replica.hasPulled,
      hasHistory: this.hasHistory,
    });
  }
}
