import { isDeepStrictEqual } from 'node:util';
import type { SyncRecord } from '@dayfarer/core/api';
import { isTripPart, KIND_NAMES, type FieldValues, type Kind } from '@dayfarer/core/records';
import type { Transaction } from '../../services';
import type { MergeableRecord, RecordKey, Scope, StoredRecord } from './store';

export function serializeKey({ kind, scopeId, id }: RecordKey): string {
  return `${kind}/${scopeId}/${id}`;
}

export function tripKey(tripId: string): RecordKey {
  return { kind: 'trip', scopeId: tripId, id: tripId };
}

export function createEmptyScope(id: string, ownerId: string): Scope {
  return { id, ownerId, version: 0, recordCount: 0, tripCount: 0, closed: false };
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

/** Stores `records` under the next versions of their scopes, and advances `lockedScopes` to match. */
export async function saveRecords(
  tx: Transaction,
  lockedScopes: readonly Scope[],
  records: readonly MergeableRecord[]
): Promise<void> {
  const scopesById = new Map(lockedScopes.map((scope) => [scope.id, scope]));

  function assignVersion(record: MergeableRecord): StoredRecord {
    const { kind, scopeId, id, fields, history } = record;
    const scope = scopesById.get(scopeId);
    if (!scope) throw new Error(`Scope ${scopeId} is written without being locked.`);
    scope.version += 1;
    tx.notifyScopeChanged(scopeId);
    return { kind, scopeId, id, fields, history, version: scope.version };
  }

  const writes = groupByKind(records).map(async ([kind, batch]) => {
    const allNew = batch.every((record) => record.isNew);
    await tx.records.save(kind, batch.map(assignVersion), { allNew });
  });
  await Promise.all(writes);
}

/** Each kind that occurs, after the kinds that it refers to. */
export function groupByKind<Item extends RecordKey>(items: readonly Item[]): [Kind, Item[]][] {
  return KIND_NAMES.flatMap((kind) => {
    const ofKind = items.filter((item) => item.kind === kind);
    return ofKind.length > 0 ? [[kind, ofKind]] : [];
  });
}
