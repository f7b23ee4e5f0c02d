import { readFileSync, writeFileSync } from 'node:fs';
import { CURRENCIES } from '@dayfarer/core/currencies';
import { getDistanceKm } from '@dayfarer/core/geo';
import dollar from '@fawazahmed0/currency-api/v1/currencies/usd.json';
import { getCountryDataList } from 'countries-list';
import { z } from 'zod';
import { dataPath } from '../src/common/paths';
import { readJson } from '../src/common/readJson';
import { DOLLAR_RATES_FILE } from '../src/modules/countries/dollarRates';
import { COUNTRIES_FILE, factsSchema } from '../src/modules/countries/facts';
import { placeById, type KnownPlace } from '../src/modules/places';
import { countryId } from './places/draft';
import { writeJsonLines } from './writeJsonLines';

/** Beyond this, a level comes from an official exchange rate that no visitor pays. */
const MAX_PRICE_LEVEL = 1.8;

function readPriceLevels(csvFile: string): Map<string, number> {
  const rows = [...readFileSync(csvFile, 'utf8').matchAll(/^"(\w{3})",([\d.]+)/gm)];
  const byIso3 = new Map(rows.map(([, iso3, level]) => [iso3, Number(level)]));
  const unitedStates = byIso3.get('USA');
  if (!unitedStates) throw new Error(`${csvFile} has no price level for the USA.`);
  return new Map(
    getCountryDataList().flatMap(({ iso2, iso3 }) => {
      const level = (byIso3.get(iso3) ?? Infinity) / unitedStates;
      return level <= MAX_PRICE_LEVEL ? [[iso2, Number(level.toFixed(2))]] : [];
    })
  );
}

function readPlugTypes(tableFile: string): Map<string, string[]> {
  const rows = readFileSync(tableFile, 'utf8').matchAll(/CountryId\{"(\w\w)"\}.*\{(Type.*?)\}/g);
  return new Map(
    [...rows].map(([, code = '', types = '']) => [code, types.replaceAll('Type', '').split('|')])
  );
}

/** The median of the three nearest countries that have a level. */
function priceLevelAround(
  country: KnownPlace,
  all: KnownPlace[],
  levels: Map<string, number>
): number | undefined {
  const nearest = all
    .toSorted((a, b) => getDistanceKm(country, a) - getDistanceKm(country, b))
    .flatMap(({ countryCode }) => levels.get(countryCode) ?? [])
    .slice(0, 3);
  return nearest.sort((a, b) => a - b)[1];
}

function writeFacts(levels: Map<string, number>, plugTypes: Map<string, string[]>): void {
  // Neighbours are no guide to sockets, nor to prices in a place such as Monaco.
  const gaps = readJson(dataPath('countryGaps.json'), z.record(z.string(), factsSchema.partial()));
  const all = getCountryDataList().flatMap(({ iso2 }) => placeById(countryId(iso2)) ?? []);
  const entries = all.map((country) => {
    const code = country.countryCode;
    const facts = {
      priceLevel:
        levels.get(code) ?? gaps[code]?.priceLevel ?? priceLevelAround(country, all, levels),
      plugTypes: plugTypes.get(code) ?? gaps[code]?.plugTypes ?? [],
    };
    return [code, facts] as const;
  });
  writeJsonLines(COUNTRIES_FILE, entries);
}

function writeDollarRates(): void {
  const rates = Object.entries(dollar.usd)
    .map(([code, rate]) => [code.toUpperCase(), Number(rate.toPrecision(5))] as const)
    .filter(([code]) => CURRENCIES.has(code));
  const content = { date: dollar.date, rates: Object.fromEntries(rates) };
  writeFileSync(DOLLAR_RATES_FILE, `${JSON.stringify(content, null, 2)}\n`);
}

const [priceFile, plugFile] = process.argv.slice(2);
if (!priceFile || !plugFile)
  throw new Error('Give the paths of the price levels and the plug table.');
writeFacts(readPriceLevels(priceFile), readPlugTypes(plugFile));
writeDollarRates();
