import type { CalendarDate } from '@dayfarer/core/dates';
import { routineInstanceId, type Routine, type Task } from '@dayfarer/core/records';
import { byTimeOfDay, isDueOn } from '@dayfarer/core/routines';
import type { Plans } from '../sync';

/** The tasks that a date shows, on Today and in the calendar alike. */
export function tasksOn(plans: Plans, date: CalendarDate, today: CalendarDate): readonly Task[] {
  const due = plans.tasksDueOn(date);
  return date < today ? due : due.filter((task) => !isWithdrawn(task, date, plans));
}

/** The routines that will make a task when a later date comes. */
export function routinesToCome(plans: Plans, date: CalendarDate, today: CalendarDate): Routine[] {
  if (date <= today) return [];
  return plans
    .routines()
    .filter((routine) => isDueOn(routine, date, plans.trips()))
    .filter((routine) => !plans.everExisted('task', { id: routineInstanceId(routine.id, date) }))
    .sort(byTimeOfDay);
}

/**
 * A routine that stops being due takes its task off the day, unless the user has worked on it.
 * Nothing is written, so resuming the routine, or Undo, brings the same task back.
 */
function isWithdrawn(task: Task, date: CalendarDate, plans: Plans): boolean {
  if (!task.routineId || task.done || task.notes || plans.subtasksOf(task.id).length > 0)
    return false;
  const routine = plans.find('routine', { id: task.routineId });
  return !routine || !isDueOn(routine, date, plans.trips());
}
