import type { ClockTime } from '@dayfarer/core/dates';
import { formatDuration, formatTime } from '../format/times';

const DAY_MIN = 24 * 60;

/** The reminder of a task with no time counts from here. */
export const UNTIMED_REMINDER_BASE: ClockTime = '09:00';

export const SAME_DAY_OFFSETS = [0, 5, 10, 15, 30, 60, 120];
export const ALL_OFFSETS = [...SAME_DAY_OFFSETS, DAY_MIN, 2 * DAY_MIN, 7 * DAY_MIN];

/** "30 min before", or "30 min before 09:00" where there is no time to count from. */
export function describeOffset(offsetMin: number, time: ClockTime | null): string {
  const base = time ? '' : ` ${formatTime(UNTIMED_REMINDER_BASE)}`;
  if (offsetMin === 0) return time ? 'On time' : `At${base}`;
  return `${formatDuration(offsetMin)} before${offsetMin < DAY_MIN ? base : ''}`;
}
