import type { ReactNode } from 'react';
import { DestinationsSummary } from '@/features/destinations/ui/DestinationsSection';
import { useLodgingActions } from '@/features/lodging/model/useLodgingActions';
import { LodgingSection } from '@/features/lodging/ui/LodgingSection';
import type { OpenTrip } from '@/features/trips/model/useTrip';
import { TripFacts } from '@/features/trips/ui/TripFacts';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Banner } from '@/shared/ui/Banner';
import { StackScreen } from '@/shared/ui/StackScreen';
import { DeleteTripButton } from './DeleteTripButton';

const FOR_COLLABORATOR = 'You can edit the lodging. Only the trip’s owner can change the rest.';
const FOR_READ_ONLY = 'This trip is read-only, so nothing here can be changed.';

/** Takes the editor's place for a collaborator, and on a read-only trip. */
export function TripDetails({ trip, isOwner, canEdit }: OpenTrip): ReactNode {
  const today = useToday();
  const lodgingActions = useLodgingActions(trip.id);
  const destinations = usePlans((plans) => plans.inTrip('destination', trip.id));
  const lodgings = usePlans((plans) => plans.inTrip('lodging', trip.id));
  return (
    <StackScreen title="Trip details">
      <Banner
        icon="lock-outline"
        message={canEdit ? FOR_COLLABORATOR : FOR_READ_ONLY}
        className="mb-3 mt-1"
      />
      <TripFacts trip={trip} today={today} />
      <DestinationsSummary dates={trip} destinations={destinations} />
      <LodgingSection
        tripId={trip.id}
        dates={trip}
        today={today}
        lodgings={lodgings}
        actions={canEdit ? lodgingActions : null}
      />
      {isOwner && <DeleteTripButton trip={trip} />}
    </StackScreen>
  );
}
