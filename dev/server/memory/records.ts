import { randomUUID } from 'node:crypto';
import type { ColumnBatch, PullLayout, SyncRecord } from '@dayfarer/core/api';
import { KIND_NAMES, type Fields, type Kind } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import {
  createEmptyScope,
  serializeKey,
  syncRecordOf,
  TABLES,
  type PageLimit,
  type RecordStore,
  type Scope,
  type ScopeHead,
  type ScopeStore,
  type SerializedBatch,
  type StoredRecord,
} from '../../../backend/src/modules/records';
import type { MemoryDatabase, Table } from './database';

type ScopeRow = Scope & Pick<ScopeHead, 'kindVersions'>;

export function recordTable<K extends Kind>(
  db: MemoryDatabase,
  kind: K
): Table<StoredRecord & { fields: Fields<K> }> {
  return db.table(kind);
}

export function createMemoryRecordStore(db: MemoryDatabase): RecordStore {
  const scopes = db.table<ScopeRow>('scopes');
  for (const kind of KIND_NAMES) db.table<StoredRecord>(kind, (record) => [record.scopeId]);

  return {
    find: async (kind, keys) =>
      keys.flatMap((key) => recordTable(db, kind).get(serializeKey(key)) ?? []),

    async listSince(kind, ranges, layout, pageLimit) {
      const records = ranges.flatMap(({ scopeId, after }) =>
        recordTable(db, kind)
          .where((record) => record.scopeId === scopeId && record.version > after)
          .sort((a, b) => a.version - b.version)
          .map((record) => serializeRecord(record, layout))
      );
      return pageLimit ? records.slice(0, countFitting(records, pageLimit) + 1) : records;
    },

    findErasable: async (kind, cutoff, limit) =>
      recordTable(db, kind)
        .where(
          ({ fields, history }) => fields.deleted && !history.erased && fields.updatedAt < cutoff
        )
        .slice(0, limit),

    async save(kind, records) {
      for (const record of records) {
        const scope = scopes.get(record.scopeId);
        if (!scope) throw new Error('A record needs a scope.');
        const isNew = !recordTable(db, kind).get(serializeKey(record));
        db.table<StoredRecord>(kind).set(serializeKey(record), record);
        scopes.update(scope.id, {
          version: Math.max(scope.version, record.version),
          recordCount: scope.recordCount + (isNew ? 1 : 0),
          kindVersions: { ...scope.kindVersions, [kind]: record.version },
        });
      }
    },
  };
}

export function createMemoryScopeStore(db: MemoryDatabase): ScopeStore {
  const scopes = db.table<ScopeRow>('scopes');
  let epoch = randomUUID();

  // `saveRecords` modifies locked scopes, which must not bypass the rollback.
  const copyScopes = (ids: readonly string[]): Scope[] =>
    [...new Set(ids)].flatMap((id) => scopes.get(id) ?? []).map((scope) => ({ ...scope }));

  const headOf = (id: string, ownerIsPremium: boolean): ScopeHead => {
    const { version = 0, kindVersions = {} } = scopes.get(id) ?? {};
    return { id, version, kindVersions, ownerIsPremium };
  };

  return {
    async create(id, ownerId) {
      if (scopes.get(id)) return false;
      const owner = scopes.get(ownerId);
      if (owner) scopes.update(ownerId, { tripCount: owner.tripCount + 1 });
      scopes.set(id, { ...createEmptyScope(id, ownerId), kindVersions: {} });
      return true;
    },

    lock: async (type, ids) =>
      copyScopes(ids).filter((scope) => (scope.id === scope.ownerId) === (type === 'user')),

    tryLock: async (ids) => copyScopes(ids).filter((scope) => !scope.closed),

    async visibleTo(id) {
      const user = recordTable(db, 'user').get(serializeKey({ kind: 'user', scopeId: id, id }));
      if (!user) return undefined;
      const trips = recordTable(db, 'trip')
        .where((trip) => trip.fields.memberIds.includes(id))
        .map((trip) => headOf(trip.id, trip.fields.ownerIsPremium))
        .sort((a, b) => compareText(a.id, b.id));
      return { epoch, heads: [headOf(id, user.fields.isPremium), ...trips] };
    },

    async close(id) {
      db.deleteAllOf(id);
      scopes.update(id, { closed: true, kindVersions: {} });
    },

    async renewEpoch() {
      epoch = randomUUID();
    },
  };
}

/** Each record is a batch of its own. */
function serializeRecord(record: StoredRecord, layout: PullLayout): SerializedBatch {
  const { kind, scopeId, version, fields } = record;
  const syncRecord = syncRecordOf(record);
  const json = JSON.stringify(layout === 'columns' ? toColumnBatch(syncRecord) : syncRecord);
  const maxJsonBytes = Buffer.byteLength(json) + ','.length;
  const updatedAt = String(fields.updatedAt);
  return { kind, scopeId, version, updatedAt, recordCount: 1, json, maxJsonBytes };
}

function toColumnBatch({ kind, id, tripId, fields }: SyncRecord): ColumnBatch {
  const batch: ColumnBatch = {
    kind,
    tripId,
    ids: [id.replaceAll('-', '')],
    fields: {},
    instants: {},
  };
  for (const { field, type } of TABLES[kind].fieldColumns) {
    const value = fields[field];
    if (type === 'timestamptz') batch.instants[field] = [value ? Date.parse(String(value)) : null];
    else batch.fields[field] = [value];
  }
  return batch;
}

function countFitting(records: readonly SerializedBatch[], pageLimit: PageLimit): number {
  let bytes = 0;
  const firstTooMany = records.findIndex((record, index) => {
    bytes += record.maxJsonBytes;
    return index >= pageLimit.count || bytes > pageLimit.bytes;
  });
  return firstTooMany === -1 ? records.length : firstTooMany;
}
