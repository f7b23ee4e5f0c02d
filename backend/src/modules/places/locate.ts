import { hasCoordinates } from '@dayfarer/core/geo';
import type { Destination } from '@dayfarer/core/records';
import { wordsOf } from './format';
import { gazetteer, type KnownPlace } from './gazetteer';
import { nameIndex } from './nameIndex';
import { nearestTown } from './nearby';
import { readingsOf } from './readings';
import { searchPlaces } from './search';

/** From this fame up, a word in a sentence or a misspelt name is taken for the place. */
const WELL_KNOWN = 68;
const MAX_NAME_WORDS = 4;
const MAX_TYPED_WORDS = 12;
/** Each names a town somewhere, but in a trip's name it is nearly always just a word. */
const EVERYDAY_WORDS = new Set(
  `a and annual april august autumn bay beach best big birthday break business camp christmas city
  coast conference day days december easter end escape fall family february friends fun golf grand
  great happy holiday home honeymoon in island islands january july june lake long love male march
  may mom mountain mountains my new north november october of our park party reading reunion road
  safari sea september ski south east west spa spring summer sun surprise team the to tour trip
  university vacation valley visit wedding week weekend winter with work year`.split(/\s+/)
);
const POSSESSIVE = /\p{L}+['’]s\b/gu;
const LEADS_TO_PLACE = new Set(['in', 'to', 'at', 'around', 'visit', 'visiting']);
/** Famous enough to count after "in" or alone, but not as in "a nice weekend". */
const ALSO_ADJECTIVES = new Set(['nice', 'split', 'mobile']);

export function placeById(placeId: string): KnownPlace | undefined {
  const row = gazetteer().rowOf(placeId);
  return row === undefined ? undefined : gazetteer().placeAt(row);
}

/** The place that a destination was picked as, lies at or was typed as. */
export function locateDestination(
  destination: Pick<Destination, 'name' | 'placeId' | 'lat' | 'lng'>
): KnownPlace | undefined {
  const picked = destination.placeId === null ? undefined : placeById(destination.placeId);
  if (picked) return picked;
  return hasCoordinates(destination) ? nearestTown(destination) : placeNamedIn(destination.name);
}

/**
 * The place that a text such as "Lucca, Italy" or "Spring in Kyoto" names. Nobody confirms this
 * guess, so unlike a search it takes only whole names.
 */
export function placeNamedIn(text: string): KnownPlace | undefined {
  const words = wordsOf(text).slice(0, MAX_TYPED_WORDS);
  if (words.length === 0 || EVERYDAY_WORDS.has(words.join(' '))) return undefined;
  const withoutPeople = wordsOf(text.replace(POSSESSIVE, ' ')).slice(0, MAX_TYPED_WORDS);
  const phrase = isWholeName(words)
    ? words
    : (phraseNamingPlace(withoutPeople) ?? asMisspeltName(words));
  return phrase && searchPlaces(phrase.join(' '), 1)[0];
}

function isWholeName(words: string[]): boolean {
  return readingsOf(words).some(({ key, filters }) =>
    rowsNamed(key).some((row) => filters.every((passes) => passes(row)))
  );
}

function asMisspeltName(words: string[]): string[] | undefined {
  const key = words.join('');
  const isLongEnough = key.length > 5;
  return isLongEnough && [...nameIndex().correctionsOf(key)].some(isWellKnown) ? words : undefined;
}

/** Any place that follows a word such as "in", or else a well-known one anywhere. */
function phraseNamingPlace(words: string[]): string[] | undefined {
  const phrasesByStart = words.map((_, start) => phrasesStarting(words.slice(start)));
  const announced = phrasesByStart.filter((_, start) => LEADS_TO_PLACE.has(words[start - 1] ?? ''));
  const standsAlone = (key: string): boolean => !ALSO_ADJECTIVES.has(key) && isWellKnown(key);
  return (
    announced.flat().find(isWholeName) ??
    phrasesByStart.flat().find((phrase) => standsAlone(phrase.join('')))
  );
}

/** The longest first. */
function phrasesStarting(words: string[]): string[][] {
  const longest = Math.min(words.length, MAX_NAME_WORDS);
  return Array.from({ length: longest }, (_, dropped) => words.slice(0, longest - dropped)).filter(
    (phrase) => phrase.some((word) => !EVERYDAY_WORDS.has(word) && !/^\d/.test(word))
  );
}

function isWellKnown(key: string): boolean {
  return rowsNamed(key).some((row) => gazetteer().fame(row) >= WELL_KNOWN);
}

function rowsNamed(key: string): number[] {
  const rows: number[] = [];
  nameIndex().forEachStartingWith(key, (row, role, isWhole) => {
    if (isWhole && (role === 'own' || role === 'other')) rows.push(row);
  });
  return rows;
}
