import { z } from 'zod';
import { LIMITS } from '../limits';
import { latitudeSchema, longitudeSchema, PLACE_KINDS, textSchema } from '../records';

export const placeQuerySchema = z.object({ q: textSchema(LIMITS.titleLength) });

const placeSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  kind: z.enum(PLACE_KINDS),
  /** The state or province that it lies in. */
  region: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
  tz: z.string(),
  currency: z.string().nullable(),
});
export type Place = z.output<typeof placeSchema>;

/** The likeliest first. */
export const placesSchema = z.array(placeSchema);
