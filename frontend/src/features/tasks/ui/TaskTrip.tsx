import type { Task } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { formatDateRange } from '@/shared/format/dates';
import { usePlans, useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { PickerField } from '@/shared/ui/PickerField';
import { moveTasks } from '../model/taskEdits';
import { linkTo } from '../model/tripTodos';
import { LeadField } from './LeadField';

/** Makes a task a to-do of a trip. With no trip ahead it shows nothing. */
export function TaskTrip({ task }: { task: Task }): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const trips = usePlans((plans) => plans.trips())
    .filter(({ id, endDate }) => endDate >= today || id === task.forTripId)
    .sort((a, b) => compareText(a.startDate, b.startDate));
  const trip = trips.find(({ id }) => id === task.forTripId);
  if (task.routineId || trips.length === 0) return null;

  function link(tripId: string | null): void {
    const chosen = trips.find(({ id }) => id === tripId);
    workspace.write.update('task', task, linkTo(chosen, task.dueDate));
  }

  return (
    <>
      <PickerField
        label="Trip"
        placeholder="Not for a trip"
        icon="bag-suitcase-outline"
        options={trips.map((each) => ({
          value: each.id,
          label: each.name,
          detail: formatDateRange(each, today),
        }))}
        value={trip?.id}
        onChange={link}
        onClear={() => link(null)}
      />
      {trip && (
        <LeadField
          trip={trip}
          dueDate={task.dueDate}
          hint="It moves when the trip moves. Only you see it."
          onChange={(date) => moveTasks(workspace, [task], date)}
        />
      )}
    </>
  );
}
