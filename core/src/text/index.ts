// Unicode gives these letters no base letter, yet people type one for them.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENT = /[\u0300-\u036f]/g;
const BEYOND_ASCII = /[\u0080-\uffff]/;

/** Text without letter case or accents, for matching what people type. */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Folded words, with no punctuation: "Saint-Jean d’Arc" has "saint", "jean" and "darc". */
export function wordsOf(text: string): string[] {
  const plain = foldText(text).replace(/['‘ʻʼ`]/g, '');
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Whether `text` contains the words of `phrase` in sequence, ignoring case and accents. */
export function containsPhrase(text: string, phrase: string | null): boolean {
  const phraseWords = wordsOf(phrase ?? '').join(' ');
  return phraseWords !== '' && ` ${wordsOf(text).join(' ')} `.includes(` ${phraseWords} `);
}

/** Orders ids, dates and stamps alike on every device, whatever its locale. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** For dates and times that may be missing. */
export function compareNullsLast(a: string | null, b: string | null): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return compareText(a, b);
}

/** "1 night", "3 nights". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
