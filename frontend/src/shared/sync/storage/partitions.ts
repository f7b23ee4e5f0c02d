import type { CalendarDate } from '@dayfarer/core/dates';
import { tickDate } from '@dayfarer/core/progress';
import type { Task } from '@dayfarer/core/records';

// A partition groups the records that are loaded together. Its name is part of the stored format.

export const CURRENT_PARTITION = 'current';
const MONTH = 'month-';

export function getTripPartition(tripId: string): string {
  return `trip-${tripId}`;
}

export function getMonthPartition(date: CalendarDate): string {
  return MONTH + date.slice(0, 7);
}

export function isMonthPartition(partition: string): boolean {
  return partition.startsWith(MONTH);
}

/** A task that can never be overdue goes to the last month in which a screen shows it. */
export function getTaskPartition(task: Task): string {
  if (!task.done && !task.deleted && !task.routineId) return CURRENT_PARTITION;
  const dates = [task.dueDate, tickDate(task)].filter(Boolean).sort();
  return getMonthPartition(dates.pop() ?? task.updatedAt);
}
