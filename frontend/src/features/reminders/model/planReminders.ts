import { addDays, localDate, type CalendarDate } from '@dayfarer/core/dates';
import type { Routine, Task } from '@dayfarer/core/records';
import { instanceOf, isDueOn, type RoutineInstance } from '@dayfarer/core/routines';
import { compareText } from '@dayfarer/core/text';
import { formatRelativeDate } from '@/shared/format/dates';
import { formatTime } from '@/shared/format/times';
import { getFireTime } from '@/shared/notifications/reminderOffsets';
import type { Reminder } from '@/shared/services';
import type { Plans } from '@/shared/sync';

/** As many as iOS keeps. */
const MAX_PENDING = 64;
/** Far enough for a weekly routine to fill every place. */
const HORIZON_DAYS = 7 * (MAX_PENDING + 1);

const OPEN_THE_APP = {
  taskId: 'open-the-app',
  content: {
    title: 'You have more coming up',
    body: 'Open Dayfarer to keep your reminders ringing.',
  },
};

interface Alarm {
  task: Task | RoutineInstance;
  dueDate: CalendarDate;
  fireAt: number;
}

/** The reminders that should be pending at `now`, soonest first. */
export function planReminders(plans: Plans, now: Date): Reminder[] {
  const alarms = [
    ...plans.openTasks().flatMap((task) => alarmFor(task, now) ?? []),
    ...routineAlarms(plans, now),
  ];
  return alarms
    .sort((a, b) => a.fireAt - b.fireAt || compareText(a.task.id, b.task.id))
    .slice(0, MAX_PENDING)
    .map((alarm, index) =>
      index < MAX_PENDING - 1 ? reminderOf(alarm) : { ...OPEN_THE_APP, fireAt: alarm.fireAt }
    );
}

function routineAlarms(plans: Plans, now: Date): Alarm[] {
  const today = localDate(now);
  const ringing = plans.routines().filter((routine) => routine.reminderOffsetMin !== null);
  // Today's task may have been given a reminder that its routine does not have.
  const alarms = alarmsOn(today, plans.routines(), plans, now);
  // A later day's reminder can still be among the soonest, by as much as its offset.
  const longestOffsetMin = Math.max(0, ...ringing.map((each) => each.reminderOffsetMin ?? 0));
  let lastDay = ringing.length > 0 ? HORIZON_DAYS : 0;
  for (let day = 1; day <= lastDay; day++) {
    alarms.push(...alarmsOn(addDays(today, day), ringing, plans, now));
    if (alarms.length >= MAX_PENDING) {
      lastDay = Math.min(lastDay, day + Math.ceil(longestOffsetMin / (24 * 60)));
    }
  }
  return alarms;
}

/** A task that has been made speaks for itself: it may be ticked, deleted or set to another time. */
function alarmsOn(
  date: CalendarDate,
  routines: readonly Routine[],
  plans: Plans,
  now: Date
): Alarm[] {
  return routines
    .filter((routine) => isDueOn(routine, date, plans.trips()))
    .flatMap((routine) => {
      const planned = instanceOf(routine, date);
      if (!plans.everExisted('task', planned)) return alarmFor(planned, now) ?? [];
      const made = plans.find('task', planned);
      return (made && !made.done && alarmFor(made, now)) || [];
    });
}

function alarmFor(task: Alarm['task'], now: Date): Alarm | null {
  const { dueDate } = task;
  const fireAt = getFireTime(task);
  if (dueDate === null || fireAt === null) return null;
  return fireAt > now.getTime() ? { task, dueDate, fireAt } : null;
}

function reminderOf({ task, dueDate, fireAt }: Alarm): Reminder {
  const day = formatRelativeDate(dueDate, localDate(new Date(fireAt)));
  return {
    taskId: task.id,
    fireAt,
    content: {
      title: task.title,
      body: task.dueTime ? `${day} at ${formatTime(task.dueTime)}` : day,
      instance: task.routineId ? { routineId: task.routineId, date: dueDate } : undefined,
    },
  };
}
