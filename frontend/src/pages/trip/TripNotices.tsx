import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsTripRefused, type OpenTrip } from '@/features/trips/model/useTrip';
import { Banner } from '@/shared/ui/Banner';

/** What holds for the whole trip, above its tabs. */
export function TripNotices({ trip }: OpenTrip): ReactNode {
  const navigation = useNavigation();
  const isRefused = useIsTripRefused(trip.id);
  if (!isRefused) return null;
  return (
    <Banner
      tint="warn"
      icon="cloud-alert-outline"
      message="Not synced. This trip is only on this device."
      action={{ label: 'See why', onPress: () => navigation.navigate('Sync') }}
      className="mx-4 mt-3"
    />
  );
}
