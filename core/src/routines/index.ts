import { isWithin, weekdayOf, type CalendarDate, type DateRange } from '../dates';
import { routineInstanceId, type Routine, type Task } from '../records';
import { compareNullsLast, compareText } from '../text';

export type RoutineInstance = Pick<
  Task,
  'id' | 'routineId' | 'title' | 'dueDate' | 'dueTime' | 'reminderOffsetMin'
>;

/** A home routine rests on every date of a trip, and a trip routine on all the others. */
export function restsOn(
  routine: Routine,
  date: CalendarDate,
  trips: readonly DateRange[]
): boolean {
  if (routine.runs === 'always') return false;
  const isAway = trips.some((trip) => isWithin(date, trip));
  return routine.runs === 'home' ? isAway : !isAway;
}

export function isDueOn(
  routine: Routine,
  date: CalendarDate,
  trips: readonly DateRange[]
): boolean {
  return (
    !routine.paused && routine.weekdays.includes(weekdayOf(date)) && !restsOn(routine, date, trips)
  );
}

/** The task that a routine makes for a date, alike on every device. */
export function instanceOf(routine: Routine, date: CalendarDate): RoutineInstance {
  return {
    id: routineInstanceId(routine.id, date),
    routineId: routine.id,
    title: routine.title,
    dueDate: date,
    dueTime: routine.time,
    reminderOffsetMin: routine.time ? routine.reminderOffsetMin : null,
  };
}

export function byTimeOfDay(a: Routine, b: Routine): number {
  return compareNullsLast(a.time, b.time) || compareText(a.title, b.title);
}
