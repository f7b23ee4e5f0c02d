import { countOf } from '@dayfarer/core/text';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { usePlans } from '@/shared/sync';
import { Chip } from '@/shared/ui/Chip';
import { factsLine } from '@/shared/ui/factsLine';
import { allowanceOf, type Allowance } from '../model/allowance';
import type { TripDayProps } from './tripDayProps';
import { TripRow } from './TripRow';

interface SpendingRowProps extends TripDayProps {
  onOpen: () => void;
  onAdd: () => void;
}

export function SpendingRow({ trip, today, onOpen, onAdd }: SpendingRowProps): ReactNode {
  const expenses = usePlans((plans) => plans.inTrip('expense', trip.id));
  const allowance = useMemo(() => allowanceOf(trip, expenses, today), [trip, expenses, today]);
  const { title, detail } = describe(allowance, trip.homeCurrency);
  const leftOut = `Leaves out ${countOf(allowance.needingRate, 'expense')} with no rate`;
  return (
    <TripRow
      strong
      tone={allowance.status === 'over' ? 'bad' : 'text'}
      title={title}
      subtitle={factsLine([
        { text: detail },
        allowance.needingRate > 0 && { text: leftOut, tone: 'warn' },
      ])}
      onPress={onOpen}
      endControl={
        !trip.readOnly && (
          <View className="mx-2.5">
            <Chip
              label="Expense"
              aria-label="Add expense"
              icon="plus"
              tint="brand"
              onPress={onAdd}
            />
          </View>
        )
      }
    />
  );
}

function describe(allowance: Allowance, currency: string): { title: string; detail: string } {
  const money = (amount: string): string => formatAmount(amount, currency);
  switch (allowance.status) {
    case 'noBudget':
      return {
        title: `${money(allowance.spentToday)} spent today`,
        detail: `${money(allowance.spent)} on the whole trip`,
      };
    case 'over':
      return {
        title: `${money(allowance.by)} over budget`,
        detail: `${money(allowance.spentToday)} spent today`,
      };
    case 'left':
      return allowance.days === 1
        ? { title: `${money(allowance.left)} left`, detail: 'For the last day' }
        : {
            title: `${money(allowance.perDay)} a day`,
            detail: `${money(allowance.left)} left for ${allowance.days} days`,
          };
  }
}
