import { spendingOf } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { useCoverPhoto } from '@/features/attachments/model/dayFiles';
import { useIsTripRefused, useTrip } from '@/features/trips/model/useTrip';
import { TripOverviewCard } from '@/features/trips/ui/TripOverviewCard';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';

export const TripListCard = memo(function TripListCard({ trip }: { trip: Trip }): ReactNode {
  const { id, homeCurrency } = trip;
  const navigation = useNavigation();
  const today = useToday();
  const photoUri = useCoverPhoto(id);
  const isRefused = useIsTripRefused(id);
  const { status } = useTrip(id);
  const expenses = usePlans((plans) => plans.inTrip('expense', id));
  const spending = useMemo(() => spendingOf(expenses, homeCurrency), [expenses, homeCurrency]);
  return (
    <TripOverviewCard
      trip={trip}
      today={today}
      photoUri={photoUri}
      spending={status === 'ready' ? spending : null}
      isRefused={isRefused}
      onPress={() => navigation.navigate('Trip', { tripId: id })}
    />
  );
});
