import { foldText } from '@dayfarer/core/text';

/** How well an item matches, from not at all to having the query as its title. */
export const MATCH_SCORES = {
  none: 0,
  insideWord: 1,
  inDetails: 2,
  inTitle: 3,
  wholeTitle: 4,
} as const;

/** An item's texts without case or accents, its title first. */
export interface Folded {
  text: string;
  titleLength: number;
}

// No stored text can hold this character.
const END_OF_TITLE = '\0';
// Scripts that put no spaces between words are left out, so a word may start anywhere in them.
const WORD_CHARACTER = /[a-z0-9\u0370-\u052f]/;

export function wordsOf(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function fold(title: string, details: readonly (string | null)[] = []): Folded {
  const text = foldText(title + END_OF_TITLE + details.join('\n'));
  return { text, titleLength: text.indexOf(END_OF_TITLE) };
}

export function includesAllWords(text: string, words: readonly string[]): boolean {
  for (const word of words) {
    if (!text.includes(word)) return false;
  }
  return true;
}

/** For an item that holds all the words: it fits as well as the word that fits it worst. */
export function scoreMatch({ text, titleLength }: Folded, words: readonly string[]): number {
  const starts = words.map((word) => startOfWord(text, word));
  if (starts.includes(-1)) return MATCH_SCORES.insideWord;
  if (starts.some((start) => start > titleLength)) return MATCH_SCORES.inDetails;
  return getMaxScore(titleLength, words.join(' ').length);
}

export function getMaxScore(titleLength: number, queryLength: number): number {
  return titleLength === queryLength ? MATCH_SCORES.wholeTitle : MATCH_SCORES.inTitle;
}

/** Where a word of the folded `text` first begins with `word`, or -1. */
export function startOfWord(text: string, word: string): number {
  let start = text.indexOf(word);
  while (start > 0 && WORD_CHARACTER.test(text.charAt(start - 1))) {
    start = text.indexOf(word, start + 1);
  }
  return start;
}
