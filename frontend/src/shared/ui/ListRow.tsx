import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../theme/largeText';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  /** A line of secondary text, which may hold icons and other text. */
  subtitle?: ReactNode;
  icon?: IconName;
  /** Decoration before the title, such as a time or an avatar. */
  leading?: ReactNode;
  /** Moves `leading` above the title when the text is large. */
  stacksLeading?: boolean;
  /** Quiet text at the right, or below the title when the text is large. */
  value?: string;
  /** Decoration at the right, such as a pill or an amount. */
  trailing?: ReactNode;
  chevron?: boolean;
  tone?: Tone;
  strong?: boolean;
  done?: boolean;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Controls sit beside the pressable part, so that none is nested in another. */
  startControl?: ReactNode;
  endControl?: ReactNode;
  disabled?: boolean;
  'aria-label'?: string;
  className?: string;
  testID?: string;
}

export function ListRow({
  onPress,
  startControl,
  endControl,
  disabled,
  'aria-label': label,
  className,
  testID,
  ...content
}: ListRowProps): ReactNode {
  const layout = classes(
    'min-h-[54px] flex-1 flex-row items-center gap-3 self-stretch py-2.5',
    startControl ? 'pl-0.5' : 'pl-3.5',
    endControl ? 'pr-0.5' : 'pr-3.5',
    disabled && 'opacity-50'
  );
  return (
    <View
      testID={testID}
      className={classes(
        'flex-row items-center',
        !!startControl && 'pl-1',
        !!endControl && 'pr-1',
        className
      )}
    >
      {startControl}
      {onPress ? (
        <Touchable
          feedback="fill"
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          className={layout}
        >
          <RowContent {...content} />
        </Touchable>
      ) : (
        <View className={layout}>
          <RowContent {...content} />
        </View>
      )}
      {endControl}
    </View>
  );
}

function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, icon, leading, value, trailing, chevron, tone, strong, done } = props;
  const isLargeText = useIsLargeText();
  const isLeadingStacked = isLargeText && props.stacksLeading;
  const maxLines = isLargeText ? undefined : 3;
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'quiet'} />}
      {!isLeadingStacked && leading}
      <View className="flex-1">
        {isLeadingStacked && leading}
        <Text
          numberOfLines={maxLines}
          tone={done ? 'quiet' : tone}
          weight={strong ? 'semibold' : 'regular'}
          className={classes(done && 'line-through')}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" numberOfLines={maxLines}>
            {subtitle}
          </Text>
        )}
        {isLargeText && !!value && <Text variant="secondary">{value}</Text>}
      </View>
      {!isLargeText && !!value && (
        <Text variant="secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon name="chevron-right" size={20} tone="quiet" />}
    </>
  );
}
