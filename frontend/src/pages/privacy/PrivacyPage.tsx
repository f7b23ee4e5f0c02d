import type { ReactNode } from 'react';
import { AccountExportRow } from '@/features/export/ui/AccountExportRow';
import { DataCredits } from '@/features/privacy/ui/DataCredits';
import { PrivacyFacts } from '@/features/privacy/ui/PrivacyFacts';
import type { PageProps } from '@/shared/navigation/routes';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { StackScreen } from '@/shared/ui/StackScreen';

export function PrivacyPage({ navigation }: PageProps<'Privacy'>): ReactNode {
  return (
    <StackScreen title="Your data and privacy" testID="privacy-facts-screen">
      <PrivacyFacts />
      <SectionHeading title="Your choices" />
      <Card divided>
        <AccountExportRow onOpenSync={() => navigation.navigate('Sync')} />
        <ListRow
          icon="trash-can-outline"
          tone="bad"
          title="Delete account"
          chevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <DataCredits />
    </StackScreen>
  );
}
