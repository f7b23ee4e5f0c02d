import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { SyncRecord } from '@dayfarer/core/api';
import { isTripPart, KIND_NAMES, type FieldValues, type Kind } from '@dayfarer/core/records';
import type { Transaction } from '../../services';
import type { MergeableRecord, RecordKey, Scope, StoredRecord } from './store';

const RECORDS_PER_STATEMENT = 100;

export function serializeKey({ kind, scopeId, id }: RecordKey): string {
  return `${kind}/${scopeId}/${id}`;
}

export function tripKey(tripId: string): RecordKey {
  return { kind: 'trip', scopeId: tripId, id: tripId };
}

export function syncRecordOf(record: RecordKey & { fields: FieldValues }): SyncRecord {
  const { kind, id, scopeId, fields } = record;
  return isTripPart(kind) ? { kind, id, tripId: scopeId, fields } : { kind, id, fields };
}

/** Whether writing `next` would change anything but stamps. */
export function altersValues(stored: FieldValues, next: FieldValues): boolean {
  return Object.keys(next).some(
    (name) => name !== 'updatedAt' && !isDeepStrictEqual(stored[name], next[name])
  );
}

/** Stores records under the next versions of their scopes, which are as `lock` returned them. */
export async function saveRecords(
  tx: Transaction,
  locked: readonly Scope[],
  records: readonly MergeableRecord[]
): Promise<void> {
  const versions = new Map(locked.map((scope) => [scope.id, scope.version]));

  function assignVersion(record: MergeableRecord): StoredRecord {
    const { kind, scopeId, id, fields, history } = record;
    const last = versions.get(scopeId);
    if (last === undefined) throw new Error(`Scope ${scopeId} is written without being locked.`);
    versions.set(scopeId, last + 1);
    tx.notifyScopeChanged(scopeId);
    const jsonBytes = Buffer.byteLength(JSON.stringify(syncRecordOf(record))) + ','.length;
    return { kind, scopeId, id, fields, history, version: last + 1, jsonBytes };
  }

  const writes = splitIntoStatements(records).map(async ([kind, batch], index) => {
    // Yielding flushes the previous batch, which the database stores while this one is serialized.
    if (index > 0) await setImmediate();
    const allNew = batch.every((record) => record.isNew);
    await tx.records.save(kind, batch.map(assignVersion), { allNew });
  });
  await Promise.all(writes);
}

function splitIntoStatements(records: readonly MergeableRecord[]): [Kind, MergeableRecord[]][] {
  const batches: [Kind, MergeableRecord[]][] = [];
  for (const [kind, ofKind] of groupByKind(records)) {
    for (let start = 0; start < ofKind.length; start += RECORDS_PER_STATEMENT) {
      batches.push([kind, ofKind.slice(start, start + RECORDS_PER_STATEMENT)]);
    }
  }
  return batches;
}

/** Each kind that occurs, after the kinds that it refers to. */
export function groupByKind<Item extends RecordKey>(items: readonly Item[]): [Kind, Item[]][] {
  return KIND_NAMES.flatMap((kind) => {
    const ofKind = items.filter((item) => item.kind === kind);
    return ofKind.length > 0 ? [[kind, ofKind]] : [];
  });
}
