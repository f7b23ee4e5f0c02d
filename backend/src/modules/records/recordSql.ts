import {
  decimalSchema,
  definitionOf,
  instantSchema,
  isTripPart,
  KIND_NAMES,
  positiveDecimalSchema,
  timeSchema,
  type Kind,
} from '@dayfarer/core/records';
import { z } from 'zod';

/** The statements for one kind's table. They are made from the kind's definition alone. */
interface RecordSql {
  /** Each field's name, with its column's. */
  columns: (readonly [field: string, column: string])[];
  /** Takes scope ids and record ids. */
  find: string;
  /** Parameter: a JSON array of `{index, scope_ids, after_versions, max_count, max_bytes}`. */
  since: string;
  /** Parameters: cutoff, limit. */
  findErasable: string;
  /** Parameters of both: the rows as JSON, and their scope ids. */
  insert: string;
  upsert: string;
}

/** SQL conversions for the types whose JSON form in PostgreSQL is not the API's. */
const WIRE_CONVERSIONS = new Map<z.core.$ZodType, (column: string) => string>([
  [instantSchema, (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`],
  [timeSchema, (column) => `to_char(${column}, 'HH24:MI')`],
  [decimalSchema, (column) => `${column}::text`],
  [positiveDecimalSchema, (column) => `${column}::text`],
]);

export const RECORD_SQL = Object.fromEntries(
  KIND_NAMES.map((kind) => [kind, sqlFor(kind)])
) as Record<Kind, RecordSql>;

function sqlFor(kind: Kind): RecordSql {
  const { fields, serverFields } = definitionOf(kind);
  const table = `${snakeCase(kind).replace(/y$/, 'ie')}s`;
  const columns = Object.keys({ ...fields, ...serverFields }).map(
    (field) => [field, snakeCase(field)] as const
  );
  const selected = columns.map(([field, column]) => `"${column}" as "${field}"`).join(', ');
  const updated = ['version', 'json_bytes', 'history', ...columns.map(([, column]) => column)]
    .map((column) => `"${column}" = excluded."${column}"`)
    .join(', ');

  // A lateral subquery with a limit is always one index look-up, whatever the statistics say.
  const find = `
    select record.scope_id as "scopeId", record.id, history, ${selected}
    from unnest($1::uuid[], $2::uuid[]) as key (scope_id, id),
      lateral (
        select * from ${table} where scope_id = key.scope_id and id = key.id limit 1
      ) as record`;

  const findErasable = `
    select scope_id as "scopeId", id from ${table}
    where deleted and history ->> 'erased' is null and updated_at < $1
    order by updated_at limit $2`;

  return {
    columns,
    find,
    findErasable,
    since: buildSinceSql(kind, table),
    insert: buildWriteSql(kind, table, ''),
    upsert: buildWriteSql(kind, table, `on conflict (scope_id, id) do update set ${updated}`),
  };
}

/** PostgreSQL serializes the records: parsing columns and stringifying them costs Node far more. */
function buildSinceSql(kind: Kind, table: string): string {
  const { fields, serverFields } = definitionOf(kind);
  const wireFields = Object.entries({ ...fields, ...serverFields }).map(([field, schema]) => {
    const column = `page."${snakeCase(field)}"`;
    return `${WIRE_CONVERSIONS.get(unwrapSchema(schema))?.(column) ?? column} as "${field}"`;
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
              select * from ${table}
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

function buildWriteSql(kind: Kind, table: string, conflictClause: string): string {
  return `
    with written as (
      insert into ${table} select * from json_populate_recordset(null::${table}, $1)
      ${conflictClause}
      returning scope_id, version
    )
    update scopes
    set (version, kind_versions) = (
      select
        greatest(scopes.version, max(written.version)),
        scopes.kind_versions || jsonb_build_object('${kind}', max(written.version))
      from written where written.scope_id = scopes.id
    )
    where id = any($2::uuid[])`;
}

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
