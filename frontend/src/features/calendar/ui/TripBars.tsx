import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { formatDateRange } from '@/shared/format/dates';
import { tripColor } from '@/shared/theme/tripColor';
import { classes } from '@/shared/ui/classes';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { Bar } from '../model/months';

interface TripBarsProps {
  /** One row of a week, from left to right. */
  bars: readonly Bar<Trip>[];
  onOpenTrip: (tripId: string) => void;
}

const widthOf = (days: number): DimensionValue => `${(days * 100) / 7}%`;

export function TripBars({ bars, onOpenTrip }: TripBarsProps): ReactNode {
  return (
    <View className="flex-row">
      {bars.map(({ trip, column, length, startsHere, endsHere }, index) => {
        const before = bars[index - 1];
        const gap = column - (before ? before.column + before.length : 0);
        return (
          <Touchable
            key={trip.id}
            aria-label={`${trip.name}, ${formatDateRange(trip)}`}
            onPress={() => onOpenTrip(trip.id)}
            style={{ marginLeft: widthOf(gap), width: widthOf(length) }}
            className="pb-1"
          >
            <View
              style={{ backgroundColor: tripColor(trip.colorIndex).base }}
              className={classes(
                'py-[3px] pl-2.5 pr-1',
                startsHere && 'ml-px rounded-l-full',
                endsHere && 'mr-px rounded-r-full'
              )}
            >
              <Text variant="pill" tone="white" numberOfLines={1}>
                {trip.name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
