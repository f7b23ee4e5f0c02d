import { signOf, withoutSign } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';
import type { TripCosts } from '../model/useTripCosts';
import { YOUR_BALANCE } from '../model/labels';

const TILES = {
  1: { icon: 'arrow-bottom-left', tint: 'good' },
  0: { icon: 'check', tint: 'good' },
  [-1]: { icon: 'arrow-top-right', tint: 'warn' },
} as const;

export function YourBalanceCard({ trip, costs }: { trip: Trip; costs: TripCosts }): ReactNode {
  const balance = costs.yourBalance ?? '0';
  const sign = signOf(balance);
  const amount = formatAmount(withoutSign(balance), trip.homeCurrency);
  const yours = sign === 0 ? YOUR_BALANCE[sign] : `${YOUR_BALANCE[sign]} ${amount}`;
  const isAllSettled = costs.balances.every((each) => signOf(each.amount) === 0);
  return (
    <Card padded className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="heading" aria-live="polite">
          {isAllSettled ? 'All settled up' : yours}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {formatAmount(costs.spending.total, trip.homeCurrency)} spent · {trip.name}
        </Text>
      </View>
      <IconTile {...TILES[sign]} />
    </Card>
  );
}
