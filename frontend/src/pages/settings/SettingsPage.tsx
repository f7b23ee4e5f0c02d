import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccountExportRow } from '@/features/export/ui/AccountExportRow';
import { ProfileFields } from '@/features/profile/ui/ProfileFields';
import { ReminderSettings } from '@/features/reminders/ui/ReminderSettings';
import type { PageProps } from '@/shared/navigation/routes';
import { Card } from '@/shared/ui/Card';
import { Field } from '@/shared/ui/Field';
import { StackScreen } from '@/shared/ui/StackScreen';

export function SettingsPage({ navigation }: PageProps<'Settings'>): ReactNode {
  return (
    <StackScreen title="Settings" testID="profile-settings-screen">
      <View className="gap-6 pt-2">
        <ProfileFields />
        <ReminderSettings />
        <Field label="Your data">
          <Card divided>
            <AccountExportRow onOpenSync={() => navigation.navigate('Sync')} />
          </Card>
        </Field>
      </View>
    </StackScreen>
  );
}
