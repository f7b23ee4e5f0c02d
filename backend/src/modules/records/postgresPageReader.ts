import type { PullLayout } from '@dayfarer/core/api';
import type { Kind } from '@dayfarer/core/records';
import { batchCalls } from '../../common/batching';
import type { Database } from '../../common/postgres/database';
import { RECORD_SQL } from './recordSql';
import type { PageLimit, RecordStore, SerializedBatch, VersionRange } from './store';

const UNLIMITED: PageLimit = { count: Number.MAX_SAFE_INTEGER, bytes: Number.MAX_SAFE_INTEGER };
/** A read that may be larger runs alone, so that it delays no other. */
const MAX_BATCHED_RECORDS = 20;

interface PageRequest {
  ranges: readonly VersionRange[];
  pageLimit: PageLimit;
}

type PageReader = (request: PageRequest) => Promise<SerializedBatch[]>;
type PageRow = Omit<SerializedBatch, 'kind'> & { requestIndex: number };

/** Simultaneous small reads of one kind share a statement. */
export function createPageReader(db: Database): RecordStore['listSince'] {
  const batchedReaders: Partial<Record<`${Kind}/${PullLayout}`, PageReader>> = {};
  return async (kind, ranges, layout, pageLimit = UNLIMITED) => {
    if (estimateRecordCount(ranges) > MAX_BATCHED_RECORDS) {
      const [page = []] = await readPages(db, kind, layout, [{ ranges, pageLimit }]);
      return page;
    }
    const readInBatch = (batchedReaders[`${kind}/${layout}`] ??= batchCalls((requests) =>
      readPages(db, kind, layout, requests)
    ));
    return readInBatch({ ranges, pageLimit });
  };
}

function estimateRecordCount(ranges: readonly VersionRange[]): number {
  return ranges.reduce((count, { after, latest = Infinity }) => count + latest - after, 0);
}

async function readPages(
  db: Database,
  kind: Kind,
  layout: PullLayout,
  requests: readonly PageRequest[]
): Promise<SerializedBatch[][]> {
  const parameters = requests.map(({ ranges, pageLimit }, index) => ({
    index,
    scope_ids: ranges.map((range) => range.scopeId),
    after_versions: ranges.map((range) => range.after),
    max_count: pageLimit.count,
    max_bytes: pageLimit.bytes,
  }));
  const rows = await db.rows<PageRow>(RECORD_SQL[kind].since[layout], [JSON.stringify(parameters)]);

  const pages = requests.map((): SerializedBatch[] => []);
  for (const { requestIndex, ...batch } of rows) pages[requestIndex]?.push({ kind, ...batch });
  return pages;
}
