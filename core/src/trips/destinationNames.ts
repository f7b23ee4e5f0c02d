import { containsPhrase } from '../text';

/** The destination that a text such as "Kyoto Station" names. */
export function destinationNamedIn<Place extends { name: string }>(
  destinations: readonly Place[],
  text: string | null
): Place | undefined {
  if (!text) return undefined;
  return destinations.find(({ name }) => containsPhrase(text, name));
}
