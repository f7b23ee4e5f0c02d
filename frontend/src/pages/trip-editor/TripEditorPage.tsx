import type { ReactNode } from 'react';
import { useTrip } from '@/features/trips/model/useTrip';
import { TripUnavailable } from '@/features/trips/ui/TripUnavailable';
import type { PageProps } from '@/shared/navigation/routes';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { TripDetails } from './TripDetails';
import { TripEditor } from './TripEditor';

export function TripEditorPage({ route }: PageProps<'TripEditor'>): ReactNode {
  const tripId = route.params?.tripId;
  return tripId ? <SavedTrip key={tripId} tripId={tripId} /> : <TripEditor />;
}

function SavedTrip({ tripId }: { tripId: string }): ReactNode {
  const state = useTrip(tripId);
  const showTrips = useShowTrips();
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} onShowTrips={showTrips} />;
  }
  return state.isOwner && state.canEdit ? (
    <TripEditor trip={state.trip} />
  ) : (
    <TripDetails {...state} />
  );
}
