import type { Expense } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { CompanionSheet } from '@/features/expenses/ui/CompanionSheet';
import { ExpenseOverview } from '@/features/expenses/ui/ExpenseOverview';
import { ExpenseSheet } from '@/features/expenses/ui/ExpenseSheet';
import { ExpenseExportRow } from '@/features/export/ui/ExpenseExportRow';
import { AddButton } from '@/shared/ui/AddButton';
import { Card } from '@/shared/ui/Card';
import { TabFrame } from './TabFrame';
import type { TripTabProps } from './tripTabProps';

type OpenSheet = { type: 'expense'; expense?: Expense } | { type: 'companion' };

export function ExpensesTab({ trip, canEdit, date }: TripTabProps): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const add = (): void => setSheet({ type: 'expense' });
  const close = (): void => setSheet(null);
  const controls = useMemo(
    () => ({
      onOpen: (expense: Expense) => setSheet({ type: 'expense', expense }),
      onAddCompanion: () => setSheet({ type: 'companion' }),
      onSetBudget: () =>
        navigation.navigate('TripEditor', { tripId: trip.id, focusedField: 'budget' }),
      onSettleUp: () => navigation.navigate('SettleUp', { tripId: trip.id }),
    }),
    [navigation, trip.id]
  );
  const exportCard = useMemo(
    () => (
      <Card divided className="mt-5">
        <ExpenseExportRow trip={trip} />
      </Card>
    ),
    [trip]
  );

  return (
    <TabFrame floating={canEdit && <AddButton label="Add expense" onPress={add} />}>
      <ExpenseOverview
        trip={trip}
        canEdit={canEdit}
        firstDate={date}
        footer={exportCard}
        {...controls}
      />
      {sheet?.type === 'expense' && (
        <ExpenseSheet trip={trip} expense={sheet.expense} onClose={close} />
      )}
      {sheet?.type === 'companion' && <CompanionSheet tripId={trip.id} onClose={close} />}
    </TabFrame>
  );
}
