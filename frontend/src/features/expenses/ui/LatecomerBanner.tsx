import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { useToast } from '@/shared/ui/useToast';
import { addToEqualSplits, latecomerOf } from '../model/latecomers';
import { nameOf } from '../model/people';
import type { TripCosts } from '../model/useTripCosts';

export function LatecomerBanner({ costs }: { costs: TripCosts }): ReactNode {
  const { write } = useWorkspace();
  const toast = useToast();
  const latecomer = latecomerOf(costs.people, costs.expenses);
  if (!latecomer) return null;

  const { person, missed } = latecomer;
  const name = nameOf(costs.people, person.id, 'you');
  const earlier = countOf(missed.length, 'earlier expense');

  function include(): void {
    const undo = addToEqualSplits(write, missed, person.id);
    toast(`${earlier} shared with ${name}`, { undo });
  }

  return (
    <Banner
      icon="account-plus-outline"
      message={`Share ${earlier} with ${name} too?`}
      action={{ label: 'Share equally', onPress: include }}
      className="mt-3"
    />
  );
}
