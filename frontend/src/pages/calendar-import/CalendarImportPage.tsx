import type { CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { CalendarImporter } from '@/features/calendar-import/ui/CalendarImporter';
import { IMPORT_TITLE } from '@/features/calendar-import/ui/entryText';
import { ReadOnlyBanner } from '@/features/premium/ui/ReadOnlyBanner';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { EmptyState } from '@/shared/ui/EmptyState';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TripUnavailable } from '../trip/TripUnavailable';

export function CalendarImportPage({ route, navigation }: PageProps<'CalendarImport'>): ReactNode {
  const { tripId } = route.params;
  const state = useTrip(tripId);
  const showItinerary = (date?: CalendarDate): void =>
    navigation.popTo('Trip', { tripId, tab: 'itinerary', date });
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }
  if (!state.canEdit) {
    return (
      <StackScreen title={IMPORT_TITLE}>
        <ReadOnlyBanner
          isOwner={state.isOwner}
          onRenew={() => navigation.navigate('Paywall', { perk: 'trips' })}
        />
        <EmptyState
          tint="neutral"
          icon="calendar-lock-outline"
          title="Nothing can be added to this trip"
          message="You can still read, print and export it."
          action={{ label: 'Back to the trip', onPress: () => showItinerary() }}
        />
      </StackScreen>
    );
  }
  return <CalendarImporter trip={state.trip} onDone={showItinerary} />;
}
