import type { CalendarDate } from '@dayfarer/core/dates';
import { byOrder } from '@dayfarer/core/order';
import type { Task } from '@dayfarer/core/records';
import { compareNullsLast, compareText } from '@dayfarer/core/text';
import { tasksOn } from '@/shared/agenda';
import type { Plans } from '@/shared/sync';

/** Ids of tasks ticked a moment ago, which keep their place so that no row moves under the thumb. */
export type JustTicked = ReadonlySet<string>;

interface TodayLists {
  overdue: Task[];
  day: Task[];
  anytime: Task[];
}

export function todayLists(plans: Plans, today: CalendarDate, justTicked: JustTicked): TodayLists {
  const { overdue, day, anytime }: TodayLists = { overdue: [], day: [], anytime: [] };
  const tasks = new Set([
    ...plans.openTasks().filter(({ dueDate }) => dueDate === null || dueDate < today),
    ...tasksOn(plans, today, today),
    ...plans.tasksFinishedOn(today).filter(({ routineId }) => routineId === null),
  ]);
  for (const task of tasks) {
    if (task.dueDate === null) anytime.push(task);
    else if (task.dueDate < today && !sortsAsDone(task, justTicked)) overdue.push(task);
    else day.push(task);
  }
  return {
    overdue: inListOrder(overdue, justTicked),
    day: inListOrder(day, justTicked),
    anytime: inListOrder(anytime, justTicked),
  };
}

/** By date and time, then as they were added with routines after them. Finished ones come last. */
export function inListOrder(tasks: readonly Task[], justTicked: JustTicked): Task[] {
  return [...tasks].sort(
    (a, b) =>
      Number(sortsAsDone(a, justTicked)) - Number(sortsAsDone(b, justTicked)) ||
      compareNullsLast(a.dueDate, b.dueDate) ||
      compareNullsLast(a.dueTime, b.dueTime) ||
      Number(a.routineId !== null) - Number(b.routineId !== null) ||
      (a.routineId ? compareText(a.title, b.title) : 0) ||
      byOrder(a, b)
  );
}

/** A missed routine is never overdue. */
export function isOverdue({ done, dueDate, routineId }: Task, today: CalendarDate): boolean {
  return !done && routineId === null && dueDate !== null && dueDate < today;
}

/** "1 of 4". */
export function formatDoneCount(items: readonly { done: boolean }[]): string {
  return `${items.filter(({ done }) => done).length} of ${items.length}`;
}

function sortsAsDone(task: Task, justTicked: JustTicked): boolean {
  return task.done && !justTicked.has(task.id);
}
