import type { Trip } from '@dayfarer/core/records';
import { useLeaveTrip } from '@/features/sharing/model/membership';
import { useUnsentFiles } from '@/shared/files';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { useNotSynced } from '@/shared/sync';

/** Leaves a trip for the list of trips, after a warning if some work in it has not been sent. */
export function useLeaving(trip: Trip): () => Promise<void> {
  const hasRefusedChanges = useNotSynced().some(({ tripId }) => tripId === trip.id);
  const hasUnsentFiles = useUnsentFiles().some(({ record }) => record.tripId === trip.id);
  return useLeaveTrip(trip, hasRefusedChanges || hasUnsentFiles, useShowTrips());
}
