import type { ReactNode } from 'react';
import { SharedCosts } from '@/features/expenses/ui/SharedCosts';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TripUnavailable } from '../trip/TripUnavailable';

export function SettleUpPage({ route }: PageProps<'SettleUp'>): ReactNode {
  const state = useTrip(route.params.tripId);
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }
  return (
    <StackScreen title="Settle up" testID="expenses-settle-screen">
      <SharedCosts trip={state.trip} canEdit={state.canEdit} />
    </StackScreen>
  );
}
