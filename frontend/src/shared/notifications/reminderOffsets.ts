import type { ClockTime } from '@dayfarer/core/dates';
import type { Task } from '@dayfarer/core/records';
import dayjs from 'dayjs';
import { MINUTES_PER_DAY, formatDuration, formatTime } from '../format/times';

/** The reminder of a task with no time counts from here. */
const UNTIMED_REMINDER_BASE: ClockTime = '09:00';

export const SAME_DAY_OFFSETS = [0, 5, 10, 15, 30, 60, 120];
export const ALL_OFFSETS = [
  ...SAME_DAY_OFFSETS,
  MINUTES_PER_DAY,
  2 * MINUTES_PER_DAY,
  7 * MINUTES_PER_DAY,
];

export type ReminderTiming = Pick<Task, 'dueDate' | 'dueTime' | 'reminderOffsetMin'>;

/** Returns the reminder's epoch milliseconds in the device's zone, or null if there is none. */
export function getFireTime({
  dueDate,
  dueTime,
  reminderOffsetMin,
}: ReminderTiming): number | null {
  if (dueDate === null || reminderOffsetMin === null) return null;
  // Local date parsing moves a skipped time forward, and takes the first of a repeated time.
  const due = dayjs(`${dueDate}T${dueTime ?? UNTIMED_REMINDER_BASE}`);
  return due.valueOf() - reminderOffsetMin * 60_000;
}

/** "30 min before", or "30 min before 09:00" where there is no time to count from. */
export function describeOffset(offsetMin: number, time: ClockTime | null): string {
  const base = time ? '' : ` ${formatTime(UNTIMED_REMINDER_BASE)}`;
  if (offsetMin === 0) return time ? 'On time' : `At${base}`;
  return `${formatDuration(offsetMin)} before${offsetMin < MINUTES_PER_DAY ? base : ''}`;
}
