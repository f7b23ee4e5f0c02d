import type { CalendarDate } from '@dayfarer/core/dates';
import { tickDate } from '@dayfarer/core/progress';
import type { Task } from '@dayfarer/core/records';

// A shelf groups the records that are needed at the same time, so that the rest can load later.

export const CURRENT_SHELF = 'current';
const MONTH = 'month-';

export function tripShelf(tripId: string): string {
  return `trip-${tripId}`;
}

export function monthShelf(date: CalendarDate): string {
  return MONTH + date.slice(0, 7);
}

export function isMonthShelf(shelf: string): boolean {
  return shelf.startsWith(MONTH);
}

/** A task that can never be overdue goes to the last month in which a screen shows it. */
export function taskShelf(task: Task): string {
  if (!task.done && !task.deleted && !task.routineId) return CURRENT_SHELF;
  const dates = [task.dueDate, tickDate(task)].filter(Boolean).sort();
  return monthShelf(dates.pop() ?? task.updatedAt);
}
