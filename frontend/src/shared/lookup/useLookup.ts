import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { sleep, useWorkspace } from '@/shared/sync';

const TYPING_PAUSE_MS = 150;
const SLOW_AFTER_MS = 3000;

interface Lookup<Match> {
  status: 'idle' | 'searching' | 'slow' | 'failed' | 'done';
  /** While searching, those of the search before, so that the list does not flicker. */
  matches: readonly Match[];
  retry: () => void;
}

/** Asks the server as the user types. Null `params` ask nothing. */
export function useLookup<Match>(
  url: string,
  schema: z.ZodType<Match[]>,
  params: object | null
): Lookup<Match> {
  const { api } = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [slowKey, setSlowKey] = useState<string | null>(null);
  const key = JSON.stringify([params, attempt]);
  const { data, isFetching, isError } = useQuery({
    queryKey: [url, key],
    async queryFn({ signal }) {
      await sleep(TYPING_PAUSE_MS, signal);
      return api.fetch(schema, { url, params, signal });
    },
    enabled: params !== null,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setSlowKey(key), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isFetching, key]);

  const retry = (): void => setAttempt(attempt + 1);
  if (params === null) return { status: 'idle', matches: [], retry };
  if (isError) return { status: 'failed', matches: [], retry };
  if (isFetching && slowKey === key) return { status: 'slow', matches: [], retry };
  return { status: isFetching ? 'searching' : 'done', matches: data ?? [], retry };
}
