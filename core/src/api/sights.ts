import { z } from 'zod';
import { LIMITS } from '../limits';
import { latitudeSchema, longitudeSchema, textSchema } from '../records';

// Plain coercion would read a blank as 0, which is a real latitude.
const numberParameter = z.string().trim().min(1).transform(Number);

/** With no `q`, the answer is the best-known sights around the point. */
export const sightQuerySchema = z.object({
  q: textSchema(LIMITS.titleLength).default(''),
  lat: numberParameter.pipe(latitudeSchema),
  lng: numberParameter.pipe(longitudeSchema),
});

const sightSuggestionSchema = z.object({
  name: z.string(),
  /** The guide's town or region that it is visited from. */
  townName: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  durationMin: z.int(),
});
export type SightSuggestion = z.output<typeof sightSuggestionSchema>;

/** The nearest town's sights first, and within a town the best known. */
export const sightSuggestionsSchema = z.array(sightSuggestionSchema);
