import { foldText } from '@dayfarer/core/text';
import type { Option } from './option';

/**
 * The options that hold every typed word: first those named exactly so, and last those that only
 * their keywords match.
 */
export function matchOptions<Value>(
  options: readonly Option<Value>[],
  query: string
): Option<Value>[] {
  const typed = foldText(query).trim();
  const words = typed.split(/\s+/);
  const holdsWords = (names: string[]): boolean =>
    words.every((word) => names.some((name) => name.includes(word)));

  function rankOf({ label, detail, keywords = [] }: Option<Value>): number {
    const shown = (detail ? [label, detail] : [label]).map(foldText);
    const all = [...shown, ...keywords.map(foldText)];
    return [holdsWords(all), holdsWords(shown), all.includes(typed)].lastIndexOf(true);
  }

  return options
    .map((option) => ({ option, rank: rankOf(option) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => b.rank - a.rank)
    .map(({ option }) => option);
}
