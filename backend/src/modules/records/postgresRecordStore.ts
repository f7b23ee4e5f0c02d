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
        JSON.stringify(records.map((record) => createRow(kind, record))),
        [...new Set(records.map((record) => record.scopeId))],
      ]);
    },
  };
}

function createRow(kind: Kind, record: StoredRecord): FieldValues {
  const { scopeId, id, version, history, fields } = record;
  const row: FieldValues = { scope_id: scopeId, id, version, history };
  let minJsonBytes = 0;
  for (const [field, column] of RECORD_SQL[kind].columns) {
    const value = fields[field];
    if (value === null) continue;
    row[column] = value;
    minJsonBytes += getMinJsonBytes(value);
  }
  row.json_bytes = minJsonBytes;
  return row;
}

/** A cheap lower bound, which is enough to stop a page's query after a few large records. */
function getMinJsonBytes(value: unknown): number {
  if (typeof value === 'string') return value.length;
  return typeof value === 'object' ? JSON.stringify(value).length : 1;
}
