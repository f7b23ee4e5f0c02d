import { wordsOf } from '@dayfarer/core/text';
import { dataPath } from '../../common/paths';

/** One place a row, the best known first. Other rows refer to a place by its row number. */
export const PLACES_FILE = dataPath('places', 'places.tsv.br');
export const PLACE_COLUMNS = [
  'id',
  'kind',
  'lat',
  'lng',
  'countryRow',
  'regionRow',
  'radiusKm',
  'fame',
  'name',
  'countryCode',
  'tz',
  'population',
  'elevationM',
] as const;

/** One spelling of one place a row, sorted by key. */
export const NAMES_FILE = dataPath('places', 'names.tsv.br');
export const NAME_COLUMNS = ['key', 'placeRow', 'role'] as const;

/** What a key is to its place, the most telling first: "lasvegas", "ラスベガス", "vegas", "nv". */
export const NAME_ROLES = ['own', 'other', 'part', 'code'] as const;
export type NameRole = (typeof NAME_ROLES)[number];

export const ZONES_FILE = dataPath('places', 'zones.json');

export const NO_ROW = -1;
/** Coordinates are stored as whole ten-thousandths of a degree, about 11 m. */
export const UNITS_PER_DEGREE = 10_000;

/** A name without case, accents, spaces or punctuation, so "Da Nang" and "Đànẵng" are one. */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}
