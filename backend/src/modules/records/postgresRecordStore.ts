import type { FieldValues } from '@dayfarer/core/records';
import type { Database } from '../../common/postgres/database';
import { encodeColumn } from './columnParameters';
import { measureValueBytes } from './jsonSize';
import { createPageReader } from './postgresPageReader';
import { HISTORY, ID, JSON_BYTES, RECORD_SQL, SCOPE_ID, VERSION } from './recordSql';
import type { RecordStore, StoredRecord } from './store';
import type { Column, Table } from './tables';

type Row<Columns extends keyof StoredRecord> = Pick<StoredRecord, 'scopeId' | 'id' | Columns> &
  FieldValues;

export function createPostgresRecordStore(db: Database): RecordStore {
  return {
    async find(kind, keys) {
      const rows = await db.rows<Row<'history'>>(RECORD_SQL[kind].find, [
        encodeColumn(
          SCOPE_ID,
          keys.map((key) => key.scopeId)
        ),
        encodeColumn(
          ID,
          keys.map((key) => key.id)
        ),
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
      const { table, insert, upsert } = RECORD_SQL[kind];
      await db.rows(allNew ? insert : upsert, [
        ...encodeRecords(table, records),
        [...new Set(records.map((record) => record.scopeId))],
      ]);
    },
  };
}

function encodeRecords(table: Table, records: readonly StoredRecord[]): unknown[] {
  const encode = (column: Column, getValue: (record: StoredRecord) => unknown): unknown =>
    encodeColumn(column, records.map(getValue));
  return [
    encode(SCOPE_ID, (record) => record.scopeId),
    encode(ID, (record) => record.id),
    encode(VERSION, (record) => record.version),
    encode(JSON_BYTES, (record) => measureValueBytes(table, record.fields)),
    encode(HISTORY, (record) => record.history),
    ...table.fieldColumns.map((column) => encode(column, (record) => record.fields[column.field])),
  ];
}
