import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../theme/largeText';
import type { Action } from './action';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TINTS, type Tint } from './tones';

interface BannerProps {
  message: string;
  icon?: IconName;
  tint?: Tint;
  action?: Action;
  className?: string;
  testID?: string;
}

export function Banner({
  message,
  icon,
  tint = 'neutral',
  action,
  className,
  testID,
}: BannerProps): ReactNode {
  const { background, tone } = TINTS[tint];
  const isUrgent = tint === 'bad' || tint === 'warn';
  const isLargeText = useIsLargeText();
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      testID={testID}
      className={classes(
        'min-h-11 flex-row items-center gap-2 rounded-control p-3',
        background,
        className
      )}
    >
      <Icon
        name={icon ?? (isUrgent ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        tone={tone}
      />
      <View
        className={classes('flex-1 gap-2', isLargeText ? 'items-start' : 'flex-row items-center')}
      >
        <Text variant="secondary" tone={tone} className={classes(!isLargeText && 'flex-1')}>
          {message}
        </Text>
        {action && <TextLink {...action} tone={tint === 'neutral' ? 'brandText' : tone} />}
      </View>
    </View>
  );
}
