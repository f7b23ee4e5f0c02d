import { useEffect } from 'react';
import { useNotificationPermission } from '@/shared/notifications/permission';
import { useServices } from '@/shared/services';
import { usePlans } from '@/shared/sync';
import { useNow } from '@/shared/time/useNow';
import { replan } from './replan';

// Long enough for the edit to be drawn first, and too short to leave the app in.
const REPLAN_AFTER_MS = 150;

/** Replans after a start, an edit and a sync, and as the clock or its zone moves on. */
export function useReminderPlanning(): void {
  const { notifications } = useServices();
  const { status } = useNotificationPermission();
  const plans = usePlans((current) => current);
  const minute = useNow();

  useEffect(() => {
    if (status !== 'granted') return;
    const timer = setTimeout(() => {
      // This effect runs every minute, which retries a failure.
      replan(notifications, plans, new Date()).catch(() => undefined);
    }, REPLAN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [notifications, status, plans, minute]);
}

export function useHasReminders(): boolean {
  return usePlans(
    (plans) =>
      plans.routines().some((routine) => !routine.paused && routine.reminderOffsetMin !== null) ||
      plans.openTasks().some((task) => task.reminderOffsetMin !== null)
  );
}
