import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint } from './tones';

export interface InfoItemProps {
  icon: IconName;
  title: string;
  detail: string;
  tint?: Tint;
}

/** One point of an explanation. Unlike a row, it is never cut short. */
export function InfoItem({ icon, title, detail, tint }: InfoItemProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tint={tint} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </View>
  );
}
