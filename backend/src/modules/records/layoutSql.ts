import type { FieldColumn, SqlType, Table } from './tables';

/** SQL conversions for the types whose JSON form in PostgreSQL is not the API's. */
const WIRE_CONVERSIONS: Partial<Record<SqlType, (column: string) => string>> = {
  timestamptz: (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  time: (column) => `left(${column}::text, 5)`,
  numeric: (column) => `${column}::text`,
};

/** Returns a query that serializes the rows of `source` as `SyncRecord`s, separated by commas. */
export function buildRecordsJsonSql(
  { kind, hasTripId, fieldColumns }: Table,
  source: string
): string {
  // `concat` is faster than `row_to_json`, which escapes each key and looks up each type for each row.
  const fields = fieldColumns.map(
    (column, index) =>
      `'${index > 0 ? ',' : ''}"${column.field}":', coalesce(${toJsonText(column)}, 'null')`
  );
  const tripId = hasTripId ? `'","tripId":"', batch.scope_id,` : '';
  return `
    select string_agg(
      concat('{"kind":"${kind}","id":"', record.id, ${tripId} '","fields":{', ${fields.join(', ')}, '}}'),
      ','
    )
    from (${source}) as record`;
}

/** Returns a query that serializes the rows of `source` as one `ColumnBatch`. */
export function buildColumnsJsonSql(
  { kind, hasTripId, fieldColumns }: Table,
  source: string
): string {
  const arrays = fieldColumns.map((column) => `${aggregateColumn(column)} as "${column.field}"`);
  const instants = fieldColumns.filter(({ type }) => type === 'timestamptz');
  const fields = fieldColumns.filter((column) => !instants.includes(column));
  const tripId = hasTripId ? 'batch.scope_id as "tripId",' : '';
  return `
    select row_to_json(column_batch)::text
    from (
        select array_agg(encode(uuid_send(record.id), 'hex')) as ids, ${arrays.join(', ')}
        from (${source}) as record
      ) as arrays,
      lateral (select ${fields.map(collapseUniformArray).join(', ')}) as fields,
      lateral (select ${instants.map(collapseUniformArray).join(', ')}) as instants,
      lateral (select '${kind}' as kind, ${tripId} arrays.ids, fields, instants) as column_batch`;
}

function toJsonText(column: FieldColumn): string {
  const value = toWireValue(column);
  switch (column.type) {
    case 'text':
    case 'json':
      return `to_json(${value})::text`;
    case 'bigint':
    case 'float8':
    case 'boolean':
      return `${value}::text`;
    default:
      // Ids, dates, times and decimals contain no character that needs escaping.
      return `'"' || ${value}::text || '"'`;
  }
}

function aggregateColumn(column: FieldColumn): string {
  if (column.type === 'timestamptz') {
    return `array_agg((date_part('epoch', record."${column.name}") * 1000)::bigint)`;
  }
  return `${column.type === 'json' ? 'json_agg' : 'array_agg'}(${toWireValue(column)})`;
}

/** Keeps only the first element of an array whose elements are all equal. */
function collapseUniformArray({ field, type }: FieldColumn): string {
  const array = `arrays."${field}"`;
  if (type === 'json') return array;
  const isUniform = `array_remove(${array}, ${array}[1]) = '{}'`;
  return `case when ${isUniform} then ${array}[:1] else ${array} end as "${field}"`;
}

function toWireValue({ name, type }: FieldColumn): string {
  const column = `record."${name}"`;
  return WIRE_CONVERSIONS[type]?.(column) ?? column;
}
