import { z } from 'zod';
import { dataPath } from '../../src/common/paths';
import { readJson } from '../../src/common/readJson';
import { keyOf } from '../../src/modules/places/format';
import { byFame, groupBy, regionId, type Draft } from './draft';
import type { GeoName } from './geoNames';

/** GeoNames' codes for historical, abandoned and destroyed places. */
const GONE = new Set(['PPLH', 'PPLQ', 'PPLW']);
/** Capitals gain, and a city's districts lose. */
const FAME_BY_FEATURE: Record<string, number> = { PPLC: 4, PPLX: -8 };
const POPULAR = { leastFame: 70, bonus: 10 };
const AIRPORT_CODE = /^[A-Z]{3}$/;

/** Every town, the best known first. */
export function draftTowns(records: GeoName[]): Draft[] {
  const towns = records.filter(({ featureCode }) => !GONE.has(featureCode)).map(draftTown);
  const townsByCountry = groupBy(towns.sort(byFame), 'countryCode');
  const popular = readJson(
    dataPath('places', 'popularTowns.json'),
    z.record(z.string(), z.array(z.string()))
  );
  for (const [countryCode, entries] of Object.entries(popular)) {
    promote(entries.map((entry) => claim(entry, countryCode, townsByCountry.get(countryCode))));
  }
  return towns.sort(byFame);
}

function draftTown({ otherNames: names, featureCode, regionCode, ...record }: GeoName): Draft {
  // The number of languages that have a name for a town tells Venice from a suburb of its size.
  const fame = 8 * Math.log10(record.population + 100) + 5 * Math.log2(names.length + 1);
  return {
    ...record,
    id: `town-${record.id}`,
    kind: 'town',
    regionId: regionId(regionCode),
    fame: fame + (FAME_BY_FEATURE[featureCode] ?? 0),
    radiusKm: 0,
    ownNames: [],
    otherNames: names.filter((name) => !AIRPORT_CODE.test(name)),
    codes: names.filter((name) => AIRPORT_CODE.test(name)),
  };
}

/** Finds the town for "Cologne", "Portland, OR" or "Los Angeles = LA", and spells it that way. */
function claim(entry: string, countryCode: string, towns: Draft[] = []): Draft {
  const [qualifiedName = entry, ...nicknames] = entry.split(' = ');
  const [name = entry, regionCode] = qualifiedName.split(', ');
  const key = keyOf(name);
  const isSame = (other: string): boolean => keyOf(other) === key;
  const candidates = towns.filter(
    (town) => !regionCode || town.regionId === regionId(`${countryCode}.${regionCode}`)
  );
  const town = candidates.find((each) => [each.name, ...each.otherNames].some(isSame));
  if (!town) throw new Error(`popularTowns.json: ${countryCode} has no town called ${entry}.`);
  town.ownNames.push(town.name, ...nicknames);
  town.name = name;
  return town;
}

/** Lifts a country's popular towns above the rest, and deals their fame out in the listed order. */
function promote(towns: Draft[]): void {
  const fames = towns
    .map(({ fame }) => Math.max(fame, POPULAR.leastFame) + POPULAR.bonus)
    .sort((a, b) => b - a);
  towns.forEach((town, rank) => {
    const tieBreak = rank / 1000;
    town.fame = (fames[rank] ?? town.fame) - tieBreak;
  });
}
