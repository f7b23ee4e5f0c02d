import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { lazy } from '../../common/lazy';
import { dataPath } from '../../common/paths';
import { parseCsv } from '../../common/parseCsv';
import {
  type GuideTown,
  outingStopRowSchema,
  type Sight,
  sightRowSchema,
  townRowSchema,
} from './schemas';

function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  return parseCsv(fileName, readFileSync(dataPath(fileName), 'utf8'), rowSchema);
}

function readRanked<Row>(fileName: string, rowSchema: z.ZodType<Row>): (Row & { rank: number })[] {
  return readRows(fileName, rowSchema).map((row, index) => ({ ...row, rank: index + 1 }));
}

/** The stops of every outing in the guide. */
export const getOutingStops = lazy(() => readRows('guide/outings.csv', outingStopRowSchema));

function readSights(townId: string, countryCode: string): Sight[] {
  const fileName = `guide/sights/${countryCode}/${townId}.csv`;
  const townStops = getOutingStops().filter((stop) => stop.townId === townId);
  return readRanked(fileName, sightRowSchema).map((sight) => ({
    ...sight,
    townId,
    outingStops: townStops.filter(({ outingName }) => outingName === sight.name),
  }));
}

/** Every town with its sights, most popular first. */
export const guideTowns = lazy((): readonly GuideTown[] =>
  readRanked('guide/towns.csv', townRowSchema).map((town) => ({
    ...town,
    sights: readSights(town.id, town.countryCode),
  }))
);
