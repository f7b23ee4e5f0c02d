import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Spinner } from '@/shared/ui/Spinner';
import { StackScreen } from '@/shared/ui/StackScreen';

/** Replaces any screen of a trip that is loading or missing on this device. */
export function TripUnavailable({ status }: { status: 'loading' | 'missing' }): ReactNode {
  const showTrips = useShowTrips();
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
          action={{ label: 'See your trips', onPress: showTrips }}
        />
      )}
    </StackScreen>
  );
}
