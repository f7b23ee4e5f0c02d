import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { factsLine } from '@/shared/ui/factsLine';
import { ListRow } from '@/shared/ui/ListRow';
import { doneShare } from '../model/taskLists';
import { tasksDuring } from '../model/tripTodos';

/** Sums up a trip's to-dos, and leads to them. */
export function TripTodosRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const todos = usePlans((plans) => plans.tasksForTrip(trip.id));
  const clashing = usePlans((plans) => tasksDuring(trip, plans.openTasks()).length);
  return (
    <ListRow
      icon="checkbox-marked-circle-outline"
      title="To-dos"
      subtitle={factsLine([
        clashing > 0 && {
          text: `${countOf(clashing, 'task')} due while you’re away`,
          tone: 'warn',
        },
      ])}
      value={todos.length > 0 ? `${doneShare(todos)} done` : 'None yet'}
      chevron
      onPress={onPress}
    />
  );
}
