import { tripsOwnedBy } from '@dayfarer/core/premium';
import type { ReactNode } from 'react';
import { useIsExportingAccount } from '@/features/export/model/useExports';
import { AccountExportRow } from '@/features/export/ui/AccountExportRow';
import { useAccountDeletion } from '@/features/privacy/model/useAccountDeletion';
import { DeletionFacts } from '@/features/privacy/ui/DeletionFacts';
import type { PageProps } from '@/shared/navigation/routes';
import { useIsOnline, usePlans, useSyncOnOpen } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { StackScreen } from '@/shared/ui/StackScreen';

export function DeleteAccountPage({ navigation }: PageProps<'DeleteAccount'>): ReactNode {
  const account = usePlans((plans) => plans.account);
  const isOnline = useIsOnline();
  const isLoadingTrips = usePlans((plans) => isOnline && !plans.hasPulled);
  const sharedTrips = usePlans((plans) =>
    tripsOwnedBy(account.id, plans.trips()).filter(({ memberIds }) => memberIds.length > 1)
  );
  const deletion = useAccountDeletion(sharedTrips);
  const isExporting = useIsExportingAccount();
  useSyncOnOpen();

  const footer = (
    <>
      <ErrorBanner error={deletion.error} onRetry={deletion.start} />
      <Button
        variant="dangerFilled"
        label="Delete my account"
        loading={deletion.isPending || isLoadingTrips}
        disabled={isExporting}
        onPress={deletion.start}
      />
    </>
  );
  return (
    <StackScreen title="Delete account" testID="privacy-deletion-screen" footer={footer}>
      <SectionHeading title="Keep a copy first" first />
      <Card divided className="mb-4">
        <AccountExportRow onOpenSync={() => navigation.navigate('Sync')} />
      </Card>
      <DeletionFacts account={account} sharedTrips={sharedTrips} />
    </StackScreen>
  );
}
