import { z } from 'zod';
import { dayCount, type DateRange } from '../dates';
import { FILE_TOO_LARGE, WRONG_FILE_TYPE } from '../files';
import { LIMITS } from '../limits';
import { defineKind, type FieldErrors } from './defineKind';
import { checkDecimals } from './moneyKinds';
import {
  currencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_DATE_SPAN_DAYS,
  orderSchema,
  positiveDecimalSchema,
  textSchema,
  timeSchema,
  timeZoneSchema,
} from './values';

export const TRIP_COLOR_COUNT = 6;
export const PLACE_KINDS = ['town', 'island', 'region', 'country'] as const;
export const RIDE_KINDS = ['flight', 'train', 'other'] as const;

const name = labelSchema(LIMITS.titleLength, 'Enter a name.');
const optionalName = textSchema(LIMITS.titleLength).nullable().default(null);
const optionalDate = dateSchema.nullable().default(null);
const optionalTime = timeSchema.nullable().default(null);
const optionalZone = timeZoneSchema.nullable().default(null);
const confirmationCode = textSchema(LIMITS.nameLength).trim().default('');
const source = z.enum(['user', 'ai']).default('user');
const coordinates = {
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
};

export const trip = defineKind({
  scope: 'trip',
  ownerOnly: true,
  fields: {
    name: labelSchema(LIMITS.nameLength, 'Give the trip a name.'),
    startDate: dateSchema,
    endDate: dateSchema,
    budget: decimalSchema.nullable().default(null),
    /** The budget's currency. */
    currency: currencySchema,
    budgetRateToHome: positiveDecimalSchema.nullable().default(null),
    homeCurrency: currencySchema,
    colorIndex: z
      .int()
      .min(0)
      .max(TRIP_COLOR_COUNT - 1)
      .default(0),
  },
  serverFields: {
    ownerId: idSchema,
    /** The owner first, then the collaborators. */
    memberIds: z.array(idSchema),
    createdAt: instantSchema,
    readOnly: z.boolean().default(false),
    ownerIsPremium: z.boolean().default(false),
  },
  together: [
    ['startDate', 'endDate'],
    ['budget', 'currency', 'budgetRateToHome', 'homeCurrency'],
  ],
  contextDefaults: ({ currency, homeCurrency }) => ({
    currency: homeCurrency,
    homeCurrency: currency,
  }),
  check: (record) =>
    checkTripDates(record) ?? checkDecimals('budget', record.budget, record.currency),
});

export function checkTripDates(dates: DateRange): FieldErrors | null {
  if (dates.endDate < dates.startDate) {
    return { endDate: 'The trip ends before it starts. Pick a later end date.' };
  }
  if (dayCount(dates) > LIMITS.tripDays) {
    return { endDate: `A trip can last at most ${LIMITS.tripDays} days.` };
  }
  return null;
}

export const destination = defineKind({
  scope: 'trip',
  ownerOnly: true,
  fields: {
    name,
    ...coordinates,
    /** Null for a typed name. */
    placeId: optionalName,
    placeKind: z.enum(PLACE_KINDS).nullable().default(null),
    region: optionalName,
    countryCode: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .nullable()
      .default(null),
    tz: optionalZone,
    currency: currencySchema.nullable().default(null),
    arrivalDate: optionalDate,
    order: orderSchema,
  },
  serverFields: {},
  together: [
    ['name', 'lat', 'lng', 'placeId', 'placeKind', 'region', 'countryCode', 'tz', 'currency'],
  ],
});

export const lodging = defineKind({
  scope: 'trip',
  fields: {
    name,
    address: textSchema(LIMITS.addressLength).default(''),
    checkIn: dateSchema,
    checkOut: dateSchema,
    confirmationCode,
  },
  serverFields: {},
  together: [['checkIn', 'checkOut']],
  check: ({ checkIn, checkOut }) =>
    checkOut < checkIn ? { checkOut: 'Check-out is before check-in. Pick a later date.' } : null,
});

