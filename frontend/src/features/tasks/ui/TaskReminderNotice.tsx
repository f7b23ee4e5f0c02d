import type { ReactNode } from 'react';
import { ReminderNotice } from '@/shared/notifications/ReminderNotice';
import { getFireTime, type ReminderTiming } from '@/shared/notifications/reminderOffsets';
import { useNow } from '@/shared/time/useNow';
import { Banner } from '@/shared/ui/Banner';

/** Shows every reason why the task's reminder would not fire. */
export function TaskReminderNotice({ task }: { task: ReminderTiming }): ReactNode {
  const now = useNow();
  const fireTime = getFireTime(task);
  if (fireTime === null) return null;
  return (
    <>
      {fireTime <= now.getTime() && (
        <Banner
          icon="clock-outline"
          message="This reminder’s time has passed. Pick a later time or date for it to ring."
        />
      )}
      <ReminderNotice />
    </>
  );
}
