import { z } from 'zod';

const SIGHT_KINDS = [
  'landmark',
  'history',
  'sacred',
  'art',
  'museum',
  'district',
  'nature',
  'hike',
  'beach',
  'views',
  'food',
  'shopping',
  'nightlife',
  'show',
  'spa',
  'family',
] as const;

/** What an adult typically pays in each price band, in US dollars at the sight's own prices. */
export const PRICE_BAND_USD = { 0: 0, 1: 5, 2: 18, 3: 40, 4: 85, 5: 170 } as const;

const nameCell = z.string().trim().min(1);
const numberCell = z.string().trim().min(1).transform(Number);
const latitudeCell = numberCell.pipe(z.number().min(-90).max(90));
const longitudeCell = numberCell.pipe(z.number().min(-180).max(180));

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const weekdaysCell = z
  .string()
  .transform((cell) => cell.split(' '))
  .pipe(z.array(z.enum(WEEKDAYS).transform((day) => WEEKDAYS.indexOf(day) + 1)));

/** The months from one to another, through the new year if need be. */
function monthsBetween(first: number, last: number): number[] {
  const length = ((last - first + 12) % 12) + 1;
  return Array.from({ length }, (_, offset) => ((first - 1 + offset) % 12) + 1);
}

const monthCell = numberCell.pipe(z.int().min(1).max(12));
const seasonCell = z
  .string()
  .transform((cell) => cell.split('-'))
  .pipe(z.tuple([monthCell, monthCell]))
  .transform(([first, last]) => monthsBetween(first, last));

export const sightRowSchema = z
  .strictObject({
    name: nameCell,
    kind: z.enum(SIGHT_KINDS),
    lat: latitudeCell,
    lng: longitudeCell,
    minutes: numberCell.pipe(z.int().min(10).max(780)),
    price: numberCell.pipe(z.literal([0, 1, 2, 3, 4, 5])),
    setting: z.enum(['in', 'out']),
    time: z.enum(['morning', 'sunset', 'evening', 'dark']).optional(),
    months: seasonCell.optional(),
    closed: weekdaysCell.optional(),
  })
  .transform(({ minutes, price, setting, time, months, closed, ...place }) => ({
    ...place,
    /** Time at the sight, without the journey to its coordinates. */
    durationMin: minutes,
    priceBand: price,
    indoors: setting === 'in',
    timeOfDay: time ?? null,
    /** Months in season, 1 to 12; null is all year. */
    months: months ?? null,
    /** 1 is Monday. */
    closedWeekdays: closed ?? [],
  }));

export const outingStopRowSchema = z
  .strictObject({
    town: nameCell,
    outing: nameCell,
    name: nameCell,
    kind: z.enum(SIGHT_KINDS),
    lat: latitudeCell,
    lng: longitudeCell,
    travel: numberCell.pipe(z.int().min(5)),
    minutes: numberCell.pipe(z.int().min(15)),
    back: numberCell.pipe(z.int().min(5)).optional(),
  })
  .transform(({ town, outing, travel, minutes, back, ...place }) => ({
    ...place,
    townId: town,
    outingName: outing,
    /** From the previous stop. */
    travelMin: travel,
    durationMin: minutes,
    /** From the last stop to the outing's coordinates; 0 when the outing ends at this stop. */
    returnMin: back ?? 0,
  }));

export const townRowSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z-]+$/),
    name: nameCell,
    country: z.string().regex(/^[A-Z]{2}$/),
    lat: latitudeCell,
    lng: longitudeCell,
    days: numberCell.pipe(z.int().min(1).max(10)),
    spread: z.enum(['city', 'region']),
    landmass: z.string().regex(/^[a-z-]+$/),
    base: nameCell.optional(),
  })
  .transform(({ country, base, ...town }) => ({
    ...town,
    countryCode: country,
    /** The town at the coordinates: Ubud for Bali, and Rome for Rome. */
    baseName: base ?? town.name,
  }));

export type OutingStop = z.output<typeof outingStopRowSchema>;

export type Sight = z.output<typeof sightRowSchema> & {
  townId: string;
  /** 1 is the best known of its town. */
  rank: number;
  /** The further places that an outing visits within its `durationMin`, in order. */
  outingStops: readonly OutingStop[];
};

export type GuideTown = z.output<typeof townRowSchema> & {
  /** 1 is the most popular in the guide. */
  rank: number;
  /** Best known first. */
  sights: readonly Sight[];
};

export type SightKind = Sight['kind'];
