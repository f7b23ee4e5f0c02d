import { z } from 'zod';
import { TEMPERATURE_UNITS } from '../temperature';
import {
  currencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timeSchema,
} from '../records';

export const PACES = ['relaxed', 'balanced', 'packed'] as const;
export type Pace = (typeof PACES)[number];

export const INTERESTS = [
  'history',
  'art',
  'nature',
  'food',
  'shopping',
  'beaches',
  'nightlife',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const TRIP_STYLES = [
  'city',
  'beach',
  'outdoors',
  'business',
  'backpacking',
  'family',
  'snow',
] as const;
export type TripStyle = (typeof TRIP_STYLES)[number];

export const MAX_PARTY_SIZE = 50;

export const itineraryParametersSchema = z.object({
  pace: z.enum(PACES).default('balanced'),
  interests: z.array(z.enum(INTERESTS)).max(INTERESTS.length).default([]),
  /** Children included. Null counts the trip's travellers. */
  partySize: z
    .int('Enter a whole number.')
    .min(1, 'Plan for at least one person.')
    .max(MAX_PARTY_SIZE, `Plan for at most ${MAX_PARTY_SIZE} people.`)
    .nullable()
    .default(null),
  withChildren: z.boolean().default(false),
  /** The same number gives the same plan. "Try another" sends the next one. */
  variation: z.int().min(0).max(1_000_000).default(0),
});
export type ItineraryParameters = z.output<typeof itineraryParametersSchema>;

const packingParametersSchema = z.object({
  style: z.enum(TRIP_STYLES).default('city'),
  /** The unit of the temperatures in each item's `reason`. */
  temperatureUnit: z.enum(TEMPERATURE_UNITS).default('C'),
});
export type PackingParameters = z.output<typeof packingParametersSchema>;

export const aiJobRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('itinerary'),
    tripId: idSchema,
    parameters: itineraryParametersSchema.prefault({}),
  }),
  z.object({
    kind: z.literal('packing'),
    tripId: idSchema,
    parameters: packingParametersSchema.prefault({}),
  }),
  z.object({ kind: z.literal('journal'), tripId: idSchema, parameters: z.object({}).prefault({}) }),
]);
/** What a caller sends: any parameter may be left out. */
export type AiJobInput = z.input<typeof aiJobRequestSchema>;
export type AiJobRequest = z.output<typeof aiJobRequestSchema>;
export type AiJobKind = AiJobRequest['kind'];

const suggestedStopSchema = z.object({
  dayDate: dateSchema,
  time: timeSchema,
  title: z.string(),
  placeName: z.string().nullable(),
  note: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  durationMin: z.int(),
  /** For the whole party, in the plan's currency. */
  estimatedCost: decimalSchema,
  /** A `sight` is a named place; an `idea` is a general suggestion that names none. */
  kind: z.enum(['sight', 'meal', 'travel', 'idea']),
  /** A word or two to show under the title: "Temple", "Train · 36 km". */
  label: z.string().nullable(),
  /** Proposed by the language model, and not in the guide. */
  unverified: z.boolean(),
  /** Set on a meal whose title names a stop. Without that stop, its title is `fallbackTitle`. */
  titleDependency: z.object({ stopTitle: z.string(), fallbackTitle: z.string() }).optional(),
  /** Set on each stop of an outing. The first has this `title`, and the cost of them all. */
  outing: z.object({ title: z.string(), durationMin: z.int() }).optional(),
});
export type SuggestedStop = z.output<typeof suggestedStopSchema>;

const suggestedItemSchema = suggestedStopSchema.extend({
  /** Each fits this item's slot and the budget, and appears nowhere else in the result. */
  alternatives: z.array(suggestedStopSchema),
});
export type SuggestedItem = z.output<typeof suggestedItemSchema>;

// A sum of valid amounts can have more digits than `decimalSchema` allows.
const sumSchema = z.string().regex(/^\d+(\.\d+)?$/);

export const itineraryResultSchema = z.object({
  /** By date and time. The trip's own items are planned around, and not repeated here. */
  items: z.array(suggestedItemSchema),
  days: z.array(z.object({ dayDate: dateSchema, placeName: z.string().nullable() })),
  /** The exact sum of the items' costs. */
  estimatedTotal: sumSchema,
  currency: currencySchema,
  /** Null when the trip has none. */
  budget: z
    .object({
      /** What this plan may spend: the budget less expenses and the two amounts below, or 0. */
      left: sumSchema,
      /** Set aside for nights not yet paid. */
      forLodging: sumSchema,
      /** Set aside for the estimates of items already in the itinerary. */
      forExistingItems: sumSchema,
      /** Above 0 when even the cheapest plan does not fit. */
      shortfall: sumSchema,
    })
    .nullable(),
  notices: z.array(z.string()),
});
export type ItineraryResult = z.output<typeof itineraryResultSchema>;

const packingResultSchema = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      category: z.string(),
      qty: z.int(),
      reason: z.string().nullable(),
    })
  ),
  climate: z.array(
    z.object({
      placeName: z.string(),
      month: z.int().min(1).max(12),
      highC: z.number(),
      lowC: z.number(),
      monthlyRainMm: z.number(),
    })
  ),
  notices: z.array(z.string()),
});
export type PackingResult = z.output<typeof packingResultSchema>;

const journalResultSchema = z.object({ text: z.string(), notices: z.array(z.string()) });
export type JournalResult = z.output<typeof journalResultSchema>;

const jobSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  status: z.enum(['queued', 'running', 'done', 'failed']),
  /** The share of the work that is finished, from 0 to 1. */
  progress: z.number().min(0).max(1),
  /** On a failed job, a message for the user. */
  error: z.string().nullable(),
});

export const aiJobSchema = z.discriminatedUnion('kind', [
  jobSchema.extend({ kind: z.literal('itinerary'), result: itineraryResultSchema.nullable() }),
  jobSchema.extend({ kind: z.literal('packing'), result: packingResultSchema.nullable() }),
  jobSchema.extend({ kind: z.literal('journal'), result: journalResultSchema.nullable() }),
]);
export type AiJob = z.output<typeof aiJobSchema>;
export type AiResult<Kind extends AiJobKind = AiJobKind> = NonNullable<
  Extract<AiJob, { kind: Kind }>['result']
>;
