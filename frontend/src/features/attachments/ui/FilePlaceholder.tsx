import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

/** Takes the place of a preview. */
export function FilePlaceholder({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Icon name={icon} size={40} tone="quiet" />
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
