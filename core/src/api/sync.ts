import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, KIND_NAMES, type FieldValues } from '../records';
import { problemSchema } from './errors';

/** The server applies nothing from a push with a stamp further ahead of its own clock. */
export const MAX_CLOCK_LEAD_MS = 60_000;
/** The long-poll timeout of a pull with `wait: true`. */
export const MAX_WAIT_MS = 25_000;

const syncRecordSchema = z.object({
  kind: z.enum(KIND_NAMES),
  id: idSchema,
  tripId: idSchema.optional(),
  fields: z.record(z.string(), z.unknown()),
});
/** In a pull, `fields` holds every field of the record. */
export type SyncRecord = z.output<typeof syncRecordSchema>;

export const changeSchema = syncRecordSchema.extend({
  // `parseFields` validates and copies the values, so `z.record` would only copy them once more.
  fields: z.custom<FieldValues>(
    (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
    'Expected an object.'
  ),
  updatedAt: instantSchema,
});
export type Change = z.output<typeof changeSchema>;

/** Each change is checked by itself, against `changeSchema`, so that a bad one loses no other. */
export const pushRequestSchema = z.object({
  changes: z
    .array(z.unknown())
    .max(LIMITS.pushChanges, `Send at most ${LIMITS.pushChanges} changes at once.`),
});

const refusalSchema = problemSchema.extend({ index: z.int() });
export type Refusal = z.output<typeof refusalSchema>;

export const pushAnswerSchema = z.object({ refused: z.array(refusalSchema) });
export type PushAnswer = z.output<typeof pushAnswerSchema>;

/** The body of a 409 `clock_ahead`: `clock` is the server's time. */
export const clockAheadSchema = z.object({ error: problemSchema, clock: instantSchema });

const pullLayoutSchema = z.enum(['records', 'columns']);
export type PullLayout = z.output<typeof pullLayoutSchema>;

export const pullRequestSchema = z.object({
  cursor: z.string().nullable(),
  wait: z.boolean().optional(),
  layout: pullLayoutSchema.optional(),
});
export type PullRequest = z.output<typeof pullRequestSchema>;

export const pullAnswerSchema = z.object({
  records: z.array(syncRecordSchema),
  removedTripIds: z.array(idSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The later of the server's time and the newest stamp in the answer. */
  clock: instantSchema,
  /** The cursor was from before a restore, and this is the first page of a fresh pull. */
  reset: z.boolean().optional(),
});
export type PullAnswer = z.output<typeof pullAnswerSchema>;
