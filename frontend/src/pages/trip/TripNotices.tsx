import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReadOnlyBanner } from '@/features/premium/ui/ReadOnlyBanner';
import { useIsTripRefused, type OpenTrip } from '@/features/trips/model/useTrip';
import { Banner } from '@/shared/ui/Banner';

/** What holds for the whole trip, above its tabs. */
export function TripNotices({ trip, isOwner }: OpenTrip): ReactNode {
  const navigation = useNavigation();
  const isRefused = useIsTripRefused(trip.id);
  if (trip.readOnly) {
    const renew = (): void => navigation.navigate('Paywall', { perk: 'trips' });
    return <ReadOnlyBanner isOwner={isOwner} onRenew={renew} className="mx-4 mt-3" />;
  }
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
