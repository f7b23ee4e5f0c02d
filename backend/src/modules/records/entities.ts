import type { SyncRecord } from '@dayfarer/core/api';
import {
  checkRecord,
  definitionOf,
  newRecord,
  type Account,
  type Entity,
  type Fields,
  type FieldValues,
  type Kind,
  type Ref,
  type Trip,
  type TripPartKind,
} from '@dayfarer/core/records';
import { ApiError, createUnauthorizedError } from '../../common/errors';
import type { Stores, Transaction } from '../../services';
import { altersValues, saveRecords, syncRecordOf, tripKey } from './saving';
import { restamp } from './stamps';
import type { MergeableRecord, PageLimit, RecordKey, SerializedBatch } from './store';

/** The kinds whose `Ref` tells their scope. */
type LocatedKind = 'user' | 'trip' | TripPartKind;

const PAGE: PageLimit = { count: 1000, bytes: 1_000_000 };

/** A deleted record is returned too. */
export async function readRecord<K extends LocatedKind>(
  stores: Stores,
  kind: K,
  ref: Ref<K>
): Promise<Entity<K> | undefined> {
  const [record] = await stores.records.find(kind, [keyOf(kind, ref)]);
  return record && entityOf<K>(record);
}

/** The caller's account. Throws `unauthorized` if it has just been deleted. */
export async function readAccount(stores: Stores, userId: string): Promise<Account> {
  const account = await readRecord(stores, 'user', { id: userId });
  if (!account) throw createUnauthorizedError();
  return account;
}

/** A user's or a trip's records of one kind, without the deleted ones. */
export async function listRecords<K extends Kind>(
  stores: Stores,
  kind: K,
  scopeId: string
): Promise<Entity<K>[]> {
  const batches = await stores.records.listSince(kind, [{ scopeId, after: 0 }], 'records');
  return batches.flatMap(parseEntities<K>).filter((entity: FieldValues) => !entity.deleted);
}

/** All of a scope's records of one kind, deleted ones too, for more than should be held at once. */
export async function* readRecordPages<K extends Kind>(
  stores: Stores,
  kind: K,
  scopeId: string
): AsyncGenerator<Entity<K>[]> {
  // An edit between two pages gives a record a later version, under which it would come again.
  const seen = new Set<string>();
  let after: number | undefined = 0;
  while (after !== undefined) {
    const page: SerializedBatch[] = await stores.records.listSince(
      kind,
      [{ scopeId, after }],
      'records',
      PAGE
    );
    const entities = page.flatMap(parseEntities<K>);
    yield entities.filter(({ id }) => !seen.has(id));
    for (const { id } of entities) seen.add(id);
    after = page.at(-1)?.version;
  }
}

export async function tripIdsOf(stores: Stores, userId: string): Promise<string[]> {
  const visible = await stores.scopes.visibleTo(userId);
  return visible?.heads.slice(1).map((head) => head.id) ?? [];
}

/** The trips that a user owns or has joined. */
export async function listTrips(stores: Stores, userId: string): Promise<Trip[]> {
  const tripIds = await tripIdsOf(stores, userId);
  const records = await stores.records.find('trip', tripIds.map(tripKey));
  return records.map(entityOf<'trip'>);
}

/**
 * Creates or updates a synced record as the server: no rights are checked, any field can be set, and
 * it wins over all that devices have written so far. Writing the stored values changes nothing.
 */
export async function writeRecord<K extends LocatedKind>(
  tx: Transaction,
  kind: K,
  ref: Ref<K>,
  fields: Partial<Fields<K>>,
  now: Date
): Promise<void> {
  const key = keyOf(kind, ref);
  const [scope] = await tx.scopes.lock(definitionOf(kind).scope, [key.scopeId]);
  if (!scope || scope.closed) throw new ApiError('not_found', 'This no longer exists.');

  const [stored] = await tx.records.find(kind, [key]);
  if (stored && !altersValues(stored.fields, fields)) return;
  const record = stored
    ? overwriteRecord(stored, fields, now)
    : createServerRecord(key, fields, scope.ownerId, now);
  const errors = checkRecord(kind, record.fields);
  if (errors) throw new Error(`The server wrote a faulty ${kind}: ${JSON.stringify(errors)}`);
  await saveRecords(tx, [scope], [record]);
}

function createServerRecord(
  key: RecordKey,
  given: FieldValues,
  userId: string,
  now: Date
): MergeableRecord {
  const fields = newRecord(key.kind, given, { userId, stamp: now.toISOString() });
  return { ...key, fields, history: { stamps: [] } };
}

function overwriteRecord(stored: MergeableRecord, given: FieldValues, now: Date): MergeableRecord {
  const at = Math.max(now.getTime(), Date.parse(String(stored.fields.updatedAt)));
  return {
    ...stored,
    fields: { ...stored.fields, ...given, updatedAt: new Date(at).toISOString() },
    history: { ...stored.history, stamps: restamp(stored.history.stamps, Object.keys(given), at) },
  };
}

function keyOf(kind: Kind, { id, tripId }: { id: string; tripId?: string }): RecordKey {
  return { kind, scopeId: tripId ?? id, id };
}

function entityOf<K extends Kind>(record: RecordKey & { fields: FieldValues }): Entity<K> {
  const { kind, fields, ...ref } = syncRecordOf(record);
  return { ...ref, ...fields } as Entity<K>;
}

function parseEntities<K extends Kind>({ json }: SerializedBatch): Entity<K>[] {
  const records: SyncRecord[] = JSON.parse(`[${json}]`);
  return records.map(({ kind, fields, ...ref }) => ({ ...ref, ...fields }) as Entity<K>);
}
