import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { TINTS, type Tint, type Tone } from './tones';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws the icon smaller, on a disc. */
  tint?: Tint;
  size?: number;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  tone,
  tint,
  size,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...props}
      aria-label={label}
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-40',
        className
      )}
    >
      {tint ? (
        <View className={classes('rounded-full p-[5px]', TINTS[tint].background)}>
          <Icon name={icon} size={size ?? 18} tone={TINTS[tint].tone} />
        </View>
      ) : (
        <Icon name={icon} size={size ?? 24} tone={tone} />
      )}
    </Touchable>
  );
});
