import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../theme/largeText';
import { Text } from './Text';

interface DayHeadingProps {
  /** "Day 2". */
  title: string;
  /** "Fri, Apr 16 · Kyoto". */
  subtitle?: string;
  /** "3 stops". */
  detail?: string;
}

export const DayHeading = memo(function DayHeading({
  title,
  subtitle,
  detail,
}: DayHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="pb-2 pt-4">
      <View className="flex-row items-center gap-2">
        <View className="h-[18px] w-1 rounded-full bg-brand" />
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={1} className="flex-1 pt-0.5">
          {!isLargeText && subtitle}
        </Text>
        {!!detail && (
          <Text variant="secondary" className="pt-0.5">
            {detail}
          </Text>
        )}
      </View>
      {isLargeText && !!subtitle && (
        <Text variant="secondary" className="pl-3">
          {subtitle}
        </Text>
      )}
    </View>
  );
});
