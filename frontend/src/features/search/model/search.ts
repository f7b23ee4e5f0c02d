import { getMaxScore, MATCH_SCORES, scoreMatch, includesAllWords } from './matching';
import type { Entry, SearchIndex } from './SearchIndex';
import { SEARCH_KINDS, type Searchable, type SearchKind } from './sources';

export interface Search {
  /** From `wordsOf`. Every one must match. */
  words: readonly string[];
  limitFor(kind: SearchKind): number;
}

interface Matches<Item> {
  /** The best, up to the limit. */
  items: Item[];
  count: number;
  bestScore: number;
}

export type Found<K extends SearchKind = SearchKind> = Matches<Searchable[K]> & { kind: K };

interface Match<Item> {
  entry: Entry<Item>;
  score: number;
}

/** The kinds with any match, the one with the best match first. */
export function searchIndex(index: SearchIndex, { words, limitFor }: Search): Found[] {
  return SEARCH_KINDS.map((kind) => ({
    kind,
    ...matchesIn(index.entriesOf(kind), words, limitFor(kind)),
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.bestScore - a.bestScore);
}

/** One letter matches tens of thousands of tasks, so only those that could be shown are ranked. */
function matchesIn<Item>(
  entries: readonly Entry<Item>[],
  words: readonly string[],
  limit: number
): Matches<Item> {
  const queryLength = words.join(' ').length;
  const matchingSeries = new Set<string>();
  let singles = 0;
  let best: Match<Item>[] = [];

  for (const entry of entries) {
    if (!includesAllWords(entry.text, words)) continue;
    if (entry.series) matchingSeries.add(entry.series);
    else singles += 1;

    const last = best[limit - 1];
    if (last && !outranks(getMaxScore(entry.titleLength, queryLength), entry.rank, last)) continue;
    const score = scoreMatch(entry, words);
    if (!last || outranks(score, entry.rank, last))
      best = withMatch(best, { entry, score }).slice(0, limit);
  }
  return {
    items: best.map(({ entry }) => entry.item),
    count: singles + matchingSeries.size,
    bestScore: best[0]?.score ?? MATCH_SCORES.none,
  };
}

function outranks(score: number, rank: number, other: Match<unknown>): boolean {
  return score === other.score ? rank < other.entry.rank : score > other.score;
}

/** Keeps the best first, and only the best of each series. */
function withMatch<Item>(best: Match<Item>[], match: Match<Item>): Match<Item>[] {
  const { rank, series } = match.entry;
  const sameSeriesMatch = series ? best.find(({ entry }) => entry.series === series) : undefined;
  if (sameSeriesMatch && !outranks(match.score, rank, sameSeriesMatch)) return best;
  const others = best.filter((other) => other !== sameSeriesMatch);
  const place = others.findIndex((other) => outranks(match.score, rank, other));
  others.splice(place < 0 ? others.length : place, 0, match);
  return others;
}
