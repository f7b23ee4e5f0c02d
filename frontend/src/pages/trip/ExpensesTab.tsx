import type { Expense } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTripCosts } from '@/features/expenses/model/useTripCosts';
import { CompanionSheet } from '@/features/expenses/ui/CompanionSheet';
import { ExpenseSheet } from '@/features/expenses/ui/ExpenseSheet';
import { Ledger } from '@/features/expenses/ui/Ledger';
import { NeedsRateBanner } from '@/features/expenses/ui/NeedsRateBanner';
import { SpendingCard } from '@/features/expenses/ui/SpendingCard';
import { AddButton } from '@/shared/ui/AddButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { TabFrame } from './TabFrame';
import type { TripTabProps } from './tripTabProps';

type OpenSheet = { type: 'expense'; expense?: Expense } | { type: 'companion' };

export function ExpensesTab({ trip, canEdit, date }: TripTabProps): ReactNode {
  const navigation = useNavigation();
  const costs = useTripCosts(trip);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const open = useCallback((expense?: Expense) => setSheet({ type: 'expense', expense }), []);
  const close = (): void => setSheet(null);

  const header = (
    <View className="pt-1">
      <SpendingCard
        trip={trip}
        costs={costs}
        onSettleUp={() => navigation.navigate('SettleUp', { tripId: trip.id })}
        onAddCompanion={() => setSheet({ type: 'companion' })}
      />
      <NeedsRateBanner
        lead="The total leaves out"
        noun="expense"
        needingRate={costs.spending.needingRate}
        onOpen={canEdit ? open : undefined}
      />
    </View>
  );

  const empty = (
    <EmptyState
      icon="wallet-outline"
      title={canEdit ? 'No expenses yet' : 'No expenses'}
      message={
        canEdit
          ? 'Add what you spend, in any currency, to see what the trip really costs.'
          : undefined
      }
    />
  );

  return (
    <TabFrame floating={canEdit && <AddButton label="Add expense" onPress={() => open()} />}>
      <Ledger
        expenses={costs.expenses}
        people={costs.people}
        homeCurrency={trip.homeCurrency}
        firstDate={date}
        header={header}
        empty={empty}
        onOpen={open}
      />
      {sheet?.type === 'expense' && (
        <ExpenseSheet trip={trip} expense={sheet.expense} onClose={close} />
      )}
      {sheet?.type === 'companion' && <CompanionSheet tripId={trip.id} onClose={close} />}
    </TabFrame>
  );
}
