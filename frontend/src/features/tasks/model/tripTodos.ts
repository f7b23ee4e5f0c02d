import { addDays, daysBetween, isWithin, type CalendarDate } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { dateSchema, type Task, type Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { Plans, Workspace } from '@/shared/sync';

const LEAD_OPTIONS_DAYS = [0, 1, 2, 3, 7, 14, 30, 60];

export function tripOf({ forTripId }: Task, plans: Plans): Trip | undefined {
  return forTripId ? plans.find('trip', { id: forTripId }) : undefined;
}

/** The fields that tie a task due on `dueDate` to a trip, or to none. */
export function linkTo(
  trip: Trip | undefined,
  dueDate: CalendarDate | null
): Pick<Task, 'forTripId' | 'daysBeforeTrip'> {
  const days = trip && dueDate ? daysBetween(dueDate, trip.startDate) : null;
  const canFollow = days !== null && Math.abs(days) <= LIMITS.daysBeforeTrip;
  return { forTripId: trip?.id ?? null, daysBeforeTrip: canFollow ? days : null };
}

/**
 * Moves unticked to-dos with their trip, whoever moved it. The date is stored, not derived, so that
 * it stays when the trip goes. Every device works out the same one, and writes only if it differs.
 */
export function followTrips({ write, plans }: Workspace): void {
  write.batch(() => {
    for (const trip of plans().trips()) {
      for (const task of plans().tasksForTrip(trip.id)) {
        if (task.done || task.daysBeforeTrip === null) continue;
        const dueDate = addDays(trip.startDate, -task.daysBeforeTrip);
        if (dueDate !== task.dueDate && dateSchema.safeParse(dueDate).success) {
          write.update('task', task, { dueDate });
        }
      }
    }
  });
}

/** The user's other unticked tasks that are due while they are away. */
export function tasksDuring(trip: Trip, openTasks: readonly Task[]): Task[] {
  return openTasks.filter((task) => task.forTripId !== trip.id && isWithin(task.dueDate, trip));
}

/** Where such tasks can go. Neither date is in the past, and once the trip has begun none is before. */
export function datesAround(
  trip: Trip,
  today: CalendarDate
): { before: CalendarDate | null; after: CalendarDate } {
  return {
    before: trip.startDate > today ? addDays(trip.startDate, -1) : null,
    after: trip.endDate < today ? today : addDays(trip.endDate, 1),
  };
}

/** Days before departure, without those that would make a to-do overdue. Always includes 0. */
export function listLeadOptions(
  { startDate }: Pick<Trip, 'startDate'>,
  today: CalendarDate
): number[] {
  const maxDays = Math.max(daysBetween(today, startDate), 0);
  return LEAD_OPTIONS_DAYS.filter((days) => days <= maxDays);
}

export function describeLead(daysBefore: number): string {
  if (daysBefore === 0) return 'On the day you leave';
  return `${countOf(Math.abs(daysBefore), 'day')} ${daysBefore > 0 ? 'before' : 'after'} you leave`;
}
