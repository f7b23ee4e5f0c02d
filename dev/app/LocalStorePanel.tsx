import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { usePlans, useWorkspace } from '@/shared/sync';
import { Card } from '@/shared/ui/Card';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { ChipsField } from '@/shared/ui/ChipsField';
import { Field } from '@/shared/ui/Field';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import type { LocalBilling, PurchaseOutcome } from './localBilling';

const OUTCOMES = [
  { value: 'grant', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
] as const;

/** Steers the local store from the Subscription screen. */
export function LocalStorePanel({ billing }: { billing: LocalBilling }): ReactNode {
  const { syncNow } = useWorkspace();
  const paidUntil = usePlans((plans) => plans.account.premiumUntil);
  const [outcome, setOutcome] = useState(billing.outcome);
  const purchase = useQuery({ queryKey: ['local-store', paidUntil], queryFn: billing.status });
  // The app asks the store for its status after each sync.
  const change = useMutation({
    mutationFn: (name: 'renew' | 'lapse') => billing[name]().then(syncNow),
  });

  function choose(next: PurchaseOutcome): void {
    billing.setOutcome(next);
    setOutcome(next);
  }

  return (
    <>
      <SectionHeading title="Local store" detail="Development only" />
      <Card padded className="gap-3">
        <ChipsField label="Purchases" options={OUTCOMES} value={outcome} onChange={choose} />
        {purchase.data && (
          <Field label="This device’s subscription">
            <ChipRow>
              <Chip label="Renew now" icon="autorenew" onPress={() => change.mutate('renew')} />
              <Chip
                label="Lapse now"
                icon="timer-off-outline"
                onPress={() => change.mutate('lapse')}
              />
            </ChipRow>
          </Field>
        )}
      </Card>
    </>
  );
}
