import type { Payment } from '@dayfarer/core/money';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { Chip } from '@/shared/ui/Chip';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Text } from '@/shared/ui/Text';
import { nameOf, type Person } from '../model/people';

interface SuggestedPaymentsProps {
  payments: readonly Payment[];
  people: readonly Person[];
  currency: string;
  /** Left out on a read-only trip. */
  onRecord?: (payment: Payment) => void;
}

export function SuggestedPayments({
  payments,
  people,
  currency,
  onRecord,
}: SuggestedPaymentsProps): ReactNode {
  if (payments.length === 0) return null;
  const yourId = people.find(({ isYou }) => isYou)?.id;
  return (
    <>
      <SectionHeading title="To settle up" detail={countOf(payments.length, 'payment')} />
      <Card divided>
        {payments.map((payment) => {
          const { fromId, toId, amount } = payment;
          const verb = fromId === yourId ? 'pay' : 'pays';
          const title = `${nameOf(people, fromId)} ${verb} ${nameOf(people, toId, 'you')}`;
          return (
            <ListRow
              key={fromId + toId}
              title={title}
              subtitle={<Text weight="semibold">{formatAmount(amount, currency)}</Text>}
              endControl={
                onRecord && (
                  <View className="px-2">
                    <Chip
                      tint="brand"
                      label="Record"
                      aria-label={`Record: ${title}`}
                      onPress={() => onRecord(payment)}
                    />
                  </View>
                )
              }
            />
          );
        })}
      </Card>
    </>
  );
}
