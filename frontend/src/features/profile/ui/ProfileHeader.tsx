import type { Account } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/shared/theme/largeText';
import { Avatar } from '@/shared/ui/Avatar';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';

export function ProfileHeader({ account }: { account: Account }): ReactNode {
  // Large text needs the pill's width for the email. The Subscription row also shows the plan.
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-4 pt-[30px]">
      <Avatar name={account.displayName} size={52} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {account.displayName}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {account.email}
        </Text>
      </View>
      {account.isPremium && !isLargeText && <Pill label="Premium" tint="brand" />}
    </View>
  );
}
