import type { Tick } from '@dayfarer/core/progress';
import type { ReactNode } from 'react';
import { Pill } from '@/shared/ui/Pill';

export function EarnedXp({ tick }: { tick: Tick }): ReactNode {
  if (!tick.done || tick.doneAt === null) return null;
  if (tick.xpGranted === 0) return <Pill label="Daily XP limit" />;
  return <Pill label={`+${tick.xpGranted} XP`} tint="good" />;
}
