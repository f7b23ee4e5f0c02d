import { addMonths, type CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/ui/Chip';
import { IconButton } from '@/shared/ui/IconButton';
import { monthOf } from '../model/months';

interface MonthControlsProps {
  selected: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthControls({ selected, today, onSelect }: MonthControlsProps): ReactNode {
  function turn(months: number): void {
    const month = addMonths(monthOf(selected), months);
    onSelect(month === monthOf(today) ? today : month);
  }

  return (
    <View className="-mr-2.5 flex-row items-center">
      <Chip label="Today" aria-label="Go to today" onPress={() => onSelect(today)} />
      <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
      <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
    </View>
  );
}
