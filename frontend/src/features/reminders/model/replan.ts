import { createMutex, type NotificationService, type Reminder } from '@/shared/services';
import type { AccountCleanup } from '@/shared/session';
import type { Plans } from '@/shared/sync';
import { planReminders } from './planReminders';

// In turn, so that a slow replanning cannot bring back what a later one, or a sign-out, removed.
const runExclusive = createMutex();

/** Makes the device's pending reminders match the plans, touching only those that differ. */
export function replan(notifications: NotificationService, plans: Plans, now: Date): Promise<void> {
  return runExclusive(async () => {
    const wanted = planReminders(plans, now);
    const pending = await notifications.pending();
    // One that has just come due is no longer wanted, yet the system may be about to ring it.
    const outdated = pending.filter(
      ({ taskId, fireAt }) =>
        fireAt > now.getTime() && !wanted.some((each) => each.taskId === taskId)
    );
    const missing = wanted.filter((reminder) => !pending.some((each) => isSame(each, reminder)));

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
