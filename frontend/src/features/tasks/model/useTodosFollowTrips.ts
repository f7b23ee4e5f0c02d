import { useEffect } from 'react';
import { usePlans, useWorkspace } from '@/shared/sync';
import { followTrips } from './tripTodos';

export function useTodosFollowTrips(): void {
  const workspace = useWorkspace();
  const sources = usePlans((plans) =>
    plans.trips().flatMap((trip) => [trip.startDate, plans.tasksForTrip(trip.id)])
  );
  useEffect(() => followTrips(workspace), [workspace, sources]);
}
