import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PreviewProps } from '@/shared/ai/previewProps';
import type { TripTab } from '@/shared/navigation/routes';
import { EmptyState } from '@/shared/ui/EmptyState';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TripUnavailable } from '../trip/TripUnavailable';

interface SuggestionFrameProps {
  tripId: string;
  /** Where the suggestions go. */
  tab: TripTab;
  children: (props: PreviewProps) => ReactNode;
}

/** Opens an AI tool's preview, for a trip that is there and can be edited. */
export function SuggestionFrame({ tripId, tab, children }: SuggestionFrameProps): ReactNode {
  const navigation = useNavigation();
  const state = useTrip(tripId);
  const onLeave = (): void =>
    navigation.dispatch(StackActions.popTo('Trip', { tripId, tab }, { merge: true }));

  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }
  const { trip, canEdit } = state;
  if (!canEdit) {
    return (
      <StackScreen title={trip.name}>
        <EmptyState
          icon="lock-outline"
          tint="neutral"
          title="This trip is read-only"
          message="Nothing can be added to it until its owner has Premium again."
          action={{ label: 'Open the trip', onPress: onLeave }}
        />
      </StackScreen>
    );
  }
  // A result is made for the trip's dates, so it starts afresh if someone moves them meanwhile.
  return (
    <Fragment key={`${trip.startDate} ${trip.endDate}`}>{children({ trip, onLeave })}</Fragment>
  );
}
