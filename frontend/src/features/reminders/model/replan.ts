import { createMutex, type NotificationService, type Reminder } from '@/shared/services';
import type { AccountCleanup } from '@/shared/session';
import type { Plans } from '@/shared/sync';
import { planReminders } from './planReminders';

// Prevents a slow `replan` from rescheduling what a later one, or a sign-out, has removed.
const runExclusive = createMutex();

/** Makes the device's pending reminders match the plans, touching only those that differ. */
export function replan(notifications: NotificationService, plans: Plans, now: Date): Promise<void> {
  return runExclusive(async () => {
    const expected = planReminders(plans, now);
    const pending = await notifications.pending();
    // A reminder that has just become due is not cancelled, as the system may be about to show it.
    const outdated = pending.filter(
      ({ taskId, fireAt }) =>
        fireAt > now.getTime() && !expected.some((each) => each.taskId === taskId)
    );
    const missing = expected.filter((reminder) => !pending.some((each) => isSame(each, reminder)));

    // Whatever fails still differs at the next replanning, and is tried again then.
    await Promise.allSettled(outdated.map(({ taskId }) => notifications.cancel(taskId)));
    await Promise.allSettled(
      missing.map(({ taskId, fireAt, content }) => notifications.schedule(taskId, fireAt, content))
    );
  });
}

export const clearReminders: AccountCleanup = ({ services }) =>
  runExclusive(() => services.notifications.clear());

function isSame(a: Reminder, b: Reminder): boolean {
  return (
    a.taskId === b.taskId &&
    a.fireAt === b.fireAt &&
    a.content.title === b.content.title &&
    a.content.body === b.content.body
  );
}
