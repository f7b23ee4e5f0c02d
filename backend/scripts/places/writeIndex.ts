import { writeFileSync } from 'node:fs';
import { brotliCompressSync, constants } from 'node:zlib';
import { PLACE_KINDS } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import {
  keyOf,
  NAME_COLUMNS,
  NAME_ROLES,
  NAMES_FILE,
  NO_ROW,
  PLACE_COLUMNS,
  PLACES_FILE,
  UNITS_PER_DEGREE,
  ZONES_FILE,
} from '../../src/modules/places/format';
import { writeJsonLines } from '../writeJsonLines';
import { countryId, type Draft } from './draft';
import { searchKeysOf } from './searchKeys';

const BROTLI_QUALITY = 10;
const FAMOUS = 80;

export function writePlaces(places: Draft[]): void {
  const rowById = new Map<string | null, number>(places.map(({ id }, row) => [id, row]));
  const rows = places.map((place) => ({
    ...place,
    kind: PLACE_KINDS.indexOf(place.kind),
    lat: Math.round(place.lat * UNITS_PER_DEGREE),
    lng: Math.round(place.lng * UNITS_PER_DEGREE),
    countryRow: rowById.get(countryId(place.countryCode)) ?? NO_ROW,
    regionRow: rowById.get(place.regionId) ?? NO_ROW,
    fame: Math.round(place.fame),
  }));
  writeTable(PLACES_FILE, PLACE_COLUMNS, rows);
}

export function writeNames(places: Draft[]): void {
  // Paris is "Bali" in romanised Chinese, but nobody who types that is looking for it.
  const famousKeys = new Set(
    places.filter(({ fame }) => fame >= FAMOUS).map(({ name }) => keyOf(name))
  );
  const rows = places.flatMap((place, placeRow) =>
    [...searchKeysOf(place)]
      .filter(([key, role]) => role !== 'other' || !famousKeys.has(key))
      .map(([key, role]) => ({ key, placeRow, role: NAME_ROLES.indexOf(role) }))
  );
  rows.sort((a, b) => compareText(a.key, b.key));
  writeTable(NAMES_FILE, NAME_COLUMNS, rows);
}

/** A zone belongs to the country of its best-known town, also under its older name. */
export function writeZones(towns: Draft[]): void {
  const countryByZone = new Map(towns.toReversed().map(({ tz, countryCode }) => [tz, countryCode]));
  for (const [timeZone, countryCode] of [...countryByZone]) {
    const alias = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    if (!countryByZone.has(alias)) countryByZone.set(alias, countryCode);
  }
  writeJsonLines(ZONES_FILE, [...countryByZone]);
}

function writeTable<Column extends string>(
  file: string,
  columns: readonly Column[],
  rows: Record<NoInfer<Column>, string | number>[]
): void {
  const text = rows.map((row) => `${columns.map((column) => row[column]).join('\t')}\n`).join('');
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  writeFileSync(file, brotliCompressSync(text, { params }));
}
