import { foldText } from '@dayfarer/core/text';
import type { Source } from './sources';

/** How well an item matches, from not at all to having the query as its title. */
export const FIT = { none: 0, insideWord: 1, inDetails: 2, inTitle: 3, wholeTitle: 4 } as const;

// No stored text can hold this character.
const END_OF_TITLE = '\0';
// Scripts that put no spaces between words are left out, so a word may start anywhere in them.
const WORD_CHARACTER = /[a-z0-9\u0370-\u052f]/;

// A record keeps its identity until it changes, so each is folded once.
const foldedTexts = new WeakMap<object, string>();

export function wordsOf(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** An item fits as well as the word that fits it worst. */
export function fitOf<Item extends object>(
  item: Item,
  source: Source<Item>,
  words: readonly string[]
): number {
  const text = foldedTextOf(item, source);
  for (const word of words) {
    if (!text.includes(word)) return FIT.none;
  }

  const titleLength = text.indexOf(END_OF_TITLE);
  let fit: number = FIT.inTitle;
  let queryLength = -1;
  for (const word of words) {
    const start = startOfWord(text, word);
    if (start < 0) return FIT.insideWord;
    if (start > titleLength) fit = FIT.inDetails;
    queryLength += word.length + 1;
  }
  return fit === FIT.inTitle && queryLength === titleLength ? FIT.wholeTitle : fit;
}

export function foldedTextOf<Item extends object>(item: Item, source: Source<Item>): string {
  let text = foldedTexts.get(item);
  if (text === undefined) {
    text = foldText(source.title(item) + END_OF_TITLE + (source.details?.(item).join('\n') ?? ''));
    foldedTexts.set(item, text);
  }
  return text;
}

/** Where a word of the folded `text` first begins with `word`, or -1. */
export function startOfWord(text: string, word: string, from = 0): number {
  let start = text.indexOf(word, from);
  while (start > 0 && WORD_CHARACTER.test(text.charAt(start - 1))) {
    start = text.indexOf(word, start + 1);
  }
  return start;
}
