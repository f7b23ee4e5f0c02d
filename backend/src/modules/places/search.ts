import { wordsOf } from '@dayfarer/core/text';
import type { NameRole } from './format';
import { gazetteer, type KnownPlace } from './gazetteer';
import { nameIndex } from './nameIndex';
import { interpretQuery, type ParsedPlaceQuery } from './interpretQuery';
import { Shortlist } from './shortlist';

const MAX_WORDS = 12;
const MIN_LENGTH_FOR_TYPO = 4;

// A place's score is its fame, plus and minus these points for how well it was named.
const WHOLE_NAME_BONUS = { perLetter: 6, most: 30 };
const ROLE_PENALTY: Record<NameRole, { whole: number; begun: number }> = {
  own: { whole: 0, begun: 0 },
  other: { whole: 20, begun: 40 },
  part: { whole: 26, begun: 34 },
  code: { whole: 22, begun: 60 },
};
/** "Mexico" is the country, though its capital is as famous and goes by the same name. */
const COUNTRY_BONUS = 10;
const TYPO_PENALTY = 56;
/** With a match this good, corrections would only add noise below it. */
const CONVINCING_SCORE = 76;

/** Unpacks the tables now, so that the first search holds up no other request. */
export function loadPlaces(): void {
  gazetteer();
  nameIndex();
}

/** The places that a traveller typing `text` may mean, the likeliest first. */
export function searchPlaces(text: string, limit = 8): KnownPlace[] {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  for (const attempt of shorteningsOf(words)) {
    const rows = bestRows(attempt, limit, { allowTypo: attempt.length === words.length });
    if (rows.length > 0) return withoutLookalikes(rows.map((row) => gazetteer().placeAt(row)));
  }
  return [];
}

/** The query, then ever less of it, for "the algarve" and "yosemite national park". */
function shorteningsOf(words: string[]): string[][] {
  const starts = words[0] === 'the' ? [0, 1] : [0];
  return words
    .flatMap((_, dropped) => starts.map((start) => words.slice(start, words.length - dropped)))
    .filter((attempt) => attempt.length > 0);
}

function bestRows(words: string[], limit: number, { allowTypo }: { allowTypo: boolean }): number[] {
  const shortlist = new Shortlist(limit);
  const readings = interpretQuery(words);
  for (const reading of readings) addMatches(shortlist, reading);
  if (allowTypo && shortlist.bestScore < CONVINCING_SCORE) {
    for (const reading of readings.flatMap(correctionsOf)) addMatches(shortlist, reading);
  }
  return shortlist.rows();
}

function correctionsOf(reading: ParsedPlaceQuery): ParsedPlaceQuery[] {
  if (reading.key.length < MIN_LENGTH_FOR_TYPO) return [];
  const penalty = reading.penalty + TYPO_PENALTY;
  return [...nameIndex().correctionsOf(reading.key)].map((key) => ({ ...reading, key, penalty }));
}

function addMatches(shortlist: Shortlist, { key, filters, penalty }: ParsedPlaceQuery): void {
  const places = gazetteer();
  const bonus = Math.min(WHOLE_NAME_BONUS.most, WHOLE_NAME_BONUS.perLetter * key.length);
  nameIndex().forEachStartingWith(key, (row, role, isWhole) => {
    const fit = isWhole ? bonus - ROLE_PENALTY[role].whole : -ROLE_PENALTY[role].begun;
    const namesCountry = isWhole && role === 'own' && places.kindOf(row) === 'country';
    const score = places.fame(row) + fit + (namesCountry ? COUNTRY_BONUS : 0) - penalty;
    if (shortlist.hasRoomFor(score) && filters.every((passes) => passes(row))) {
      shortlist.add(row, score);
    }
  });
}

/** Nobody could choose between two rows that read the same. */
function withoutLookalikes(places: KnownPlace[]): KnownPlace[] {
  const labels = places.map(({ name, region, country }) => `${name}|${region}|${country}`);
  return places.filter((_, index) => labels.indexOf(labels[index] ?? '') === index);
}
