import { isTripPart, KIND_NAMES, type Kind } from '@dayfarer/core/records';
import { buildRowsSql } from './columnParameters';
import { describeTable, type Column, type SqlType, type Table } from './tables';

/** The statements for one kind's table. */
interface RecordSql {
  table: Table;
  /** Parameters: the encoded `SCOPE_ID` and `ID` columns. */
  find: string;
  /** Parameter: a JSON array of `{index, scope_ids, after_versions, max_count, max_bytes}`. */
  since: string;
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

/** SQL conversions for the types whose JSON form in PostgreSQL is not the API's. */
const WIRE_CONVERSIONS: Partial<Record<SqlType, (column: string) => string>> = {
  timestamptz: (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  time: (column) => `to_char(${column}, 'HH24:MI')`,
  numeric: (column) => `${column}::text`,
};

export const RECORD_SQL = Object.fromEntries(
  KIND_NAMES.map((kind) => [kind, buildRecordSql(describeTable(kind))])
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
    since: buildSinceSql(table),
    insert: buildWriteSql(table, ''),
    upsert: buildWriteSql(table, `on conflict (scope_id, id) do update set ${updated}`),
  };
}

/** PostgreSQL serializes the records: parsing columns and stringifying them costs Node far more. */
function buildSinceSql({ kind, name, fieldColumns }: Table): string {
  const wireFields = fieldColumns.map(({ field, name: columnName, type }) => {
    const column = `page."${columnName}"`;
    return `${WIRE_CONVERSIONS[type]?.(column) ?? column} as "${field}"`;
  });
  const wireIds = isTripPart(kind) ? 'page.id, page.scope_id as "tripId"' : 'page.id';

  return `
    select page.request_index as "requestIndex", page.scope_id as "scopeId", page.version,
      page.updated_at as "updatedAt",
      row_to_json(sync_record)::text as json
    from (
      select request.index as request_index, candidate.*
      from json_to_recordset($1) as request (
          index integer, scope_ids uuid[], after_versions bigint[], max_count bigint, max_bytes bigint
        ),
        lateral (
          select record.*, range.index as range_index,
            sum(json_bytes) over (order by range.index, version rows unbounded preceding) as total_bytes
          from unnest(scope_ids, after_versions) with ordinality as range (scope_id, after, index),
            lateral (
              select * from ${name}
              where scope_id = range.scope_id and version > range.after and version > 0
              order by version limit max_count + 1
            ) as record
          order by range.index, version limit max_count + 1
        ) as candidate
      where total_bytes - json_bytes <= max_bytes
      order by request_index, range_index, version
    ) as page,
      lateral (select ${wireFields.join(', ')}) as fields,
      lateral (select '${kind}' as kind, ${wireIds}, fields) as sync_record
    order by page.request_index, page.range_index, page.version`;
}

function buildWriteSql(table: Table, conflictClause: string): string {
  const columns = [...COMMON_COLUMNS, ...table.fieldColumns];
  const values = columns.map((column) =>
    column.type === 'json' && column !== HISTORY
      ? convertFromJson(table, column)
      : `"${column.name}"`
  );
  return `
    with written as (
      insert into ${table.name} (${columns.map(({ name }) => `"${name}"`).join(', ')})
      select ${values.join(', ')} from (${buildRowsSql(columns)}) as record
      ${conflictClause}
      returning scope_id, version
    )
    update scopes
    set (version, kind_versions) = (
      select
        greatest(scopes.version, max(written.version)),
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
