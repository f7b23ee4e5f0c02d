import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSignOut } from '@/features/profile/model/useSignOut';
import { ProfileHeader } from '@/features/profile/ui/ProfileHeader';
import { ProgressCard } from '@/features/progress/ui/ProgressCard';
import { useSyncStatus, useUnsentCount } from '@/features/sync-status/model/useSyncStatus';
import { usePlans } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';

export function ProfilePage(): ReactNode {
  const navigation = useNavigation();
  const account = usePlans((plans) => plans.account);
  const activeRoutines = usePlans(
    (plans) => plans.routines().filter(({ paused }) => !paused).length
  );
  const sync = useSyncStatus();
  const signOut = useSignOut(useUnsentCount());

  return (
    <Screen header={<ProfileHeader account={account} />} testID="profile-home-screen">
      <View className="gap-3">
        <ProgressCard />
        <Card divided>
          <ListRow
            icon="repeat"
            title="Routines"
            value={activeRoutines > 0 ? `${activeRoutines} active` : undefined}
            chevron
            onPress={() => navigation.navigate('Routines')}
          />
          <ListRow
            icon={sync.icon}
            title="Sync"
            value={sync.label}
            chevron
            onPress={() => navigation.navigate('Sync')}
          />
          <ListRow
            icon="cog-outline"
            title="Settings"
            chevron
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
        <Button variant="outlined" label="Sign out" onPress={signOut} />
      </View>
    </Screen>
  );
}
