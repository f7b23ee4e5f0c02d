import type { SyncRecord } from '@dayfarer/core/api';
import type { Entity, FieldValues, Kind } from '@dayfarer/core/records';

/** `entity` is the object that screens receive, so its identity determines re-renders. */
export type LocalRecord = { [K in Kind]: { kind: K; entity: Entity<K> } }[Kind];

export type Address = Pick<SyncRecord, 'kind' | 'id' | 'tripId'>;

export function getRecordKey({ kind, id, tripId }: Address): string {
  return tripId ? `${kind}/${tripId}/${id}` : `${kind}/${id}`;
}

export function getAddress({ kind, entity }: LocalRecord): Address {
  return 'tripId' in entity
    ? { kind, id: entity.id, tripId: entity.tripId }
    : { kind, id: entity.id };
}

export function getFields(record: LocalRecord): FieldValues {
  return record.entity;
}

export function createLocalRecord({ kind, id, tripId }: Address, fields: FieldValues): LocalRecord {
  return { kind, entity: tripId ? { ...fields, id, tripId } : { ...fields, id } } as LocalRecord;
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}
