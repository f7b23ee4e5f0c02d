import type { SightSuggestion } from '@dayfarer/core/api';
import type { Coordinates } from '@dayfarer/core/geo';
import { foldText } from '@dayfarer/core/text';
import { townsNear } from './findTowns';

const DAY_TRIP_KM = 150;
const MOST_SUGGESTIONS = 8;
// Leaves out modifier letters, such as the mark that opens ʻIolani, which nobody types.
const TYPED_WORD = /[\p{Ll}\p{Lo}\p{N}]+/gu;
const SAINT_SPELLINGS = ['st', 'saint'];

/** Sights around a point in whose name every typed word begins a word. */
export function suggestSights(typed: string, point: Coordinates): SightSuggestion[] {
  const typedWords = wordsOf(typed);
  return townsNear(point, DAY_TRIP_KM)
    .flatMap(({ name: townName, sights }) =>
      [...sights, ...sights.flatMap(({ outingStops }) => outingStops)]
        .filter((sight) => matches(sight.name, typedWords))
        .map(({ name, lat, lng, durationMin }) => ({ name, townName, lat, lng, durationMin }))
    )
    .slice(0, MOST_SUGGESTIONS);
}

function matches(name: string, typedWords: string[]): boolean {
  const words = wordsOf(name);
  // Each word runs on into the next, so "sensoji" finds Sensō-ji and "peters" finds Peter's.
  const keys = words.map((_, index) => words.slice(index).join(''));
  if (words.some((word) => SAINT_SPELLINGS.includes(word))) keys.push(...SAINT_SPELLINGS);
  return typedWords.every((typed) => keys.some((key) => key.startsWith(typed)));
}

function wordsOf(text: string): string[] {
  return foldText(text).match(TYPED_WORD) ?? [];
}
