import { balancesOf, spendingOf, type Balance, type Spending } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import { useMemo } from 'react';
import { usePlans, useWorkspace } from '@/shared/sync';
import { peopleOf, type CostRecords, type Person } from './people';

export interface TripCosts extends CostRecords {
  people: Person[];
  spending: Spending;
  balances: Balance[];
  /** Above zero when the user is owed, and null on a trip for one. */
  yourBalance: string | null;
}

export function useTripCosts({ id, homeCurrency }: Trip): TripCosts {
  const records = useCostRecords(id);
  const people = usePeople(id);
  const yourId = usePlans((plans) => plans.account.id);

  return useMemo(() => {
    const isShared = people.length > 1;
    const balances = isShared
      ? balancesOf(records.expenses, records.settlements, homeCurrency)
      : [];
    const yours = balances.find(({ travellerId }) => travellerId === yourId);
    return {
      ...records,
      people,
      spending: spendingOf(records.expenses, homeCurrency),
      balances,
      yourBalance: isShared ? (yours?.amount ?? '0') : null,
    };
  }, [records, people, yourId, homeCurrency]);
}

export function usePeople(tripId: string): Person[] {
  const workspace = useWorkspace();
  const records = useCostRecords(tripId);
  return useMemo(() => peopleOf(workspace.plans(), tripId, records), [workspace, tripId, records]);
}

function useCostRecords(tripId: string): CostRecords {
  return usePlans((plans) => ({
    travellers: plans.inTrip('traveller', tripId),
    expenses: plans.inTrip('expense', tripId),
    settlements: plans.inTrip('settlement', tripId),
  }));
}
