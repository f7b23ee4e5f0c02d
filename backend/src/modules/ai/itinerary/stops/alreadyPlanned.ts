import { distanceKm } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { positionOf } from '../days/ownItems';
import type { Candidate, Town } from '../types';
import { wordsOf } from '../words';

/** Words that people leave out when they name a sight: "Louvre" is the Louvre Museum. */
const OPTIONAL_WORDS = new Set(
  `the of de di la st saint museum museums gallery temple shrine basilica cathedral church mosque
   palace castle fountain tower bridge square market park garden gardens national grove hill beach
   old town city tour walk night food art house street`.split(/\s+/)
);
const SAME_SPOT_KM = 0.03;
/** Further apart than this, two places only share a name. */
export const NAMESAKE_KM = 30;

/** Tells whether a candidate is among `items`, however its owner wrote it. */
export function plannedAmong(
  items: readonly ItineraryItem[]
): (candidate: Candidate, town: Town) => boolean {
  const titles = new Set(items.map((item) => wordsOf(item.title).join(' ')));
  const visits = items
    .filter((item) => !item.ride)
    .map((item) => ({
      position: positionOf(item),
      // A suggested item has the guide's own name and position, so its words need no guessing at.
      words: new Set(item.source === 'ai' ? [] : wordsOf(`${item.title} ${item.placeName ?? ''}`)),
    }));

  return ({ title, placeName, position }, town) => {
    if (titles.has(wordsOf(title).join(' '))) return true;
    if (placeName === null || position === null || visits.length === 0) return false;
    const names = shortNamesOf(placeName, town);
    return visits.some((visit) => {
      const km = visit.position && distanceKm(visit.position, position);
      if (km !== null && (km < SAME_SPOT_KM || km > NAMESAKE_KM)) return km < SAME_SPOT_KM;
      return names.some((name) => name.every((word) => visit.words.has(word)));
    });
  };
}

/** "Kinkaku-ji (Golden Pavilion)" goes by either name, and "Villa d'Este in Tivoli" by the first. */
function shortNamesOf(placeName: string, town: Town): string[][] {
  const townWords = wordsOf(town.name ?? '');
  const shortNames = placeName
    .replace(/ (in|from|at) .*/, '')
    .split(/ and |[()]/)
    .map((part) =>
      wordsOf(part).filter((word) => !OPTIONAL_WORDS.has(word) && !townWords.includes(word))
    );
  return [wordsOf(placeName), ...shortNames].filter((words) => words.length > 0);
}
