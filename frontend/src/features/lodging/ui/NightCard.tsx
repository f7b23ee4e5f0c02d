import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LodgingEntry } from '../model/lodgingForm';
import { LodgingRow } from './LodgingRow';

interface NightCardProps {
  lodging: LodgingEntry;
  date: CalendarDate;
  onPress: (() => void) | undefined;
}

/** Where the night that begins on `date` is spent. */
export function NightCard({ lodging, date, onPress }: NightCardProps): ReactNode {
  const night = daysBetween(lodging.checkIn, date) + 1;
  const nights = daysBetween(lodging.checkIn, lodging.checkOut);
  return (
    <View className="mb-2 overflow-hidden rounded-card border border-dashed border-edge/50">
      <LodgingRow
        lodging={lodging}
        when={nights === 1 ? 'One night' : `Night ${night} of ${nights}`}
        onPress={onPress}
      />
    </View>
  );
}
