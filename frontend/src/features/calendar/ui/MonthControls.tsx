import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/ui/Chip';
import { IconButton } from '@/shared/ui/IconButton';

interface MonthControlsProps {
  onToday: () => void;
  onTurn: (months: number) => void;
}

export function MonthControls({ onToday, onTurn }: MonthControlsProps): ReactNode {
  return (
    <View className="-mr-2.5 flex-row items-center">
      <Chip label="Today" aria-label="Go to today" onPress={onToday} />
      <IconButton icon="chevron-left" label="Previous month" onPress={() => onTurn(-1)} />
      <IconButton icon="chevron-right" label="Next month" onPress={() => onTurn(1)} />
    </View>
  );
}
