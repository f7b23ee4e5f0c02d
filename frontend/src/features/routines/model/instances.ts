import type { CalendarDate } from '@dayfarer/core/dates';
import { GENERATED_STAMP, type Routine } from '@dayfarer/core/records';
import { instanceOf, isDueOn } from '@dayfarer/core/routines';
import type { Workspace } from '@/shared/sync';

/** Makes the tasks of the routines that are due today. Running it again writes nothing. */
export function makeTodaysInstances(workspace: Workspace, today: CalendarDate): void {
  const plans = workspace.plans();
  // Halfway through a first pull, a routine may have arrived without the trip that rests it.
  if (!plans.hasPulled) return;
  workspace.write.batch(() => {
    for (const routine of plans.routines()) {
      if (isDueOn(routine, today, plans.trips())) makeInstance(workspace, routine, today);
    }
  });
}

/**
 * The task's id settles whether a date has one. `lastGeneratedDate` alone could not: a flight west
 * leads back to an earlier date, which may never have had its task.
 */
export function makeInstance(workspace: Workspace, routine: Routine, date: CalendarDate): void {
  const { write } = workspace;
  const { id, ...fields } = instanceOf(routine, date);
  const made = workspace.plans().find('task', { id });
  write.batch(() => {
    // One that nobody has touched may have been made before an edit of its routine arrived.
    if (made?.updatedAt === GENERATED_STAMP) write.update('task', made, fields);
    if (routine.lastGeneratedDate === date) return;
    write.generate('task', { id, ...fields });
    // Only ever forward, or devices on either side of midnight would undo each other for hours.
    if (date > (routine.lastGeneratedDate ?? '')) {
      write.update('routine', routine, { lastGeneratedDate: date });
    }
  });
}
