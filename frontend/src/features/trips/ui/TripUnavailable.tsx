import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Spinner } from '@/shared/ui/Spinner';
import { StackScreen } from '@/shared/ui/StackScreen';

interface TripUnavailableProps {
  status: 'loading' | 'missing';
  onShowTrips: () => void;
}

/** Stands in for any screen of a trip that this device does not have. */
export function TripUnavailable({ status, onShowTrips }: TripUnavailableProps): ReactNode {
  return (
    <StackScreen title="Trip">
      {status === 'loading' ? (
        <View className="grow justify-center">
          <Spinner label="Loading the trip" />
        </View>
      ) : (
        <EmptyState
          icon="map-marker-question-outline"
          tint="neutral"
          title="This trip isn’t here"
          message="It was deleted, or it is not shared with you."
          action={{ label: 'See your trips', onPress: onShowTrips }}
        />
      )}
    </StackScreen>
  );
}
