import { z } from 'zod';
import { lazy } from '../../common/lazy';
import { dataPath } from '../../common/paths';
import { readJson } from '../../common/readJson';

export const DOLLAR_RATES_FILE = dataPath('dollarRates.json');

const ratesSchema = z.object({ date: z.string(), rates: z.record(z.string(), z.number()) });
const dollarRates = lazy(() => readJson(DOLLAR_RATES_FILE, ratesSchema));

/** What one US dollar bought on the file's date: for estimates, and never for an expense. */
export function unitsPerDollar(currency: string): number | undefined {
  return dollarRates().rates[currency];
}
