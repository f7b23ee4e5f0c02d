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
import { isSameValue, keyOf, type Address } from './heldRecord';
import type { LocalData } from './LocalData';
import { addressFor } from './view/plans';

/** Where a new record goes. Give an `id` only where it must be the same on every device. */
type Placement<K extends Kind> = (K extends TripPartKind ? { tripId: string } : unknown) & {
  id?: string;
};

/** Edits. Each shows at once, is stored, and is then sent. An invalid one throws and changes nothing. */
export interface Writer {
  /** Returns the record's id. */
  create<K extends Kind>(kind: K, record: NewFields<K> & Placement<K>): string;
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

interface Draft {
  changes: Change[];
  records: Map<string, FieldValues>;
}

export function createWriter(local: LocalData, onEdit: () => void): Writer {
  let openDraft: Draft | null = null;

  function inDraft<Result>(edit: (draft: Draft) => Result): Result {
    if (openDraft) return edit(openDraft);
    const draft: Draft = { changes: [], records: new Map() };
    openDraft = draft;
    let result: Result;
    try {
      result = edit(draft);
    } finally {
      openDraft = null;
    }
    if (draft.changes.length > 0) {
      local.enqueue(draft.changes);
      onEdit();
    }
    return result;
  }

  function current(address: Address): FieldValues | undefined {
    return openDraft?.records.get(keyOf(address)) ?? local.index.fields(address);
  }

  function add(change: Change, record: FieldValues | undefined): void {
    const errors = record && !record.deleted ? checkRecord(change.kind, record) : null;
    if (errors) throw new InvalidRecordError(errors);
    inDraft((draft) => {
      draft.changes.push(change);
      if (record) draft.records.set(keyOf(change), record);
    });
  }

  function create(address: Address, given: FieldValues, stamp: string): void {
    const fields = parsed(address.kind, given);
    const record = newRecord(address.kind, fields, { userId: local.plans.account.id, stamp });
    add({ ...address, fields, updatedAt: stamp }, record);
  }

  // A record that a sync has just taken away is still written: the refusal keeps what was typed.
  function update(address: Address, given: FieldValues): void {
    const before = current(address);
    const fields = differing(address.kind, before, parsed(address.kind, given));
    if (Object.keys(fields).length === 0) return;
    add({ ...address, fields, updatedAt: local.clock.next() }, before && { ...before, ...fields });
  }

  function placed(kind: Kind, record: object): [Address, FieldValues] {
    const {
      id = local.options.newId(),
      tripId,
      ...fields
    } = record as Partial<Omit<Address, 'kind'>>;
    return [addressFor(kind, { id, tripId }), fields];
  }

  return {
    create(kind, record) {
      const [address, fields] = placed(kind, record);
      create(address, fields, local.clock.next());
      return address.id;
    },
    generate(kind, record) {
      const [address, fields] = placed(kind, record);
      if (!current(address)) create(address, fields, GENERATED_STAMP);
    },
    update: (kind, ref, fields) => update(addressFor(kind, ref), fields),
    remove: (kind, ref) => update(addressFor(kind, ref), { deleted: true }),
    restore: (kind, ref) => update(addressFor(kind, ref), { deleted: false }),
    batch: (edit) => inDraft(() => edit()),
  };
}

function parsed(kind: Kind, given: FieldValues): FieldValues {
  const defined = Object.entries(given).filter(([, value]) => value !== undefined);
  const result = parseFields(kind, Object.fromEntries(defined));
  if (!result.ok) throw new InvalidRecordError(result.errors);
  return result.value;
}

/** The writable fields of `after` that differ from `before`, each with the rest of its group. */
export function differing(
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
