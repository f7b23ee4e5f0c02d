import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';

const COLLAPSED_COUNT = 2;

/** A result's notices, such as a fallback that was used. A long list starts collapsed. */
export function Notices({ notices }: { notices: readonly string[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notices.length === 0) return null;

  // The link is as tall as one notice, so hiding just one would save no space.
  const isCollapsed = !isExpanded && notices.length > COLLAPSED_COUNT + 1;
  const visibleNotices = isCollapsed ? notices.slice(0, COLLAPSED_COUNT) : notices;
  return (
    <View className="mt-2 flex-row gap-2 rounded-control bg-well p-3">
      <Icon name="information-outline" size={18} />
      <View className="flex-1 items-start gap-2">
        {visibleNotices.map((notice) => (
          <Text key={notice} variant="secondary" tone="text">
            {notice}
          </Text>
        ))}
        {isCollapsed && (
          <TextLink
            label={`Show ${notices.length - COLLAPSED_COUNT} more notes`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}
