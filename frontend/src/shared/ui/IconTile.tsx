import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './tones';

/** An icon on a rounded square, to lead a row. */
export const IconTile = memo(function IconTile({
  icon,
  tint = 'neutral',
}: {
  icon: IconName;
  tint?: Tint;
}): ReactNode {
  const { background, tone } = TINTS[tint];
  return (
    <View className={classes('h-9 w-9 items-center justify-center rounded-control', background)}>
      <Icon name={icon} size={20} tone={tone} />
    </View>
  );
});