export const itineraryItem = defineKind({
  scope: 'trip',
  fields: {
    dayDate: optionalDate,
    time: optionalTime,
    title: labelSchema(LIMITS.titleLength, 'Enter a title.'),
    placeName: optionalName,
    ...coordinates,
    note: textSchema(LIMITS.noteLength).default(''),
    durationMin: z
      .int()
      .min(0)
      .max(LIMITS.tripDays * 24 * 60)
      .nullable()
      .default(null),
    /** For the whole party, in `estimatedCurrency`. */
    estimatedCost: decimalSchema.nullable().default(null),
    estimatedCurrency: currencySchema.nullable().default(null),
    order: orderSchema,
    source,
    /** Set on a booked ride, which leaves at `dayDate` and `time`. Each end keeps its local time. */
    ride: z.enum(RIDE_KINDS).nullable().default(null),
    fromName: optionalName,
    toName: optionalName,
    arrivalDate: optionalDate,
    /** Days from departure to arrival. Read only while `dayDate` and `arrivalDate` are null. */
    arrivalDayOffset: z
      .int()
      .min(-MAX_DATE_SPAN_DAYS)
      .max(MAX_DATE_SPAN_DAYS)
      .nullable()
      .default(null),
    arrivalTime: optionalTime,
    /** The zones of `time` and `arrivalTime`, where they are known not to be the destination's. */
    tz: optionalZone,
    arrivalTz: optionalZone,
    confirmationCode,
    /** Names the calendar event that it came from, so that importing twice adds nothing. */
    importKey: optionalName,
  },
  serverFields: {},
  together: [
    ['dayDate', 'order', 'arrivalDate', 'arrivalDayOffset'],
    ['placeName', 'lat', 'lng'],
    ['estimatedCost', 'estimatedCurrency'],
  ],
});

export const packingItem = defineKind({
  scope: 'trip',
  fields: {
    name,
    category: labelSchema(LIMITS.nameLength, 'Enter a category.').default('Other'),
    qty: z
      .int('Enter a whole number.')
      .min(1, 'Pack at least one.')
      .max(LIMITS.packingQty, `Pack at most ${LIMITS.packingQty}.`)
      .default(1),
    packed: z.boolean().default(false),
    reason: textSchema(LIMITS.titleLength).nullable().default(null),
    order: orderSchema,
    source,
  },
  serverFields: {},
});

/** The usual weather that a generated packing list was made for. */
export const climateNote = defineKind({
  scope: 'trip',
  fields: {
    placeName: name,
    month: z.int().min(1).max(12),
    highC: z.number().min(-90).max(60),
    lowC: z.number().min(-90).max(60),
    monthlyRainMm: z.number().min(0).max(5000),
    order: orderSchema,
  },
  serverFields: {},
});

export const attachment = defineKind({
  scope: 'trip',
  fields: {
    dayDate: dateSchema,
    kind: z.enum(['photo', 'document']),
    fileName: labelSchema(LIMITS.fileNameLength, 'The file needs a name.'),
    mime: z
      .string()
      .max(100)
      .regex(/^(image\/[\w.+-]+|application\/pdf)$/, WRONG_FILE_TYPE),
    sizeBytes: z.int().min(0).max(LIMITS.attachmentBytes, FILE_TOO_LARGE),
    order: orderSchema,
  },
  /** Null until the bytes have arrived. */
  serverFields: { remotePath: z.string().nullable().default(null) },
});

export const journalEntry = defineKind({
  scope: 'trip',
  fields: {
    dayDate: optionalDate,
    text: textSchema(LIMITS.journalLength).default(''),
    /** Every saved text has a new id, and names the texts that its writer had seen and replaced. */
    textId: idSchema.nullable().default(null),
    replacesTextIds: z.array(idSchema).max(1000).default([]),
    isAiSummary: z.boolean().default(false),
    /** On a summary, the id of the generated text: any other `textId` means it was edited. */
    generatedTextId: idSchema.nullable().default(null),
  },
  serverFields: {
    /** Texts that lost to a later one, and that nobody has replaced yet. */
    otherTexts: z.array(z.object({ textId: idSchema, text: z.string() })).default([]),
  },
  together: [['text', 'textId', 'replacesTextIds']],
  cumulative: ['replacesTextIds'],
});
