import { momentOf, progressOf, type Progress } from '@dayfarer/core/progress';
import { useDeferredValue, useMemo } from 'react';
import { usePlans } from '@/shared/sync';
import { useNow } from '@/shared/time/useNow';

/** Null for a moment after a start, until the old months' totals have been read. */
export function useProgress(): Progress | null {
  // Deferred, so that a tick is drawn before the streak is recomputed from every past day.
  const days = useDeferredValue(
    usePlans((plans) => (plans.hasTickTotals ? plans.tickDays() : null))
  );
  const now = useNow();
  return useMemo(() => days && progressOf(days, momentOf(now)), [days, now]);
}
