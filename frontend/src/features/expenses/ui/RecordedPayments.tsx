import type { Settlement } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { newestFirst } from '../model/ledger';
import type { PaymentDraft } from '../model/paymentForm';
import { nameOf, type Person } from '../model/people';
import { PriceTag } from './PriceTag';

interface RecordedPaymentsProps {
  settlements: readonly Settlement[];
  people: readonly Person[];
  homeCurrency: string;
  /** Left out on a read-only trip. */
  onOpen?: (payment: Settlement | PaymentDraft) => void;
}

export function RecordedPayments({
  settlements,
  people,
  homeCurrency,
  onOpen,
}: RecordedPaymentsProps): ReactNode {
  const [you, other] = people;
  const canRecord = onOpen && you && other;
  if (settlements.length === 0 && !canRecord) return null;
  return (
    <>
      <SectionHeading title="Payments" />
      <Card divided>
        {[...settlements].sort(newestFirst).map((payment) => (
          <ListRow
            key={payment.id}
            title={`${nameOf(people, payment.fromId)} paid ${nameOf(people, payment.toId, 'you')}`}
            subtitle={formatDate(payment.date)}
            leading={<IconTile icon="cash-check" />}
            trailing={<PriceTag price={payment} homeCurrency={homeCurrency} />}
            onPress={onOpen && (() => onOpen(payment))}
          />
        ))}
        {canRecord && (
          <ListRow
            icon="plus"
            title="Record a payment"
            tone="brandText"
            strong
            onPress={() => onOpen({ fromId: you.id, toId: other.id, amount: null })}
          />
        )}
      </Card>
    </>
  );
}
