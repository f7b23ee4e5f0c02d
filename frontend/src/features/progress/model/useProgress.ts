import { momentOf, progressOf, type Progress } from '@dayfarer/core/progress';
import { useDeferredValue, useMemo } from 'react';
import { usePlans } from '@/shared/sync';
import { useNow } from '@/shared/time/useNow';

export function useProgress(): Progress {
  // Deferred, so that a tick is drawn before the streak is recomputed from every past day.
  const days = useDeferredValue(usePlans((plans) => plans.tickDays()));
  const now = useNow();
  return useMemo(() => progressOf(days, momentOf(now)), [days, now]);
}
