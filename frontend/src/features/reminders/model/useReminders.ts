import { useEffect } from 'react';
import { useNotificationPermission } from '@/shared/notifications/permission';
import { useServices } from '@/shared/services';
import { usePlans, useWorkspace } from '@/shared/sync';
import { useNow } from '@/shared/time/useNow';
import { replan } from './replan';

// Long enough for the edit to be drawn first, and too short to leave the app in.
const REPLAN_AFTER_MS = 150;

/** Replans after a start, an edit and a sync, and as the clock or its zone moves on. */
export function useReminderPlanning(): void {
  const { notifications } = useServices();
  const { status } = useNotificationPermission();
  const workspace = useWorkspace();
  const minute = useNow();

  useEffect(() => {
    if (status !== 'granted') return;
    function runReplan(): void {
      // This effect runs every minute, which retries a failure.
      replan(notifications, workspace.plans(), new Date()).catch(() => undefined);
    }
    let timer = setTimeout(runReplan, REPLAN_AFTER_MS);
    // Not `usePlans`: a render for each change of the store would restart background renders.
    const unsubscribe = workspace.local.subscribe((state, previousState) => {
      if (state.plans === previousState.plans) return;
      clearTimeout(timer);
      timer = setTimeout(runReplan, REPLAN_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [notifications, status, workspace, minute]);
}

export function useHasReminders(): boolean {
  return usePlans(
    (plans) =>
      plans.routines().some((routine) => !routine.paused && routine.reminderOffsetMin !== null) ||
      plans.openTasks().some((task) => task.reminderOffsetMin !== null)
  );
}
