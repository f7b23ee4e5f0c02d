import type { FieldValues } from '@dayfarer/core/records';
import type { SqlType, Table } from './tables';

// `getOverheadBytes` plus `measureValueBytes` is an upper bound of a record's size in a pull's response,
// in either layout. It lets PostgreSQL end a page before it serializes anything.

/** Quotes and punctuation, and room for `null` or `false`. */
const FIELD_OVERHEAD_BYTES = '"":[false],'.length;
const UUID_LENGTH = 36;

/** The part that is the same for all of a kind's records. */
export function getOverheadBytes({ kind, hasTripId, fieldColumns }: Table): number {
  const envelopeBytes =
    `{"kind":"${kind}","ids":[""],"fields":{},"instants":{}},`.length + UUID_LENGTH;
  const tripIdBytes = hasTripId ? '"tripId":"",'.length + UUID_LENGTH : 0;
  return fieldColumns.reduce(
    (bytes, { field }) => bytes + field.length + FIELD_OVERHEAD_BYTES,
    envelopeBytes + tripIdBytes
  );
}

/** The part that is stored with each record, as `json_bytes`. */
export function measureValueBytes({ fieldColumns }: Table, fields: FieldValues): number {
  let bytes = 0;
  for (const { field, type } of fieldColumns) bytes += measureValue(type, fields[field]);
  return bytes;
}

function measureValue(type: SqlType, value: unknown): number {
  if (value === null || type === 'boolean') return 0;
  if (type === 'text') return Buffer.byteLength(JSON.stringify(value));
  // The indentation covers the spaces that PostgreSQL writes in jsonb.
  if (type === 'json') return Buffer.byteLength(JSON.stringify(value, null, 1));
  return String(value).length;
}
