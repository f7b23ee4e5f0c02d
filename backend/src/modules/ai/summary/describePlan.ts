import { datesIn, isWithin, type DateRange } from '@dayfarer/core/dates';
import type { Destination, ItineraryItem } from '@dayfarer/core/records';
import { compareText, containsPhrase } from '@dayfarer/core/text';
import { guideTowns } from '../../guide';
import { guideSightOf } from '../guideSight';
import type { TripSnapshot } from '../tripSnapshot';
import { listOf } from '../words';
import { selectHighlights, type HighlightedStop } from './highlights';
import { formatMonthDay, spellOutCount, type Sentences } from './wording';

const MAX_HIGHLIGHTS = 5;

/** Describes the items within `range` as plans, because a planned stop is no proof of a visit. */
export function describePlan(
  { itineraryItems, destinations }: TripSnapshot,
  range: DateRange,
  isPast: boolean
): Sentences {
  const items = itineraryItems.filter(({ dayDate }) => isWithin(dayDate, range));
  const { highlights, others } = selectHighlights(items, MAX_HIGHLIGHTS);
  if (highlights.length === 0) return [];

  const stopCount = spellOutCount(highlights.length + others, 'stop');
  const townNames = findUnlistedTowns(items, destinations);
  const townClause = townNames.length > 0 ? `, taking in ${listOf(townNames)}` : '';
  return [
    others > 0 && `The plan ${isPast ? 'had' : 'has'} ${stopCount}${townClause}.`,
    describeHighlightsByDay(highlights, range, isPast),
  ];
}

/** The guide towns of `items` that are not among `destinations`, in date order. */
function findUnlistedTowns(items: ItineraryItem[], destinations: Destination[]): string[] {
  const townNames = items
    .toSorted((a, b) => compareText(`${a.dayDate} ${a.id}`, `${b.dayDate} ${b.id}`))
    .map((item) => guideSightOf(item)?.townId)
    .flatMap((townId) => guideTowns().find(({ id }) => id === townId)?.name ?? []);
  return [...new Set(townNames)].filter(
    (townName) => !destinations.some(({ name }) => containsPhrase(name, townName))
  );
}

/** "May 15 was set aside for Pantheon and Trevi Fountain; May 16 for Colosseum." */
function describeHighlightsByDay(
  highlights: HighlightedStop[],
  range: DateRange,
  isPast: boolean
): string {
  const dates = datesIn(range).filter((date) => highlights.some(({ dayDate }) => dayDate === date));
  const clauses = dates.map((date, index) => {
    const names = highlights.filter(({ dayDate }) => dayDate === date).map(({ name }) => name);
    const verb = index === 0 ? ` ${isPast ? 'was' : 'is'} set aside` : '';
    return `${formatMonthDay(date)}${verb} for ${joinNames(names)}`;
  });
  return `${clauses.join('; ')}.`;
}

/** A plain list would not show where "Geysir and Strokkur" ends and the next name begins. */
function joinNames(names: string[]): string {
  return names.some((name) => /,| and /.test(name)) ? names.join(', then ') : listOf(names);
}
