import type { ReactNode } from 'react';
import { SharedCosts } from '@/features/expenses/ui/SharedCosts';
import { useTrip } from '@/features/trips/model/useTrip';
import { TripUnavailable } from '@/features/trips/ui/TripUnavailable';
import type { PageProps } from '@/shared/navigation/routes';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { StackScreen } from '@/shared/ui/StackScreen';

export function SettleUpPage({ route }: PageProps<'SettleUp'>): ReactNode {
  const state = useTrip(route.params.tripId);
  const showTrips = useShowTrips();
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} onShowTrips={showTrips} />;
  }
  return (
    <StackScreen title="Settle up" testID="expenses-settle-screen">
      <SharedCosts trip={state.trip} canEdit={state.canEdit} />
    </StackScreen>
  );
}
