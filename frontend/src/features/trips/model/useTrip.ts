import type { Trip } from '@dayfarer/core/records';
import { phaseOf } from '@dayfarer/core/trips';
import { useLocalState, usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';

export interface OpenTrip {
  trip: Trip;
  isOwner: boolean;
  /** Whether the trip's contents can be edited. Its own fields also need `isOwner`. */
  canEdit: boolean;
}

type TripState = { status: 'loading' | 'missing' } | ({ status: 'ready' } & OpenTrip);

/** Ready once its contents are: after a first pull ends, or a past trip's records are read. */
export function useTrip(tripId: string): TripState {
  const today = useToday();
  return usePlans((plans): TripState => {
    const trip = plans.find('trip', { id: tripId });
    if (!trip) return { status: plans.hasPulled ? 'missing' : 'loading' };
    if (!plans.hasPulled && plans.isOnServer('trip', trip)) return { status: 'loading' };
    if (!plans.hasHistory && phaseOf(trip, today) === 'past') return { status: 'loading' };
    const isOwner = trip.ownerId === plans.account.id;
    return { status: 'ready', trip, isOwner, canEdit: !trip.readOnly };
  });
}

/** True for a trip that the server would not take, and that only this device has. */
export function useIsTripRefused(tripId: string): boolean {
  return useLocalState(
    ({ plans, refused }) =>
      !plans.isOnServer('trip', { id: tripId }) &&
      refused.some(({ change }) => change.kind === 'trip' && change.id === tripId)
  );
}
