import { z } from 'zod';
import { lazy } from '../../common/lazy';
import { dataPath } from '../../common/paths';
import { readJson } from '../../common/readJson';

export const COUNTRIES_FILE = dataPath('countries.json');
/** About Spain's, for a trip to nobody knows where. */
const USUAL_PRICE_LEVEL = 0.8;

export const factsSchema = z.object({ priceLevel: z.number(), plugTypes: z.array(z.string()) });
const factsByCountry = lazy(() => readJson(COUNTRIES_FILE, z.record(z.string(), factsSchema)));

/** What everyday things cost there, where the United States is 1. */
export function priceLevelOf(countryCode: string | null): number {
  return factsByCountry()[countryCode ?? '']?.priceLevel ?? USUAL_PRICE_LEVEL;
}

/** IEC letters, such as C and F. */
export function plugTypesOf(countryCode: string): string[] {
  return factsByCountry()[countryCode]?.plugTypes ?? [];
}
