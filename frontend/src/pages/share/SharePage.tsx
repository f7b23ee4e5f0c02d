import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { InviteForm } from '@/features/sharing/ui/InviteForm';
import { MemberList } from '@/features/sharing/ui/MemberList';
import { PendingInvites } from '@/features/sharing/ui/PendingInvites';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TripUnavailable } from '../trip/TripUnavailable';
import { useLeaving } from './useLeaving';

const WHO_DOES_WHAT =
  'Everyone edits the itinerary, lodging, packing, expenses, files and journal. The rest is the owner’s. Nobody sees your tasks or routines.';

export function SharePage({ route }: PageProps<'Share'>): ReactNode {
  const state = useTrip(route.params.tripId);
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }

  const { trip, isOwner } = state;
  return (
    <StackScreen
      title={isOwner ? `Share “${trip.name}”` : trip.name}
      testID="sharing-share-screen"
      footer={!isOwner && <LeaveButton trip={trip} />}
    >
      {isOwner && <InviteForm trip={trip} />}
      <MemberList trip={trip} />
      {isOwner && <PendingInvites trip={trip} />}
      <Banner icon="shield-account-outline" message={WHO_DOES_WHAT} className="mt-5" />
    </StackScreen>
  );
}

function LeaveButton({ trip }: { trip: Trip }): ReactNode {
  const leave = useLeaving(trip);
  return <Button variant="danger" icon="exit-to-app" label="Leave trip" onPress={leave} />;
}
