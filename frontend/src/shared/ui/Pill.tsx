import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tones';

interface PillProps {
  label: string;
  icon?: IconName;
  tint?: Tint;
  className?: string;
  testID?: string;
}

/** A status or a count. For something to press, use a chip. */
export const Pill = memo(function Pill({
  label,
  icon,
  tint = 'neutral',
  className,
  testID,
}: PillProps): ReactNode {
  const { background, tone } = TINTS[tint];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[5px]',
        background,
        className
      )}
    >
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="pill" tone={tone} numberOfLines={1} className="shrink" testID={testID}>
        {label}
      </Text>
    </View>
  );
});
