import { isDeepStrictEqual } from 'node:util';
import type { SyncRecord } from '@dayfarer/core/api';
import { isTripPart, KIND_NAMES, type FieldValues, type Kind } from '@dayfarer/core/records';
import type { Transaction } from '../../services';
import type { MergeableRecord, RecordKey, Scope, StoredRecord } from './store';

export function keyText({ kind, scopeId, id }: RecordKey): string {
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
  const stored = records.map((record): StoredRecord => {
    const { kind, scopeId, id, fields, history } = record;
    const last = versions.get(scopeId);
    if (last === undefined) throw new Error('A record was written outside the locked scopes.');
    versions.set(scopeId, last + 1);
    tx.announce(scopeId);
    const jsonBytes = Buffer.byteLength(JSON.stringify(syncRecordOf(record))) + ','.length;
    return { kind, scopeId, id, fields, history, version: last + 1, jsonBytes };
  });
  await Promise.all(byKind(stored).map(([kind, ofKind]) => tx.records.save(kind, ofKind)));
}

/** Each kind that occurs, after the kinds that it refers to. */
export function byKind<Item extends RecordKey>(items: readonly Item[]): [Kind, Item[]][] {
  return KIND_NAMES.flatMap((kind) => {
    const ofKind = items.filter((item) => item.kind === kind);
    return ofKind.length > 0 ? [[kind, ofKind]] : [];
  });
}
