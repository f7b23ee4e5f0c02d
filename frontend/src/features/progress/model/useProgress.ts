import { momentOf, progressOf, type Progress } from '@dayfarer/core/progress';
import { useMemo } from 'react';
import { usePlans } from '@/shared/sync';
import { useNow } from '@/shared/time/useNow';

export function useProgress(): Progress {
  const days = usePlans((plans) => plans.tickDays());
  const now = useNow();
  return useMemo(() => progressOf(days, momentOf(now)), [days, now]);
}
