import { hasRoomForTrip } from '@dayfarer/core/premium';
import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReceivedInvites } from '@/features/sharing/ui/ReceivedInvites';
import { tripListRows, type TripListRow } from '@/features/trips/model/tripList';
import { usePremiumGate } from '@/shared/premium/usePremiumGate';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { AddButton } from '@/shared/ui/AddButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ScreenList } from '@/shared/ui/ScreenList';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Spinner } from '@/shared/ui/Spinner';
import { TabScreen } from '@/shared/ui/TabScreen';
import { TripListCard } from './TripListCard';

const renderRow: ListRenderItem<TripListRow> = ({ item: row }) =>
  row.type === 'heading' ? (
    <SectionHeading title={row.title} first />
  ) : (
    <TripListCard trip={row.trip} />
  );

export function TripsPage(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const trips = usePlans((plans) => plans.trips());
  const rows = useMemo(() => tripListRows(trips, today), [trips, today]);
  const hasRoom = usePlans((plans) => hasRoomForTrip(plans.account, plans.trips()));
  const gate = usePremiumGate('trips');
  const openEditor = (): void => navigation.navigate('TripEditor');
  const addTrip = hasRoom ? openEditor : (): void => gate.runIfPremium(openEditor);

  return (
    <TabScreen
      title="Trips"
      scroll={false}
      floating={<AddButton label="Add trip" onPress={addTrip} testID="trips-list-add" />}
    >
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <ReceivedInvites onJoined={(tripId) => navigation.navigate('Trip', { tripId })} />
        }
        ListEmptyComponent={<NoTrips onAdd={addTrip} />}
      />
    </TabScreen>
  );
}

function NoTrips({ onAdd }: { onAdd: () => void }): ReactNode {
  const hasPulled = usePlans((plans) => plans.hasPulled);
  return (
    <View className="pt-20">
      {hasPulled ? (
        <EmptyState
          icon="bag-suitcase-outline"
          title="No trips yet"
          message="Keep the days, the packing and the costs of a trip in one place."
          action={{ label: 'Plan a trip', onPress: onAdd }}
        />
      ) : (
        <Spinner label="Loading your trips" />
      )}
    </View>
  );
}
