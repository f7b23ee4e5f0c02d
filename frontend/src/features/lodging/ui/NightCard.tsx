import type { CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DirectionsButton } from '@/shared/maps/DirectionsButton';
import type { LodgingEntry } from '../model/lodgingForm';
import { LodgingRow } from './LodgingRow';
import { nightLabel, stayLabel } from './stayLabels';

interface NightCardProps {
  lodging: LodgingEntry;
  /** The date on which the night begins, or null under Unscheduled. */
  date: CalendarDate | null;
  onPress: (() => void) | undefined;
}

export function NightCard({ lodging, date, onPress }: NightCardProps): ReactNode {
  const { name, address, checkIn } = lodging;
  return (
    <View className="mb-2 overflow-hidden rounded-card border border-dashed border-edge/50">
      <LodgingRow
        lodging={lodging}
        when={date ? nightLabel(lodging, date) : stayLabel(lodging)}
        showsCode={date === null || date === checkIn}
        endControl={<DirectionsButton to={{ text: address || name }} />}
        onPress={onPress}
      />
    </View>
  );
}
