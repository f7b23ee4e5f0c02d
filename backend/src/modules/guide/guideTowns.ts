import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { lazy } from '../../common/lazy';
import { dataPath } from '../../common/paths';
import { parseCsv } from '../../common/parseCsv';
import { type GuideTown, type Sight, sightRowSchema, townRowSchema } from './schemas';

function readRanked<Row>(fileName: string, rowSchema: z.ZodType<Row>): (Row & { rank: number })[] {
  const text = readFileSync(dataPath(fileName), 'utf8');
  return parseCsv(fileName, text, rowSchema).map((row, index) => ({ ...row, rank: index + 1 }));
}

function readSights(townId: string, countryCode: string): Sight[] {
  const fileName = `guide/sights/${countryCode}/${townId}.csv`;
  return readRanked(fileName, sightRowSchema).map((sight) => ({ ...sight, townId }));
}

/** Every town with its sights, most popular first. */
export const guideTowns = lazy((): readonly GuideTown[] =>
  readRanked('guide/towns.csv', townRowSchema).map((town) => ({
    ...town,
    sights: readSights(town.id, town.countryCode),
  }))
);
