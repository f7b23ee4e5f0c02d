import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDistance } from '@/shared/format/numbers';
import { Text } from './Text';

/** The dotted line that joins two stop cards, with the distance between them. */
export function StopConnector({ km }: { km: number }): ReactNode {
  return (
    <View className="min-h-[23px] flex-row items-center gap-2.5 pl-8">
      {/* Phones dot only a whole border, so this shows one side of a box. */}
      <View className="w-0.5 self-stretch overflow-hidden">
        <View className="-my-0.5 w-2 flex-1 border-2 border-dotted border-edge" />
      </View>
      <Text variant="pill" weight="regular" tone="quiet">
        {formatDistance(km)}
      </Text>
    </View>
  );
}
