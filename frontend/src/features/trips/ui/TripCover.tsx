import { dayCount, type CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDateRange } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { BackButton } from '@/shared/ui/BackButton';
import { classes } from '@/shared/ui/classes';
import { Cover } from '@/shared/ui/Cover';
import { Text } from '@/shared/ui/Text';

/** On a shorter screen the cover gives its room to the plan. */
const ROOMY_FROM_PX = 720;
const CLEAR_OF_SUN_LENGTH = 18;

interface TripCoverProps {
  trip: Trip;
  today: CalendarDate;
  destinationNames: readonly string[];
  photoUri?: string | null;
  /** Controls at the upper right. */
  children: ReactNode;
}

export function TripCover(props: TripCoverProps): ReactNode {
  const { trip, today, destinationNames, photoUri, children } = props;
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_FROM_PX;
  const route = destinationNames.join(', ');
  const facts = [
    formatDateRange(trip, today),
    countOf(dayCount(trip), 'day'),
    route !== trip.name && route,
  ];

  return (
    <Cover
      colorIndex={trip.colorIndex}
      photoUri={photoUri}
      sunless={!isRoomy || trip.name.length > CLEAR_OF_SUN_LENGTH}
      style={{ paddingTop: top }}
    >
      <View className={classes('justify-between', isRoomy ? 'min-h-[168px] py-3' : 'pb-2.5 pt-1')}>
        <View className="flex-row items-center justify-between pl-1 pr-2">
          <BackButton tone="white" />
          <View className="shrink flex-row items-center">{children}</View>
        </View>
        <View className="px-4">
          <Text role="heading" variant="heading" tone="white" numberOfLines={isRoomy ? 2 : 1}>
            {trip.name}
          </Text>
          <Text variant="secondary" tone="white" numberOfLines={1} className="py-0.5">
            {joinFacts(facts)}
          </Text>
        </View>
      </View>
    </Cover>
  );
}
