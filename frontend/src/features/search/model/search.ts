import type { CalendarDate } from '@dayfarer/core/dates';
import { compareText } from '@dayfarer/core/text';
import type { Plans } from '@/shared/sync';
import { FIT, fitOf } from './matching';
import { SEARCH_KINDS, SOURCES, type Searchable, type SearchKind } from './sources';

export interface Search {
  /** From `wordsOf`. Every one must match. */
  words: readonly string[];
  today: CalendarDate;
  limitFor(kind: SearchKind): number;
}

export interface Found<K extends SearchKind = SearchKind> {
  kind: K;
  /** The best matches, up to the limit. */
  items: Searchable[K][];
  count: number;
  bestFit: number;
}

interface Match<Item> {
  item: Item;
  fit: number;
  isOver: boolean;
  date: CalendarDate;
}

/** The kinds with any match, the one with the best match first. */
export function searchPlans(plans: Plans, search: Search): Found[] {
  return SEARCH_KINDS.map((kind) => searchKind(kind, plans, search))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.bestFit - a.bestFit);
}

function searchKind<K extends SearchKind>(kind: K, plans: Plans, search: Search): Found<K> {
  const source = SOURCES[kind];
  const compare = byRelevance(search.today);
  const matches: Match<Searchable[K]>[] = [];
  const bestOfSeries = new Map<string, Match<Searchable[K]>>();

  for (const item of source.list(plans)) {
    const fit = fitOf(item, source, search.words);
    if (fit === FIT.none || source.isReachable?.(item, plans) === false) continue;
    const date = source.date(item, plans) ?? search.today;
    const match = { item, fit, date, isOver: source.isOver?.(item, search.today) ?? false };
    const series = source.series?.(item);
    const rival = series && bestOfSeries.get(series);
    if (!series) matches.push(match);
    else if (!rival || compare(match, rival) < 0) bestOfSeries.set(series, match);
  }

  matches.push(...bestOfSeries.values());
  const best = firstInOrder(matches, search.limitFor(kind), compare);
  return {
    kind,
    items: best.map(({ item }) => item),
    count: matches.length,
    bestFit: best[0]?.fit ?? FIT.none,
  };
}

/** The closest fit; then what is still to do; then what comes soonest; then the most recent. */
function byRelevance(today: CalendarDate): (a: Match<unknown>, b: Match<unknown>) => number {
  const byDate = (a: CalendarDate, b: CalendarDate): number =>
    a >= today && b >= today ? compareText(a, b) : compareText(b, a);
  return (a, b) => b.fit - a.fit || Number(a.isOver) - Number(b.isOver) || byDate(a.date, b.date);
}

/** One letter matches tens of thousands of tasks, which take too long to sort for a few rows. */
function firstInOrder<Item>(
  items: readonly Item[],
  limit: number,
  compare: (a: Item, b: Item) => number
): Item[] {
  const first: Item[] = [];
  for (const item of items) {
    const last = first[limit - 1];
    if (last && compare(item, last) >= 0) continue;
    const index = first.findIndex((other) => compare(item, other) < 0);
    first.splice(index < 0 ? first.length : index, 0, item);
    if (last) first.pop();
  }
  return first;
}
