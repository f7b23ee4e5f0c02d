import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlanName } from '@/features/premium/model/useOffer';
import { useSignOut } from '@/features/profile/model/useSignOut';
import { ProfileHeader } from '@/features/profile/ui/ProfileHeader';
import { ProgressCard } from '@/features/progress/ui/ProgressCard';
import { useSyncStatus } from '@/features/sync-status/model/useSyncStatus';
import { useUnsentCounts } from '@/features/sync-status/model/useUnsentCounts';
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
  const planName = usePlanName();
  const sync = useSyncStatus();
  const signOut = useSignOut(useUnsentCounts());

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
            icon="crown-outline"
            title="Subscription"
            value={planName}
            chevron
            onPress={() => navigation.navigate('Subscription')}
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
          <ListRow
            icon="lifebuoy"
            title="Support"
            chevron
            onPress={() => navigation.navigate('Support')}
          />
          <ListRow
            icon="shield-account-outline"
            title="Your data and privacy"
            chevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <View className="flex-row flex-wrap gap-3">
          <Button variant="outlined" label="Sign out" className="grow-[2]" onPress={signOut} />
          <Button
            variant="danger"
            label="Delete account"
            className="grow"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </View>
    </Screen>
  );
}
