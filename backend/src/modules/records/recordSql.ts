import type { PullLayout } from '@dayfarer/core/api';
import { KIND_NAMES, type Kind } from '@dayfarer/core/records';
import { buildRowsSql } from './columnParameters';
import { buildPageSql } from './pageSql';
import { TABLES, type Column, type Table } from './tables';

/** The statements for one kind's table. */
interface RecordSql {
  table: Table;
  /** Parameters: the encoded `SCOPE_ID` and `ID` columns. */
  find: string;
  /** Parameter: a JSON array of `{index, scope_ids, after_versions, max_count, max_bytes}`. */
  since: Record<PullLayout, string>;
  /** Parameters: cutoff, limit. */
  findErasable: string;
  /** Parameters of both: the encoded `COMMON_COLUMNS` and field columns, then the scope ids. */
  insert: string;
  upsert: string;
}

export const SCOPE_ID: Column = { name: 'scope_id', type: 'uuid' };
export const ID: Column = { name: 'id', type: 'uuid' };
export const VERSION: Column = { name: 'version', type: 'bigint' };
export const JSON_BYTES: Column = { name: 'json_bytes', type: 'bigint' };
export const HISTORY: Column = { name: 'history', type: 'json' };
const COMMON_COLUMNS = [SCOPE_ID, ID, VERSION, JSON_BYTES, HISTORY];

export const RECORD_SQL = Object.fromEntries(
  KIND_NAMES.map((kind) => [kind, buildRecordSql(TABLES[kind])])
) as Record<Kind, RecordSql>;

function buildRecordSql(table: Table): RecordSql {
  const selected = table.fieldColumns.map(({ field, name }) => `"${name}" as "${field}"`);
  const updated = [VERSION, JSON_BYTES, HISTORY, ...table.fieldColumns]
    .map(({ name }) => `"${name}" = excluded."${name}"`)
    .join(', ');

  // A lateral subquery with a limit is always one index look-up, whatever the statistics say.
  const find = `
    select record.scope_id as "scopeId", record.id, history, ${selected.join(', ')}
    from (${buildRowsSql([SCOPE_ID, ID])}) as key,
      lateral (
        select * from ${table.name} where scope_id = key.scope_id and id = key.id limit 1
      ) as record`;

  const findErasable = `
    select scope_id as "scopeId", id from ${table.name}
    where deleted and history ->> 'erased' is null and updated_at < $1
    order by updated_at limit $2`;

  return {
    table,
    find,
    findErasable,
    since: { records: buildPageSql(table, 'records'), columns: buildPageSql(table, 'columns') },
    insert: buildWriteSql(table, ''),
    upsert: buildWriteSql(table, `on conflict (scope_id, id) do update set ${updated}`),
  };
}

function buildWriteSql(table: Table, conflictClause: string): string {
  const columns = [...COMMON_COLUMNS, ...table.fieldColumns];
  const values = columns.map((column) =>
    column.type === 'json' && column !== HISTORY
      ? convertFromJson(table, column)
      : `"${column.name}"`
  );
  // `xmax` is 0 on an inserted row, and holds the upsert's row lock on an updated one.
  return `
    with written as (
      insert into ${table.name} (${columns.map(({ name }) => `"${name}"`).join(', ')})
      select ${values.join(', ')} from (${buildRowsSql(columns)}) as record
      ${conflictClause}
      returning scope_id, version, xmax = 0 as is_inserted
    )
    update scopes
    set (version, record_count, kind_versions) = (
      select
        greatest(scopes.version, max(written.version)),
        scopes.record_count + count(*) filter (where is_inserted),
        scopes.kind_versions || jsonb_build_object('${table.kind}', max(written.version))
      from written where written.scope_id = scopes.id
    )
    where id = any($${columns.length + 1}::uuid[])`;
}

/** Converts a JSON value to the column's declared type, and JSON's null to SQL's. */
function convertFromJson(table: Table, { name }: Column): string {
  const object = `json_build_object('${name}', "${name}")`;
  return `(json_populate_record(null::${table.name}, ${object}))."${name}"`;
}
