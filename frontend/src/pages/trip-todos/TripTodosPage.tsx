import { useState, type ReactNode } from 'react';
import { datesAround } from '@/features/tasks/model/tripTodos';
import { NewTaskSheet } from '@/features/tasks/ui/NewTaskSheet';
import { TripTodos } from '@/features/tasks/ui/TripTodos';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { useToday } from '@/shared/time/useToday';
import { AddButton } from '@/shared/ui/AddButton';
import { StackScreen } from '@/shared/ui/StackScreen';
import { useOpenTask } from '../task/useOpenTask';
import { TripUnavailable } from '../trip/TripUnavailable';

export function TripTodosPage({ route }: PageProps<'TripTodos'>): ReactNode {
  const state = useTrip(route.params.tripId);
  const today = useToday();
  const openTask = useOpenTask();
  const [adding, setAdding] = useState(false);
  const add = (): void => setAdding(true);

  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }

  const { trip } = state;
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
