import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { factsLine } from '@/shared/ui/factsLine';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { formatDoneCount } from '../model/taskLists';
import { tasksDuring } from '../model/tripTodos';

/** Sums up a trip's to-dos. From departure on, it takes room only while something is left to do. */
export function TripTodosRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const today = useToday();
  const todos = usePlans((plans) => plans.tasksForTrip(trip.id));
  const clashing = usePlans((plans) =>
    trip.endDate < today ? 0 : tasksDuring(trip, plans.openTasks()).length
  );
  if (trip.startDate <= today && clashing === 0 && todos.every(({ done }) => done)) return null;

  const summary = factsLine([
    todos.length > 0 && { text: `${formatDoneCount(todos)} done` },
    clashing > 0 && { text: `${countOf(clashing, 'task')} while away`, tone: 'warn' },
  ]);
  return (
    <Touchable
      onPress={onPress}
      className="mt-2 min-h-11 flex-row items-center gap-2 rounded-control bg-well px-3"
    >
      <Icon name="checkbox-marked-circle-outline" size={18} tone="quiet" />
      <Text variant="label">To-dos</Text>
      <Text variant="secondary" className="flex-1 text-right">
        {summary ?? 'None yet'}
      </Text>
      <Icon name="chevron-right" size={18} tone="quiet" />
    </Touchable>
  );
}
