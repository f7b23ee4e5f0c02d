import { useState, type ReactNode } from 'react';
import { datesAround } from '@/features/tasks/model/tripTodos';
import { NewTaskSheet } from '@/features/tasks/ui/NewTaskSheet';
import { TripTodos } from '@/features/tasks/ui/TripTodos';
import type { PageProps } from '@/shared/navigation/routes';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { AddButton } from '@/shared/ui/AddButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Spinner } from '@/shared/ui/Spinner';
import { StackScreen } from '@/shared/ui/StackScreen';
import { useOpenTask } from '../task/useOpenTask';

export function TripTodosPage({ route }: PageProps<'TripTodos'>): ReactNode {
  const trip = usePlans((plans) => plans.find('trip', { id: route.params.tripId }));
  const hasPulled = usePlans((plans) => plans.hasPulled);
  const today = useToday();
  const openTask = useOpenTask();
  const [adding, setAdding] = useState(false);
  const add = (): void => setAdding(true);

  if (!trip) {
    return (
      <StackScreen title="Trip to-dos">
        {hasPulled ? (
          <EmptyState
            icon="bag-suitcase-off-outline"
            tint="neutral"
            title="This trip is gone"
            message="Its to-dos are still among your tasks, on their last dates."
          />
        ) : (
          <Spinner />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Trip to-dos"
      scroll={false}
      floating={<AddButton label="New to-do" onPress={add} />}
      testID="tasks-trip-screen"
    >
      <TripTodos trip={trip} today={today} onOpen={openTask} onAdd={add} />
      {adding && (
        <NewTaskSheet
          trip={trip}
          date={datesAround(trip, today).before ?? today}
          onClose={() => setAdding(false)}
        />
      )}
    </StackScreen>
  );
}
