import { wordsOf } from '@dayfarer/core/text';
import { gazetteer, type KnownPlace } from './gazetteer';
import { nameIndex } from './nameIndex';
import { interpretQuery } from './interpretQuery';
import { searchPlaces } from './search';

/** The fame that a place needs to be believed, by how the text names it. */
const LEAST_FAME = { alone: 0, announced: 48, inPassing: 68 };
const MAX_NAME_WORDS = 4;
const MAX_WORDS = 12;
const MIN_LENGTH_FOR_TYPO = 7;
const SEARCH_DEPTH = 30;
/** Each names a town somewhere, but in a trip's name it is nearly always just a word. */
const EVERYDAY_WORDS = new Set(
  `a and annual april august autumn bay beach best big birthday break business camp christmas city
  coast conference day days december easter end escape fall family february friends fun golf grand
  great happy hiking holiday home honeymoon in island islands january july june lake long love male march
  may mom mountain mountains my new north november october of our park party reading reunion road
  safari sea september ski south east west spa spring summer sun surprise team the to tour trip
  university vacation valley visit wedding week weekend winter with work year`.split(/\s+/)
);
/** Famous enough to count after "in" or alone, but not as in "a nice weekend". */
const ALSO_ADJECTIVES = new Set(['nice', 'split', 'mobile']);
const ANNOUNCERS = new Set(['in', 'to', 'around']);
const POSSESSIVE = /\p{L}+['’]s\b/gu;

/**
 * The place that a text such as "Lucca, Italy" or "Spring in Kyoto" names. Nobody confirms this
 * guess, so unlike a search it takes only whole names.
 */
export function placeNamedIn(text: string): KnownPlace | undefined {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  if (words.length === 0 || EVERYDAY_WORDS.has(words.join(' '))) return undefined;

  const sentence = wordsOf(text.replace(POSSESSIVE, ' ')).slice(0, MAX_WORDS);
  const phrasesByStart = sentence.map((_, start) => phrasesStarting(sentence.slice(start)));
  const announced = phrasesByStart.filter((_, start) => ANNOUNCERS.has(sentence[start - 1] ?? ''));
  const inPassing = phrasesByStart
    .flat()
    .filter((phrase) => !ALSO_ADJECTIVES.has(phrase.join(' ')));
  return (
    firstPlaceAmong([words], LEAST_FAME.alone) ??
    firstPlaceAmong(announced.flat(), LEAST_FAME.announced) ??
    firstPlaceAmong(inPassing, LEAST_FAME.inPassing) ??
    firstPlaceAmong(correctionsOf(words), LEAST_FAME.inPassing)
  );
}

/** The longest first. */
function phrasesStarting(words: string[]): string[][] {
  const longest = Math.min(words.length, MAX_NAME_WORDS);
  const phrases = Array.from({ length: longest }, (_, dropped) =>
    words.slice(0, longest - dropped)
  );
  return phrases.filter((phrase) =>
    phrase.some((word) => !EVERYDAY_WORDS.has(word) && !/^\d/.test(word))
  );
}

function correctionsOf(words: string[]): string[][] {
  const key = words.join('');
  if (key.length < MIN_LENGTH_FOR_TYPO) return [];
  return [...nameIndex().correctionsOf(key)].map((correction) => [correction]);
}

function firstPlaceAmong(phrases: string[][], leastFame: number): KnownPlace | undefined {
  const places = gazetteer();
  for (const phrase of phrases) {
    const rows = rowsNamed(phrase).filter((row) => places.fame(row) >= leastFame);
    if (rows.length === 0) continue;
    const ids = new Set(rows.map((row) => places.placeAt(row).placeId));
    return searchPlaces(phrase.join(' '), SEARCH_DEPTH).find(({ placeId }) => ids.has(placeId));
  }
  return undefined;
}

function rowsNamed(phrase: string[]): number[] {
  const rows: number[] = [];
  for (const { key, filters } of interpretQuery(phrase)) {
    nameIndex().forEachStartingWith(key, (row, role, isWhole) => {
      const isName = isWhole && (role === 'own' || role === 'other');
      if (isName && filters.every((passes) => passes(row))) rows.push(row);
    });
  }
  return rows;
}
