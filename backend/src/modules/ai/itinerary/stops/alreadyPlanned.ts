import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { wordsOf } from '@dayfarer/core/text';
import { positionOf } from '../days/ownItems';
import type { Candidate, Place, Town } from '../types';
import { toPlace } from './outings';

/** Words that people leave out when they name a sight: "Louvre" is the Louvre Museum. */
const OPTIONAL_WORDS = new Set(
  `the of de di la st saint museum museums gallery temple shrine basilica cathedral church mosque
   palace castle fountain tower bridge square market park garden gardens national grove hill beach
   old town city tour walk night food art house street`.split(/\s+/)
);
const SAME_SPOT_KM = 0.03;
const SAME_GROUNDS_KM = 0.2;
/** Further apart than this, two places only share a name. */
export const NAMESAKE_KM = 30;

/** Tells whether a candidate, or a stop of its outing, is among `items`, however its owner wrote it. */
export function plannedAmong(
  items: readonly ItineraryItem[]
): (candidate: Candidate, town: Town) => boolean {
  const titles = new Set(items.map((item) => wordsOf(item.title).join(' ')));
  const visits = items.filter((item) => !item.ride).map(readVisit);

  const isPlanned = ({ title, placeName, position }: Place, town: Town): boolean => {
    if (titles.has(wordsOf(title).join(' '))) return true;
    if (placeName === null || position === null || visits.length === 0) return false;
    const names = shortNamesOf(placeName, town);
    const isNamedIn = (words: Set<string>): boolean =>
      names.some((name) => name.every((word) => words.has(word)));
    return visits.some((visit) => {
      if (!visit.position) return isNamedIn(visit.words);
      const km = getDistanceKm(visit.position, position);
      if (km > NAMESAKE_KM) return false;
      if (km < SAME_SPOT_KM || visit.placeName === placeName) return true;
      return isNamedIn(km < SAME_GROUNDS_KM ? visit.words : visit.wordsBesidePlace);
    });
  };

  return (candidate, town) =>
    [candidate, ...candidate.outingStops.map(toPlace)].some((place) => isPlanned(place, town));
}

interface OwnVisit {
  placeName: string | null;
  position: Coordinates | null;
  words: Set<string>;
  /** Without the name of its own place: the "Jordan Folklore Museum" is not the "Jordan Museum". */
  wordsBesidePlace: Set<string>;
}

function readVisit(item: ItineraryItem): OwnVisit {
  const placeWords = wordsOf(item.placeName ?? '');
  // A suggested "Lunch near the Pantheon" is no visit to it.
  const titleWords = item.source === 'ai' ? [] : wordsOf(item.title);
  return {
    placeName: item.placeName,
    position: positionOf(item),
    words: new Set([...titleWords, ...placeWords]),
    wordsBesidePlace: new Set(titleWords.filter((word) => !placeWords.includes(word))),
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
