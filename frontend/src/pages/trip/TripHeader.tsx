import { byOrder } from '@dayfarer/core/order';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { useCoverPhoto } from '@/features/attachments/model/dayFiles';
import type { OpenTrip } from '@/features/trips/model/useTrip';
import { TripCover } from '@/features/trips/ui/TripCover';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { TripShareButton } from '../share/TripShareButton';
import { TripMenu } from './TripMenu';

export const TripHeader = memo(function TripHeader(open: OpenTrip): ReactNode {
  const { trip } = open;
  const today = useToday();
  const photoUri = useCoverPhoto(trip.id);
  const destinations = usePlans((plans) => plans.inTrip('destination', trip.id));
  const names = [...destinations].sort(byOrder).map(({ name }) => name);
  return (
    <TripCover trip={trip} today={today} photoUri={photoUri} destinationNames={[...new Set(names)]}>
      <LightStatusBar />
      <TripShareButton trip={trip} />
      <TripMenu {...open} />
    </TripCover>
  );
});

/** A component of its own, so that a change of focus does not re-render the cover. */
function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
