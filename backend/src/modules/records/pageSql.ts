import type { PullLayout } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import { getOverheadBytes } from './jsonSize';
import { buildColumnsJsonSql, buildRecordsJsonSql } from './layoutSql';
import type { Table } from './tables';

/** Splits the result of a read without a page limit, so that no string grows without bound. */
const MAX_BATCH_BYTES = LIMITS.pullBytes;

/** PostgreSQL serializes the records: parsing columns and stringifying them costs Node far more. */
export function buildPageSql(table: Table, layout: PullLayout): string {
  const batchRecords = `
    select * from ${table.name}
    where scope_id = batch.scope_id and version >= batch.first_version and version > 0
    order by version limit batch.record_count`;
  const buildJsonSql = layout === 'columns' ? buildColumnsJsonSql : buildRecordsJsonSql;

  return `
    select request.index as "requestIndex", batch.scope_id as "scopeId",
      batch.record_count as "recordCount", batch.last_version as version,
      batch.updated_at as "updatedAt", batch.bytes as "maxJsonBytes",
      (${buildJsonSql(table, batchRecords)}) as json
    from json_to_recordset($1) as request (
        index integer, scope_ids uuid[], after_versions bigint[], max_count bigint, max_bytes bigint
      ),
      lateral (${buildBatchBoundsSql(table)}) as batch
    order by request.index, batch.range_index, batch.last_version`;
}

/** Groups one request's records by scope. The first record over a limit forms a batch of its own. */
function buildBatchBoundsSql(table: Table): string {
  return `
    select range_index, scope_id, min(version) as first_version, max(version) as last_version,
      max(updated_at) as updated_at, count(*) as record_count, sum(bytes) as bytes
    from (
      select *, row_number() over running as total_count, sum(bytes) over running as total_bytes
      from unnest(scope_ids, after_versions) with ordinality as range (scope_id, after, range_index),
        lateral (
          select version, updated_at, json_bytes + ${getOverheadBytes(table)} as bytes
          from ${table.name}
          where scope_id = range.scope_id and version > range.after and version > 0
          order by version limit max_count + 1
        ) as record
      window running as (order by range_index, version rows unbounded preceding)
      order by range_index, version limit max_count + 1
    ) as candidate
    where total_bytes - bytes <= max_bytes
    group by range_index, scope_id, total_count > max_count or total_bytes > max_bytes,
      total_bytes / ${MAX_BATCH_BYTES}`;
}
