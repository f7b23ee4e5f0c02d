import type { CalendarDate } from '@dayfarer/core/dates';
import type { Expense, Trip } from '@dayfarer/core/records';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlans } from '@/shared/sync';
import { EmptyState } from '@/shared/ui/EmptyState';
import { useTripCosts } from '../model/useTripCosts';
import { Ledger } from './Ledger';
import { NeedsRateBanner } from './NeedsRateBanner';
import { SpendingCard } from './SpendingCard';

const INVITATION = 'Add what you spend, in any currency.';

interface ExpenseOverviewProps {
  trip: Trip;
  canEdit: boolean;
  firstDate?: CalendarDate;
  /** Rendered below the last expense. */
  footer: ReactElement;
  onOpen: (expense: Expense) => void;
  onSettleUp: () => void;
  onAddCompanion: () => void;
  onSetBudget: () => void;
}

/** What a trip has cost, above the expenses that make it up. */
export const ExpenseOverview = memo(function ExpenseOverview(
  props: ExpenseOverviewProps
): ReactNode {
  const { trip, canEdit, firstDate, footer, onOpen, onSettleUp, onAddCompanion, onSetBudget } =
    props;
  const isOwner = usePlans((plans) => plans.account.id === trip.ownerId);
  const costs = useTripCosts(trip);

  const header = (
    <View className="pt-1">
      <SpendingCard
        trip={trip}
        costs={costs}
        onSettleUp={onSettleUp}
        onAddCompanion={canEdit ? onAddCompanion : undefined}
        onSetBudget={canEdit && isOwner ? onSetBudget : undefined}
      />
      <NeedsRateBanner
        lead="The total leaves out"
        noun="expense"
        needingRate={costs.spending.needingRate}
        onOpen={canEdit ? onOpen : undefined}
      />
    </View>
  );

  return (
    <Ledger
      expenses={costs.expenses}
      people={costs.people}
      homeCurrency={trip.homeCurrency}
      firstDate={firstDate}
      header={header}
      footer={footer}
      empty={
        <EmptyState
          icon="wallet-outline"
          title="No expenses yet"
          message={canEdit ? INVITATION : undefined}
        />
      }
      onOpen={onOpen}
    />
  );
});
