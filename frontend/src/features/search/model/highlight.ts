import { foldText } from '@dayfarer/core/text';
import { startOfWord } from './matching';

/** A stretch of the user's own text. */
export interface Span {
  text: string;
  isMatch: boolean;
}

const LEAD_IN_LENGTH = 30;
const EXCERPT_LENGTH = 140;
/** A passage of whole words, so that a long journal is not mapped letter by letter. */
const PASSAGE = /\S[^]{0,200}\S*/g;

/** `text` on one line, from shortly before its first match, with the matches marked. */
export function highlight(text: string, words: readonly string[]): Span[] {
  const from = Math.max(0, startOfMatchingPassage(text, words) - 2 * LEAD_IN_LENGTH);
  const [passage = '', next = ''] = text.slice(from).match(PASSAGE) ?? [];
  const letters = Array.from(`${passage} ${next}`.replace(/\s+/g, ' ').trim());
  const marks = markMatches(letters, words);

  const start = excerptStart(letters, marks.indexOf(true));
  const end = start + EXCERPT_LENGTH;
  const spans: Span[] = [];
  function append(letter: string, isMatch: boolean): void {
    const last = spans.at(-1);
    if (last?.isMatch === isMatch) last.text += letter;
    else spans.push({ text: letter, isMatch });
  }
  if (from + start > 0) append('…', false);
  letters.slice(start, end).forEach((letter, index) => append(letter, !!marks[start + index]));
  if (end < letters.length) append('…', false);
  return spans;
}

export function mentions(text: string, word: string): boolean {
  return foldText(text).includes(word);
}

function startOfMatchingPassage(text: string, words: readonly string[]): number {
  for (const passage of text.matchAll(PASSAGE)) {
    if (words.some((word) => mentions(passage[0], word))) return passage.index;
  }
  return 0;
}

/** Folding changes lengths (ß becomes ss), so each letter is traced to its place in the folded text. */
function markMatches(letters: readonly string[], words: readonly string[]): boolean[] {
  let folded = '';
  const places = letters.map((letter) => {
    const start = folded.length;
    folded += foldText(letter);
    return { start, end: folded.length };
  });
  const matches = words.flatMap((word) => {
    const start = Math.max(startOfWord(folded, word), folded.indexOf(word));
    return start < 0 ? [] : { start, end: start + word.length };
  });
  return places.map(({ start, end }) =>
    matches.some((match) => end > match.start && (start < match.end || end === match.end))
  );
}

function excerptStart(letters: readonly string[], firstMatch: number): number {
  if (firstMatch <= LEAD_IN_LENGTH) return 0;
  const earliest = firstMatch - LEAD_IN_LENGTH;
  const space = letters.indexOf(' ', earliest);
  return space >= 0 && space < firstMatch ? space + 1 : earliest;
}
