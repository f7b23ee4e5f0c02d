import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { useDeleteTrip } from '@/features/trips/model/useDeleteTrip';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { Button } from '@/shared/ui/Button';

interface DeleteTripButtonProps {
  trip: Trip;
  onLeaving?: () => void;
}

export function DeleteTripButton({ trip, onLeaving }: DeleteTripButtonProps): ReactNode {
  const showTrips = useShowTrips();
  const deleteTrip = useDeleteTrip(trip, () => {
    onLeaving?.();
    showTrips();
  });
  return <Button variant="danger" label="Delete trip" onPress={deleteTrip} className="mt-6" />;
}
