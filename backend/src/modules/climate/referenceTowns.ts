import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { lazy } from '../../common/lazy';
import { parseCsv } from '../../common/parseCsv';
import { dataPath } from '../../common/paths';

const FILE_NAME = 'climate.csv';

/** January to December, with spaces between. */
const monthsCell = z
  .string()
  .transform((cell) => cell.split(' ').map(Number))
  .pipe(z.array(z.number()).length(12));

const rowSchema = z.object({
  town: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  elevationM: z.coerce.number(),
  highsC: monthsCell,
  lowsC: monthsCell,
  rainMm: monthsCell,
});
export type ReferenceTown = z.output<typeof rowSchema>;

export const referenceTowns = lazy(() =>
  parseCsv(FILE_NAME, readFileSync(dataPath(FILE_NAME), 'utf8'), rowSchema)
);
