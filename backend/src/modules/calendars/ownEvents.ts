import { idSchema, KINDS } from '@dayfarer/core/records';
import { z } from 'zod';

/** Holds what iCalendar has no property for, so that an exported trip imports again whole. */
export const EXTRAS_PROPERTY = 'x-dayfarer';
const UID_ENDING = '@dayfarer';

const extrasSchema = z
  .object(KINDS.itineraryItem.fields)
  .pick({
    ride: true,
    fromName: true,
    toName: true,
    confirmationCode: true,
    arrivalTime: true,
    durationMin: true,
    estimatedCost: true,
    estimatedCurrency: true,
  })
  .extend({
    kind: z.enum(['trip', 'lodging', 'itineraryItem']),
    /** The zones whose clocks showed the event's UTC times. */
    tz: z.string().nullable().default(null),
    arrivalTz: z.string().nullable().default(null),
    /** Counted from the departure, so that it follows an event that was moved in a calendar app. */
    arrivalDays: z.int().min(-366).max(366).nullable().default(null),
    /** The lines put before the note, for people who read the event in a calendar app. */
    preface: z.string().default(''),
  });
export type Extras = z.output<typeof extrasSchema>;

export function uidFor(recordId: string): string {
  return recordId + UID_ENDING;
}

export function recordIdIn(uid: string): string | undefined {
  if (!uid.endsWith(UID_ENDING)) return undefined;
  return idSchema.safeParse(uid.slice(0, -UID_ENDING.length)).data;
}

/** Base64 has no character that a calendar app would escape or unescape. */
export function packExtras(extras: z.input<typeof extrasSchema>): string {
  const json = JSON.stringify(extras, (_, value) =>
    value === '' ? undefined : (value ?? undefined)
  );
  return Buffer.from(json).toString('base64url');
}

export function unpackExtras(packed: string): Extras | undefined {
  if (packed === '') return undefined;
  try {
    return extrasSchema.parse(JSON.parse(Buffer.from(packed, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
