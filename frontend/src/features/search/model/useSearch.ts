import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { isFullyLoaded, usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { wordsOf } from './matching';
import { resultsFor, type ResultGroup } from './results';
import { SearchIndex } from './SearchIndex';
import type { SearchKind } from './sources';

export type SearchState =
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'nothing' }
  | { status: 'found'; query: string; groups: ResultGroup[] };

interface Request {
  query: string;
  limits: Partial<Record<SearchKind, number>>;
}

interface SearchControl {
  query: string;
  state: SearchState;
  setQuery(query: string): void;
  showMore(kind: SearchKind): void;
}

const FIRST_RESULTS = 5;
const MORE_RESULTS = 50;

export function useSearch(): SearchControl {
  const plans = usePlans((all) => all);
  const today = useToday();
  const [request, setRequest] = useState<Request>({ query: '', limits: {} });
  const { query, limits } = useDeferredValue(request);
  const index = useMemo(() => new SearchIndex(plans, today), [plans, today]);
  useEffect(() => index.buildAhead(), [index]);

  const state = useMemo((): SearchState => {
    const words = wordsOf(query);
    if (words.length === 0) return { status: 'idle' };
    const limitFor = (kind: SearchKind): number => limits[kind] ?? FIRST_RESULTS;
    const groups = resultsFor(index, { words, limitFor });
    if (groups.length > 0) return { status: 'found', query, groups };
    return { status: isFullyLoaded(plans) ? 'nothing' : 'loading' };
  }, [plans, index, query, limits]);

  const showMore = useCallback((kind: SearchKind) => {
    setRequest((last) => {
      const limit = (last.limits[kind] ?? FIRST_RESULTS) + MORE_RESULTS;
      return { ...last, limits: { ...last.limits, [kind]: limit } };
    });
  }, []);

  return {
    query: request.query,
    state,
    setQuery: (typed) => setRequest({ query: typed, limits: {} }),
    showMore,
  };
}
