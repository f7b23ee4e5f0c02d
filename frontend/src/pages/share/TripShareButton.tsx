import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ShareControls } from '@/features/sharing/ui/ShareControls';
import { usePremiumGate } from '@/shared/premium/usePremiumGate';

/** Starting to share needs Premium. Seeing who is on a shared trip never does. */
export function TripShareButton({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const gate = usePremiumGate('sharing', trip);
  const open = (): void => navigation.navigate('Share', { tripId: trip.id });
  const isShared = trip.memberIds.length > 1;
  return <ShareControls trip={trip} onPress={isShared ? open : () => gate.runIfPremium(open)} />;
}
