import type { SyncRecord } from '@dayfarer/core/api';
import type { Entity, FieldValues, Kind } from '@dayfarer/core/records';

/** A record as the device holds it: its entity is the very object that screens are given. */
export type HeldRecord = { [K in Kind]: { kind: K; entity: Entity<K> } }[Kind];

export type Address = Pick<SyncRecord, 'kind' | 'id' | 'tripId'>;

export function keyOf({ kind, id, tripId }: Address): string {
  return tripId ? `${kind}/${tripId}/${id}` : `${kind}/${id}`;
}

export function addressOf({ kind, entity }: HeldRecord): Address {
  return 'tripId' in entity
    ? { kind, id: entity.id, tripId: entity.tripId }
    : { kind, id: entity.id };
}

export function fieldsOf(record: HeldRecord): FieldValues {
  return record.entity;
}

export function hold({ kind, id, tripId }: Address, fields: FieldValues): HeldRecord {
  return { kind, entity: tripId ? { ...fields, id, tripId } : { ...fields, id } } as HeldRecord;
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}
