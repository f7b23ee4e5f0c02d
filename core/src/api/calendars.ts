import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  checkTripDates,
  dateSchema,
  idSchema,
  KINDS,
  timeSchema,
  timeZoneSchema,
} from '../records';

export const CALENDAR_MIME = 'text/calendar';
export const CALENDAR_TOO_LARGE = `This file is too large. A calendar can be up to ${LIMITS.calendarBytes / 2 ** 20} MB, so export fewer events.`;

export const calendarQuerySchema = z
  .object({
    /** The zone that UTC times are read in; the account's by default. */
    tz: timeZoneSchema.optional(),
    /** More zones to read each UTC time in, with commas between them. */
    otherZones: z
      .string()
      .transform((list) => list.split(',').filter(Boolean))
      .pipe(z.array(z.string()).max(LIMITS.tripDays))
      .pipe(z.array(timeZoneSchema))
      .default([]),
    /** A trip's dates, to which repeating events are kept. */
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate && endDate ? !checkTripDates({ startDate, endDate }) : startDate === endDate,
    { path: ['endDate'], error: 'Give both of a trip’s dates, or neither.' }
  );

/** A UTC time does not say where it happens, so it comes as the clocks of several zones show it. */
const utcTimeSchema = z.object({
  readings: z.array(z.object({ tz: z.string(), date: dateSchema, time: timeSchema })),
  /** A well-known town that a flight names for this end. Its zone is among the readings. */
  town: z.object({ name: z.string(), tz: z.string() }).nullable(),
});
export type UtcTime = z.output<typeof utcTimeSchema>;

const importedItemSchema = z
  .object(KINDS.itineraryItem.fields)
  .omit({ order: true, source: true, arrivalDayOffset: true, deleted: true })
  .extend({
    importKey: idSchema,
    dayDate: dateSchema,
    tz: z.string().nullable(),
    arrivalTz: z.string().nullable(),
    utcStart: utcTimeSchema.nullable(),
    utcArrival: utcTimeSchema.nullable(),
  });
export type ImportedItem = z.output<typeof importedItemSchema>;

const importedLodgingSchema = z
  .object(KINDS.lodging.fields)
  .omit({ deleted: true })
  .extend({ importKey: idSchema });
export type ImportedLodging = z.output<typeof importedLodgingSchema>;

export const calendarImportSchema = z.object({
  /** By date and time. */
  items: z.array(importedItemSchema),
  lodgings: z.array(importedLodgingSchema),
  /** Written for the user. */
  notices: z.array(z.string()),
});
export type CalendarImport = z.output<typeof calendarImportSchema>;
