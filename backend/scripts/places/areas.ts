import { getDistanceKm } from '@dayfarer/core/geo';
import { latitudeSchema, longitudeSchema, PLACE_KINDS } from '@dayfarer/core/records';
import { wordsOf } from '@dayfarer/core/text';
import { z } from 'zod';
import { dataPath } from '../../src/common/paths';
import { readJson } from '../../src/common/readJson';
import { keyOf } from '../../src/modules/places/format';
import type { Draft } from './draft';

const FAME = { town: 76, island: 88, region: 86, country: 86 };
/** A wider area crosses too many regions to be said to lie in one. */
const LOCAL_RADIUS_KM = 60;

const namedSchema = z.object({
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  countryCode: z.string(),
  otherNames: z.array(z.string()).default([]),
});
const borderedSchema = namedSchema.extend({ region: z.string() });
const circleSchema = namedSchema.extend({
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusKm: z.int().min(0),
  elevationM: z.int(),
  /** Given where the nearest town's region is not the area's; null for none. */
  inRegion: z.string().nullish(),
});

/** `regions` with the islands, coasts and parks that travellers name, some of which are regions. */
export function withAreas(regions: Draft[], towns: Draft[]): Draft[] {
  const areas = readJson(
    dataPath('places', 'areas.json'),
    z.array(z.union([borderedSchema, circleSchema]))
  ).map((area) =>
    'region' in area ? draftBordered(area, regions) : draftCircle(area, regions, towns)
  );
  return [...new Map([...regions, ...areas].map((draft) => [draft.id, draft])).values()];
}

function draftBordered(area: z.output<typeof borderedSchema>, regions: Draft[]): Draft {
  const { name, kind, countryCode } = area;
  const region = regionNamed(area.region, countryCode, regions);
  return {
    ...region,
    name,
    kind,
    fame: FAME[kind],
    ownNames: area.otherNames,
    otherNames: [region.name],
  };
}

function draftCircle(
  { otherNames, inRegion, ...area }: z.output<typeof circleSchema>,
  regions: Draft[],
  towns: Draft[]
): Draft {
  const byDistance = towns
    .filter(({ countryCode }) => countryCode === area.countryCode)
    .map((town) => ({ town, km: getDistanceKm(area, town) }))
    .sort((a, b) => a.km - b.km);
  const nearest = byDistance[0]?.town;
  if (!nearest) throw new Error(`areas.json: ${area.name} is in an unknown country.`);
  const isLocal = inRegion !== null && area.radiusKm <= LOCAL_RADIUS_KM;
  const localRegionId = isLocal ? nearest.regionId : null;
  return {
    ...area,
    id: `area-${wordsOf(area.name).join('-')}`,
    regionId: inRegion ? regionNamed(inRegion, area.countryCode, regions).id : localRegionId,
    tz: nearest.tz,
    population: byDistance
      .filter(({ km }) => km <= area.radiusKm)
      .reduce((sum, { town }) => sum + town.population, 0),
    fame: FAME[area.kind],
    ownNames: otherNames,
    otherNames: [],
    codes: [],
  };
}

function regionNamed(name: string, countryCode: string, regions: Draft[]): Draft {
  const region = regions.find(
    (each) => each.countryCode === countryCode && keyOf(each.name) === keyOf(name)
  );
  if (!region) throw new Error(`areas.json: ${countryCode} has no region called ${name}.`);
  return region;
}
