import { budgetAtHome, remainingBudget, signOf, withoutSign } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';
import type { TripCosts } from '../model/useTripCosts';
import { YOUR_BALANCE } from '../model/labels';
import { CategoryChart } from './CategoryChart';

interface SpendingCardProps {
  trip: Trip;
  costs: TripCosts;
  onSettleUp: () => void;
  /** Left out on a read-only trip. */
  onAddCompanion?: () => void;
  /** Omitted when the user cannot edit the trip's budget. */
  onSetBudget?: () => void;
}

export function SpendingCard({
  trip,
  costs,
  onSettleUp,
  onAddCompanion,
  onSetBudget,
}: SpendingCardProps): ReactNode {
  const { spending, yourBalance } = costs;
  const currency = trip.homeCurrency;
  const remaining = remainingBudget(trip, spending.total);
  return (
    <Card divided>
      <View className="gap-3 p-3.5">
        <View className="-mb-0.5 flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="max-w-full">
            <Text variant="secondary">Total spent</Text>
            <Text variant="title" testID="expenses-tab-total">
              {formatAmount(spending.total, currency)}
            </Text>
          </View>
          {trip.budget === null && onSetBudget && (
            <TextLink label="Set a budget" onPress={onSetBudget} />
          )}
          {remaining !== null && (
            <View className="ml-auto max-w-full items-end">
              <Text variant="secondary">Remaining</Text>
              <Text
                variant="section"
                tone={signOf(remaining) < 0 ? 'bad' : 'good'}
                testID="expenses-tab-remaining"
              >
                {formatAmount(remaining, currency)}
              </Text>
            </View>
          )}
        </View>
        <CategoryChart spending={spending} budget={budgetAtHome(trip)} currency={currency} />
      </View>
      {yourBalance !== null && (
        <BalanceLine balance={yourBalance} currency={currency} onSettleUp={onSettleUp} />
      )}
      {yourBalance === null && onAddCompanion && (
        <ListRow
          icon="account-plus-outline"
          title="Split with a companion"
          tone="quiet"
          onPress={onAddCompanion}
        />
      )}
    </Card>
  );
}

interface BalanceLineProps {
  balance: string;
  currency: string;
  onSettleUp: () => void;
}

function BalanceLine({ balance, currency, onSettleUp }: BalanceLineProps): ReactNode {
  const sign = signOf(balance);
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <Icon name="swap-horizontal" size={20} tone="quiet" />
      <Text className="flex-1">
        {YOUR_BALANCE[sign]}
        {sign !== 0 && (
          <Text weight="semibold"> {formatAmount(withoutSign(balance), currency)}</Text>
        )}
      </Text>
      <TextLink label={sign === 0 ? 'Balances' : 'Settle up'} onPress={onSettleUp} />
    </View>
  );
}
