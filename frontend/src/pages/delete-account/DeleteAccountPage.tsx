import { tripsOwnedBy } from '@dayfarer/core/premium';
import type { ReactNode } from 'react';
import { useAccountDeletion } from '@/features/privacy/model/useAccountDeletion';
import { DeletionFacts } from '@/features/privacy/ui/DeletionFacts';
import { useIsOnline, usePlans, useSyncOnOpen } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { StackScreen } from '@/shared/ui/StackScreen';

export function DeleteAccountPage(): ReactNode {
  const account = usePlans((plans) => plans.account);
  const isOnline = useIsOnline();
  const isLoadingTrips = usePlans((plans) => isOnline && !plans.hasPulled);
  const sharedTrips = usePlans((plans) =>
    tripsOwnedBy(account.id, plans.trips()).filter(({ memberIds }) => memberIds.length > 1)
  );
  const deletion = useAccountDeletion();
  useSyncOnOpen();

  const footer = (
    <>
      <ErrorBanner error={deletion.error} onRetry={deletion.start} />
      <Button
        variant="dangerFilled"
        label="Delete my account"
        loading={deletion.isPending || isLoadingTrips}
        onPress={deletion.start}
      />
    </>
  );
  return (
    <StackScreen title="Delete account" testID="privacy-deletion-screen" footer={footer}>
      <DeletionFacts account={account} sharedTrips={sharedTrips} />
    </StackScreen>
  );
}
