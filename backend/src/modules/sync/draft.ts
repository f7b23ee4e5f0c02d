import { KIND_NAMES } from '@dayfarer/core/records';
import type { Transaction } from '../../services';
import { keyText, saveRecords, type MergeableRecord, type RecordKey, type Scope } from '../records';

/** The records that one push works on: read together, edited in memory, and each written once. */
export class Draft {
  readonly createdTripIds = new Set<string>();
  readonly deletedTripIds = new Set<string>();
  private readonly stored = new Map<string, MergeableRecord>();
  private readonly changed = new Map<string, MergeableRecord>();

  constructor(
    readonly tx: Transaction,
    readonly userId: string,
    private readonly locked: Scope[]
  ) {}

  async load(keys: readonly RecordKey[]): Promise<void> {
    const distinct = [...new Map(keys.map((key) => [keyText(key), key])).values()];
    for (const kind of KIND_NAMES) {
      const ofKind = distinct.filter((key) => key.kind === kind);
      if (ofKind.length === 0) continue;
      for (const record of await this.tx.records.find(kind, ofKind)) {
        this.stored.set(keyText(record), record);
      }
    }
  }

  get(key: RecordKey): MergeableRecord | undefined {
    if (this.deletedTripIds.has(key.scopeId)) return undefined;
    const text = keyText(key);
    return this.changed.get(text) ?? this.stored.get(text);
  }

  put(record: MergeableRecord): void {
    this.changed.set(keyText(record), record);
  }

  scope(id: string): Scope | undefined {
    return this.locked.find((scope) => scope.id === id);
  }

  /** False if the id is taken. */
  async claimTripId(id: string): Promise<boolean> {
    if (!(await this.tx.scopes.create(id, this.userId))) return false;
    this.locked.push({ id, ownerId: this.userId, version: 0, closed: false });
    this.createdTripIds.add(id);
    // The owner's other devices are not yet waiting on the trip itself.
    this.tx.announce(this.userId);
    return true;
  }

  save(): Promise<void> {
    return saveRecords(this.tx, this.locked, [...this.changed.values()]);
  }
}
