import type { CalendarDate } from '@dayfarer/core/dates';
import { byOrder, orderAfter, placeAt } from '@dayfarer/core/order';
import { momentOf, tickAt, UNTICKED, XP } from '@dayfarer/core/progress';
import type { Subtask, Task, Trip } from '@dayfarer/core/records';
import type { Workspace } from '@/shared/sync';
import type { NewTask } from './newTask';
import { linkTo, tripOf } from './tripTodos';

export function addTask({ write, plans }: Workspace, task: NewTask, trip?: Trip): string {
  const order = orderAfter(plans().openTasks());
  return write.create('task', { ...task, ...(trip && linkTo(trip, task.dueDate)), order });
}

export function setDone(
  { write, plans }: Workspace,
  kind: 'task' | 'subtask',
  id: string,
  done: boolean,
  now: Date
): void {
  const item = kind === 'task' ? plans().find('task', { id }) : plans().find('subtask', { id });
  // Ticking again would move the tick, and its XP, to another day.
  if (!item || item.done === done) return;
  const tick = done ? tickAt(momentOf(now), xpValueOf(item), plans().tickDays()) : UNTICKED;
  write.update(kind, item, tick);
}

/** A trip to-do keeps following its trip from the new date. With no date, nothing can ring. */
export function moveTasks(
  { write, plans }: Workspace,
  tasks: readonly Task[],
  dueDate: CalendarDate | null
): void {
  write.batch(() => {
    for (const task of tasks) {
      write.update('task', task, {
        dueDate,
        ...linkTo(tripOf(task, plans()), dueDate),
        ...(dueDate === null && { dueTime: null, reminderOffsetMin: null }),
      });
    }
  });
}

/** Undoes `moveTasks` to a date, given the tasks as they were. */
export function moveTasksBack({ write }: Workspace, tasks: readonly Task[]): void {
  write.batch(() => {
    for (const { id, dueDate, forTripId, daysBeforeTrip } of tasks) {
      write.update('task', { id }, { dueDate, forTripId, daysBeforeTrip });
    }
  });
}

/** A time or a reminder needs a date, so a task with none becomes due today. */
export function setTiming(
  workspace: Workspace,
  task: Task,
  timing: Partial<Pick<Task, 'dueTime' | 'reminderOffsetMin'>>,
  today: CalendarDate
): void {
  workspace.write.batch(() => {
    if (task.dueDate === null) moveTasks(workspace, [task], today);
    workspace.write.update('task', task, timing);
  });
}

export function addSubtask({ write, plans }: Workspace, taskId: string, title: string): string {
  return write.create('subtask', { taskId, title, order: orderAfter(plans().subtasksOf(taskId)) });
}

export function moveSubtask({ write, plans }: Workspace, subtask: Subtask, index: number): void {
  const others = plans()
    .subtasksOf(subtask.taskId)
    .filter(({ id }) => id !== subtask.id)
    .sort(byOrder);
  write.batch(() => {
    for (const { id, order } of placeAt(others, subtask.id, index)) {
      write.update('subtask', { id }, { order });
    }
  });
}

function xpValueOf(item: Task | Subtask): number {
  if ('taskId' in item) return XP.subtask;
  return item.routineId ? XP.routineInstance : XP.task;
}
