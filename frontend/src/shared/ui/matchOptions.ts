import { foldText } from '@dayfarer/core/text';
import type { Option } from './option';

/** The options that hold every typed word, with those named exactly so first. */
export function matchOptions<Value>(
  options: readonly Option<Value>[],
  query: string
): Option<Value>[] {
  const typed = foldText(query).trim();
  const words = typed.split(/\s+/);
  const namesOf = ({ label, detail }: Option<Value>): string[] =>
    (detail ? [label, detail] : [label]).map(foldText);
  const isExact = (option: Option<Value>): boolean => namesOf(option).includes(typed);

  return options
    .filter((option) => words.every((word) => namesOf(option).join(' ').includes(word)))
    .sort((a, b) => Number(isExact(b)) - Number(isExact(a)));
}
