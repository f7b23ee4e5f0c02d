import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** `bad` for something that failed. */
  tint?: Tint;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tint = 'brand',
  testID,
}: EmptyStateProps): ReactNode {
  const { background, tone } = TINTS[tint];
  return (
    <View testID={testID} className="grow items-center justify-center px-4 py-8">
      <View
        className={classes(
          'h-[72px] w-[72px] items-center justify-center rounded-full',
          background
        )}
      >
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="section" className="mt-4 max-w-full text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="quiet" className="mt-1 max-w-72 text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="tonal" className="mt-5 max-w-full" />}
    </View>
  );
}
