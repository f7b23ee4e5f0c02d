import { useLayoutEffect } from 'react';
import { usePlans, useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { makeTodaysInstances } from './instances';

/** Makes each day's tasks as it begins, before it is drawn, and when a routine or a trip changes. */
export function useRoutineInstances(): void {
  const workspace = useWorkspace();
  const today = useToday();
  const sources = usePlans((plans) => [plans.routines(), plans.trips(), plans.hasPulled]);
  useLayoutEffect(() => makeTodaysInstances(workspace, today), [workspace, today, sources]);
}
