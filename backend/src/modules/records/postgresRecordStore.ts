import type { FieldValues, Kind } from '@dayfarer/core/records';
import type { Database } from '../../common/postgres/database';
import { createPageReader } from './postgresPageReader';
import { RECORD_SQL } from './recordSql';
import type { RecordStore, StoredRecord } from './store';

type Row<Columns extends keyof StoredRecord> = Pick<StoredRecord, 'scopeId' | 'id' | Columns> &
  FieldValues;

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

    listSince: createPageReader(db),

    async findErasable(kind, cutoff, limit) {
      const rows = await db.rows<Row<never>>(RECORD_SQL[kind].findErasable, [cutoff, limit]);
      return rows.map(({ scopeId, id }) => ({ kind, scopeId, id }));
    },

    async save(kind, records, { allNew }) {
      const { insert, upsert } = RECORD_SQL[kind];
      await db.rows(allNew ? insert : upsert, [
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
