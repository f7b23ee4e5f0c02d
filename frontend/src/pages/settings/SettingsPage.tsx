import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccountSettings } from '@/features/profile/ui/AccountSettings';
import { ReminderSettings } from '@/features/reminders/ui/ReminderSettings';
import { StackScreen } from '@/shared/ui/StackScreen';

export function SettingsPage(): ReactNode {
  return (
    <StackScreen title="Settings" testID="profile-settings-screen">
      <View className="gap-6 pt-2">
        <AccountSettings />
        <ReminderSettings />
      </View>
    </StackScreen>
  );
}
