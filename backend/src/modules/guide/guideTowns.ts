import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { dataPath } from '../../common/paths';
import { parseTable } from '../../common/parseTable';
import { type GuideTown, type Sight, sightRowSchema, townRowSchema } from './schemas';

function readRanked<Row>(fileName: string, rowSchema: z.ZodType<Row>): (Row & { rank: number })[] {
  const text = readFileSync(dataPath(fileName), 'utf8');
  return parseTable(fileName, text, rowSchema).map((row, index) => ({ ...row, rank: index + 1 }));
}

function readSights(townId: string, countryCode: string): Sight[] {
  const fileName = `guide/sights/${countryCode}/${townId}.csv`;
  return readRanked(fileName, sightRowSchema).map((sight) => ({ ...sight, townId }));
}

let towns: readonly GuideTown[] | undefined;

/** Every town with its sights, most popular first. The files are read once. */
export function guideTowns(): readonly GuideTown[] {
  towns ??= readRanked('guide/towns.csv', townRowSchema).map((town) => ({
    ...town,
    sights: readSights(town.id, town.countryCode),
  }));
  return towns;
}
