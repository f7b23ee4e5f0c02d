import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/shared/api';
import type { Perk } from '@/shared/navigation/routes';
import { useWorkspace } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { buyPlan, restorePlan } from '../model/checkout';
import { termsOf } from '../model/plans';
import type { Offer } from '../model/useOffer';
import { PaywallFrame } from './PaywallFrame';
import { PlanChoice } from './PlanChoice';

const WAITING = 'Your purchase is safe. Premium starts as soon as Dayfarer can be reached.';

interface CheckoutProps {
  offer: Extract<Offer, { status: 'ready' }>;
  perk?: Perk;
}

export function Checkout({ offer: { billing, plans, suggested }, perk }: CheckoutProps): ReactNode {
  const workspace = useWorkspace();
  const [plan, setPlan] = useState(suggested);
  const checkout = useMutation({
    mutationFn: (step: 'purchase' | 'restore') =>
      step === 'purchase' ? buyPlan(workspace, billing, plan.id) : restorePlan(workspace, billing),
  });
  const { data: outcome, error } = checkout;
  const running = checkout.isPending ? checkout.variables : null;

  const footer = (
    <>
      {error && <Banner tint="bad" message={messageOf(error)} />}
      {outcome?.status === 'failed' && <Banner tint="bad" message={outcome.message} />}
      <Text variant="secondary" className="text-center">
        {termsOf(plan)}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outlined"
          label="Restore"
          className="grow"
          loading={running === 'restore'}
          disabled={running === 'purchase'}
          onPress={() => checkout.mutate('restore')}
        />
        <Button
          label="Purchase"
          className="grow-[8]"
          loading={running === 'purchase'}
          disabled={running === 'restore'}
          onPress={() => checkout.mutate('purchase')}
        />
      </View>
    </>
  );
  const waiting = <Banner tint="warn" icon="cloud-clock-outline" message={WAITING} />;

  return (
    <PaywallFrame perk={perk} footer={outcome?.status === 'waiting' ? waiting : footer}>
      <PlanChoice plans={plans} value={plan} onChange={setPlan} />
    </PaywallFrame>
  );
}
