import type { ReactNode } from 'react';
import { useOffer } from '@/features/premium/model/useOffer';
import { useResumeWhenPremium } from '@/features/premium/model/useResumeWhenPremium';
import { Checkout } from '@/features/premium/ui/Checkout';
import { PaywallFrame } from '@/features/premium/ui/PaywallFrame';
import type { PageProps } from '@/shared/navigation/routes';
import { usePlans, useSyncOnOpen } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { Spinner } from '@/shared/ui/Spinner';

export function PaywallPage({ route, navigation }: PageProps<'Paywall'>): ReactNode {
  const perk = route.params?.perk;
  const isPremium = usePlans((plans) => plans.account.isPremium);
  const offer = useOffer();
  useSyncOnOpen();
  useResumeWhenPremium(navigation.goBack);

  if (isPremium) {
    return (
      <PaywallFrame perk={perk}>
        <Banner tint="good" icon="check-circle-outline" message="You have Premium." />
      </PaywallFrame>
    );
  }
  if (offer.status === 'ready') return <Checkout offer={offer} perk={perk} />;
  return (
    <PaywallFrame perk={perk}>
      {offer.status === 'loading' && <Spinner label="Loading the plans" />}
      {offer.status === 'failed' && (
        <Banner
          tint="bad"
          message="The plans could not be loaded."
          action={{ label: 'Retry', onPress: offer.retry }}
        />
      )}
      {offer.status === 'unavailable' && (
        <Banner
          message="Purchases are unavailable in this version of Dayfarer."
          action={{ label: 'Ask Support', onPress: () => navigation.replace('Support') }}
        />
      )}
    </PaywallFrame>
  );
}
