import type { Trip } from '@dayfarer/core/records';
import { useLeaveTrip } from '@/features/sharing/model/membership';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { useNotSynced } from '@/shared/sync';

/** Leaves a trip for the list of trips, after a warning if some work in it cannot be sent. */
export function useLeaving(trip: Trip): () => Promise<void> {
  const refused = useNotSynced().find(({ tripId }) => tripId === trip.id);
  return useLeaveTrip(trip, refused?.changes.length ?? 0, useShowTrips());
}
