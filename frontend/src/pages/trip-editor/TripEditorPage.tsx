import type { ReactNode } from 'react';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { TripUnavailable } from '../trip/TripUnavailable';
import { TripDetails } from './TripDetails';
import { TripEditor } from './TripEditor';

export function TripEditorPage({ route }: PageProps<'TripEditor'>): ReactNode {
  const tripId = route.params?.tripId;
  return tripId ? <SavedTrip key={tripId} tripId={tripId} /> : <TripEditor />;
}

function SavedTrip({ tripId }: { tripId: string }): ReactNode {
  const state = useTrip(tripId);
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }
  return state.isOwner && state.canEdit ? (
    <TripEditor trip={state.trip} />
  ) : (
    <TripDetails {...state} />
  );
}
