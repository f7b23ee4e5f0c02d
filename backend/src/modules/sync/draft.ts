import type { Transaction } from '../../services';
import {
  createEmptyScope,
  groupByKind,
  saveRecords,
  serializeKey,
  type MergeableRecord,
  type RecordKey,
  type Scope,
} from '../records';

/** The records that one transaction works on: read together, edited in memory, and written together. */
export class Draft {
  readonly createdTripIds = new Set<string>();
  readonly deletedTripIds = new Set<string>();
  private readonly stored = new Map<string, MergeableRecord>();
  private readonly changed = new Map<string, MergeableRecord>();
  private readonly unsaved = new Map<string, MergeableRecord>();
  private locked: Scope[] = [];

  constructor(readonly tx: Transaction) {}

  /** The locks have been asked for already, so the reads queue behind them in one round trip. */
  async load(locking: Scope[] | Promise<Scope[]>, keys: readonly RecordKey[]): Promise<void> {
    const distinct = [...new Map(keys.map((key) => [serializeKey(key), key])).values()];
    const reading = groupByKind(distinct).map(([kind, ofKind]) =>
      this.tx.records.find(kind, ofKind)
    );
    const [locked, ...found] = await Promise.all([locking, ...reading]);
    this.locked = locked;
    // A trip that was made between the locks and the reads is not locked, and must not be seen.
    for (const record of found.flat()) {
      if (this.scope(record.scopeId)) this.stored.set(serializeKey(record), record);
    }
  }

  get(key: RecordKey): MergeableRecord | undefined {
    if (this.deletedTripIds.has(key.scopeId)) return undefined;
    const text = serializeKey(key);
    return this.changed.get(text) ?? this.stored.get(text);
  }

  put(record: MergeableRecord): void {
    const key = serializeKey(record);
    const wasChanged = this.changed.has(key);
    if (record.isNew && !wasChanged) this.requireScope(record.scopeId).recordCount += 1;
    const wasSaved = wasChanged && !this.unsaved.has(key);
    const next = wasSaved ? { ...record, isNew: false } : record;
    this.changed.set(key, next);
    this.unsaved.set(key, next);
  }

  changedOf(kind: RecordKey['kind']): MergeableRecord[] {
    return [...this.changed.values()].filter((record) => record.kind === kind);
  }

  scope(id: string): Scope | undefined {
    return this.locked.find((scope) => scope.id === id);
  }

  /** Its counts include this draft's new records and trips. */
  requireScope(id: string): Scope {
    const scope = this.scope(id);
    if (!scope) throw new Error(`Scope ${id} is not locked.`);
    return scope;
  }

  /** False if the id is taken. */
  async claimTripId(id: string, ownerId: string): Promise<boolean> {
    if (!(await this.tx.scopes.create(id, ownerId))) return false;
    this.locked.push(createEmptyScope(id, ownerId));
    this.requireScope(ownerId).tripCount += 1;
    this.createdTripIds.add(id);
    // The owner's other devices are not yet waiting on the trip itself.
    this.tx.notifyScopeChanged(ownerId);
    return true;
  }

  /** Writes the records that changed since the last call. */
  save(): Promise<void> {
    const records = [...this.unsaved.values()];
    this.unsaved.clear();
    return saveRecords(this.tx, this.locked, records);
  }
}
