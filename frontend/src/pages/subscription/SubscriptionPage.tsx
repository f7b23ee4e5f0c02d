import { LIMITS } from '@dayfarer/core/limits';
import { tripsOwnedBy } from '@dayfarer/core/premium';
import type { ReactNode } from 'react';
import { usePlanName } from '@/features/premium/model/useOffer';
import { PerkList } from '@/features/premium/ui/PerkList';
import { PlanCard } from '@/features/premium/ui/PlanCard';
import type { PageProps } from '@/shared/navigation/routes';
import { useServices } from '@/shared/services';
import { usePlans } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { StackScreen } from '@/shared/ui/StackScreen';
import { Text } from '@/shared/ui/Text';

export function SubscriptionPage({ navigation }: PageProps<'Subscription'>): ReactNode {
  const { billing } = useServices();
  const account = usePlans((plans) => plans.account);
  const ownedTrips = usePlans((plans) => tripsOwnedBy(account.id, plans.trips()));
  const planName = usePlanName();
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <StackScreen
      title="Subscription"
      testID="premium-subscription-screen"
      footer={
        !account.isPremium && (
          <Button label="Get Premium" icon="crown-outline" onPress={openPaywall} />
        )
      }
    >
      <PlanCard account={account} planName={planName} ownedTrips={ownedTrips} />
      <SectionHeading title={account.isPremium ? 'What you have' : 'Premium adds'} />
      <PerkList />
      <Text variant="secondary" className="pt-5">
        If Premium ends, nothing is deleted: {LIMITS.freeTrips} trips stay editable, and you can
        still read and export the rest.
      </Text>
      {billing?.Controls && <billing.Controls />}
    </StackScreen>
  );
}
