import type { FieldValues, Kind } from '@dayfarer/core/records';
import type { Database } from '../../common/postgres/database';
import { RECORD_SQL } from './recordSql';
import type { RecordStore, Room, StoredRecord } from './store';

type Row<Columns extends keyof StoredRecord> = Pick<StoredRecord, 'scopeId' | 'id' | Columns> &
  FieldValues;

const ANY_ROOM: Room = { count: Number.MAX_SAFE_INTEGER, bytes: Number.MAX_SAFE_INTEGER };

export function createPostgresRecordStore(db: Database): RecordStore {
  return {
    async find(kind, keys) {
      const rows = await db.rows<Row<'history'>>(RECORD_SQL[kind].find, [
        keys.map((key) => key.scopeId),
        keys.map((key) => key.id),
      ]);
      return rows.map(({ scopeId, id, history, ...fields }) => ({
        kind,
        scopeId,
        id,
        fields,
        history,
      }));
    },

    async since(kind, ranges, room = ANY_ROOM) {
      const rows = await db.rows<Row<'version' | 'jsonBytes'>>(RECORD_SQL[kind].since, [
        ranges.map((range) => range.scopeId),
        ranges.map((range) => range.after),
        room.count,
        room.bytes,
      ]);
      return rows.map(({ scopeId, id, version, jsonBytes, ...fields }) => ({
        kind,
        scopeId,
        id,
        fields,
        version,
        jsonBytes,
      }));
    },

    async findErasable(kind, cutoff, limit) {
      const rows = await db.rows<Row<never>>(RECORD_SQL[kind].findErasable, [cutoff, limit]);
      return rows.map(({ scopeId, id }) => ({ kind, scopeId, id }));
    },

    async save(kind, records) {
      await db.rows(RECORD_SQL[kind].save, [
        JSON.stringify(records.map((record) => rowOf(kind, record))),
        [...new Set(records.map((record) => record.scopeId))],
      ]);
    },
  };
}

function rowOf(kind: Kind, record: StoredRecord): FieldValues {
  const { scopeId, id, version, jsonBytes, history, fields } = record;
  const row: FieldValues = { scope_id: scopeId, id, version, json_bytes: jsonBytes, history };
  for (const [field, column] of RECORD_SQL[kind].columns) {
    if (fields[field] !== null) row[column] = fields[field];
  }
  return row;
}
