import { z } from 'zod';
import { idSchema, KIND_NAMES } from '../records';
import { pullAnswerSchema, type PullAnswer, type SyncRecord } from './sync';

/** Records of one kind and scope. A column has one value for each of `ids`, or one that all share. */
const columnBatchSchema = z.object({
  kind: z.enum(KIND_NAMES),
  tripId: idSchema.optional(),
  /** UUIDs without their hyphens. */
  ids: z.array(z.string().regex(/^[0-9a-f]{32}$/)),
  fields: z.record(z.string(), z.array(z.unknown())),
  /** The fields that are instants, in Unix milliseconds. */
  instants: z.record(z.string(), z.array(z.number().nullable())),
});
export type ColumnBatch = z.output<typeof columnBatchSchema>;

/** A pull's body in either layout. */
export const pullResponseSchema = z.union([
  pullAnswerSchema.omit({ records: true }).extend({ batches: z.array(columnBatchSchema) }),
  pullAnswerSchema,
]);
export type PullResponse = z.output<typeof pullResponseSchema>;

export function decodePullResponse(response: PullResponse): PullAnswer {
  if ('records' in response) return response;
  const { batches, ...envelope } = response;
  return { records: batches.flatMap(decodeColumnBatch), ...envelope };
}

function decodeColumnBatch({ kind, tripId, ids, fields, instants }: ColumnBatch): SyncRecord[] {
  const columns = [
    ...Object.entries(fields).map(([name, values]) => ({ name, values })),
    ...Object.entries(instants).map(([name, values]) => ({ name, values: values.map(toInstant) })),
  ];
  const firstFields = Object.fromEntries(columns.map(({ name, values }) => [name, values[0]]));
  const varyingColumns = columns.filter(({ values }) => values.length > 1);
  return ids.map((hex, index) => {
    const record: SyncRecord = { kind, id: toUuid(hex), fields: { ...firstFields } };
    for (const { name, values } of varyingColumns) record.fields[name] = values[index];
    if (tripId) record.tripId = tripId;
    return record;
  });
}

function toInstant(unixMs: number | null): string | null {
  return unixMs === null ? null : new Date(unixMs).toISOString();
}

function toUuid(hex: string): string {
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    hex.slice(12, 16),
    hex.slice(16, 20),
    hex.slice(20),
  ].join('-');
}
