import { wordsOf } from '../text';

/** The destination that a text such as "Kyoto Station" names. */
export function destinationNamedIn<Place extends { name: string }>(
  destinations: readonly Place[],
  text: string | null
): Place | undefined {
  if (!text) return undefined;
  const phrase = (words: string): string => ` ${wordsOf(words).join(' ')} `;
  return destinations.find(({ name }) => phrase(text).includes(phrase(name)));
}
