import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { classes } from './classes';
import { Text } from './Text';
import { TextLink } from './TextLink';
import type { Tone } from './tones';

interface SectionHeadingProps {
  title: string;
  tone?: Tone;
  /** Quiet text at the right, such as a count. */
  detail?: string;
  action?: Action;
  /** Drops the room above, at the top of a screen. */
  first?: boolean;
}

export const SectionHeading = memo(function SectionHeading({
  title,
  tone,
  detail,
  action,
  first,
}: SectionHeadingProps): ReactNode {
  return (
    <View className={classes('flex-row items-center gap-3 pb-2', first ? 'pt-1' : 'pt-5')}>
      <Text role="heading" aria-level={2} variant="section" tone={tone} className="flex-1">
        {title}
      </Text>
      {!!detail && <Text variant="secondary">{detail}</Text>}
      {action && <TextLink {...action} />}
    </View>
  );
});
