import { definitionOf, KIND_NAMES, type Kind } from '@dayfarer/core/records';

/** The statements for one kind's table. They are made from the kind's definition alone. */
interface RecordSql {
  /** Each field's name, with its column's. */
  columns: (readonly [field: string, column: string])[];
  /** Takes scope ids and record ids. */
  find: string;
  /** Takes scope ids, the version to read each from, and the count and the bytes that fit. */
  since: string;
  /** Parameters: cutoff, limit. */
  findErasable: string;
  /** Takes the rows as JSON, and their scopes' ids. */
  save: string;
}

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
    from unnest($1::uuid[], $2::uuid[]) as wanted (scope_id, id),
      lateral (
        select * from ${table} where scope_id = wanted.scope_id and id = wanted.id limit 1
      ) as record`;

  const since = `
    select scope_id as "scopeId", id, version, json_bytes as "jsonBytes", ${selected}
    from (
      select *, sum(json_bytes) over (order by place, version rows unbounded preceding) as bytes_so_far
      from (
        select record.*, wanted.place
        from unnest($1::uuid[], $2::bigint[]) with ordinality as wanted (scope_id, after, place),
          lateral (
            select * from ${table}
            where scope_id = wanted.scope_id and version > wanted.after and version > 0
            order by version limit $3::bigint + 1
          ) as record
        order by place, version limit $3::bigint + 1
      ) as counted
    ) as weighed
    where bytes_so_far - json_bytes <= $4::bigint
    order by place, version`;

  const findErasable = `
    select scope_id as "scopeId", id from ${table}
    where deleted and history ->> 'erased' is null and updated_at < $1
    order by updated_at limit $2`;

  const save = `
    with written as (
      insert into ${table} select * from json_populate_recordset(null::${table}, $1)
      on conflict (scope_id, id) do update set ${updated}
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

  return { columns, find, since, findErasable, save };
}

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
