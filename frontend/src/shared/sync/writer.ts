import type { Change } from '@dayfarer/core/api';
import {
  checkRecord,
  definitionOf,
  GENERATED_STAMP,
  newRecord,
  parseFields,
  type FieldErrors,
  type FieldValues,
  type Kind,
  type NewFields,
  type Ref,
  type TripPartKind,
  type WritableFields,
} from '@dayfarer/core/records';
import { isSameValue, getRecordKey, type Address } from './localRecord';
import type { LocalData } from './LocalData';
import { createAddress } from './view/plans';

/** Pass an `id` only if it must be the same on every device. */
type NewRecordAddress<K extends Kind> = (K extends TripPartKind ? { tripId: string } : unknown) & {
  id?: string;
};

/** Edits. Each shows at once, is stored, and is then sent. An invalid one throws and changes nothing. */
export interface Writer {
  /** Returns the record's id. */
  create<K extends Kind>(kind: K, record: NewFields<K> & NewRecordAddress<K>): string;
  /** Creates a record that loses to every edit, on any device. Does nothing if it ever existed. */
  generate<K extends Kind>(kind: K, record: NewFields<K> & Ref<K>): void;
  /** Writes the given fields that differ, with the fields that belong together with them. */
  update<K extends Kind>(kind: K, ref: Ref<K>, fields: Partial<WritableFields<K>>): void;
  remove<K extends Kind>(kind: K, ref: Ref<K>): void;
  restore<K extends Kind>(kind: K, ref: Ref<K>): void;
  /** Makes the writes in `edit` one edit: all of them happen, when it returns, or none. */
  batch<Result>(edit: () => Result): Result;
}

export class InvalidRecordError extends Error {
  constructor(readonly errors: FieldErrors) {
    super(Object.values(errors).join(' '));
  }
}

interface Batch {
  changes: Change[];
  records: Map<string, FieldValues>;
}

export function createWriter(local: LocalData, onEdit: () => void): Writer {
  let currentBatch: Batch | null = null;

  function runInBatch<Result>(edit: (batch: Batch) => Result): Result {
    if (currentBatch) return edit(currentBatch);
    const batch: Batch = { changes: [], records: new Map() };
    currentBatch = batch;
    let result: Result;
    try {
      result = edit(batch);
    } finally {
      currentBatch = null;
    }
    if (batch.changes.length > 0) {
      local.enqueue(batch.changes);
      onEdit();
    }
    return result;
  }

  function getCurrentFields(address: Address): FieldValues | undefined {
    return currentBatch?.records.get(getRecordKey(address)) ?? local.index.fields(address);
  }

  function add(change: Change, record: FieldValues | undefined): void {
    const errors = record && !record.deleted ? checkRecord(change.kind, record) : null;
    if (errors) throw new InvalidRecordError(errors);
    runInBatch((batch) => {
      batch.changes.push(change);
      if (record) batch.records.set(getRecordKey(change), record);
    });
  }

  function create(address: Address, input: FieldValues, stamp: string): void {
    const fields = parseOrThrow(address.kind, input);
    const record = newRecord(address.kind, fields, { userId: local.plans.account.id, stamp });
    add({ ...address, fields, updatedAt: stamp }, record);
  }

  // A record that a sync has just taken away is still written: the refusal keeps what was typed.
  function update(address: Address, input: FieldValues): void {
    const before = getCurrentFields(address);
    const fields = getChangedFields(address.kind, before, parseOrThrow(address.kind, input));
    if (Object.keys(fields).length === 0) return;
    add({ ...address, fields, updatedAt: local.clock.next() }, before && { ...before, ...fields });
  }

  function splitAddress(kind: Kind, record: object): [Address, FieldValues] {
    const {
      id = local.options.newId(),
      tripId,
      ...fields
    } = record as Partial<Omit<Address, 'kind'>>;
    return [createAddress(kind, { id, tripId }), fields];
  }

  return {
    create(kind, record) {
      const [address, fields] = splitAddress(kind, record);
      create(address, fields, local.clock.next());
      return address.id;
    },
    generate(kind, record) {
      const [address, fields] = splitAddress(kind, record);
      if (!getCurrentFields(address)) create(address, fields, GENERATED_STAMP);
    },
    update: (kind, ref, fields) => update(createAddress(kind, ref), fields),
    remove: (kind, ref) => update(createAddress(kind, ref), { deleted: true }),
    restore: (kind, ref) => update(createAddress(kind, ref), { deleted: false }),
    batch: (edit) => runInBatch(() => edit()),
  };
}

function parseOrThrow(kind: Kind, input: FieldValues): FieldValues {
  const defined = Object.entries(input).filter(([, value]) => value !== undefined);
  const result = parseFields(kind, Object.fromEntries(defined));
  if (!result.ok) throw new InvalidRecordError(result.errors);
  return result.value;
}

/** The writable fields of `after` that differ from `before`, each with the rest of its group. */
export function getChangedFields(
  kind: Kind,
  before: FieldValues | undefined,
  after: FieldValues
): FieldValues {
  const { fields, together = [] } = definitionOf(kind);
  const merged = { ...before, ...after };
  const names = Object.keys(fields)
    .filter((name) => !isSameValue(before?.[name], merged[name]))
    .flatMap((name) => together.find((group) => group.includes(name)) ?? name);
  return Object.fromEntries(
    names.filter((name) => name in merged).map((name) => [name, merged[name]])
  );
}
