import { signOf, withoutSign } from '@dayfarer/core/money';
import type { ReactNode } from 'react';
import { formatAmount } from '@/shared/format/money';
import { Avatar } from '@/shared/ui/Avatar';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Text } from '@/shared/ui/Text';
import type { Person } from '../model/people';
import type { Standing } from '../model/standings';

const TONES = { 1: 'good', 0: 'quiet', [-1]: 'warn' } as const;

interface StandingsProps {
  standings: readonly Standing[];
  currency: string;
  /** Opens a companion, or a new one. Left out on a read-only trip. */
  onOpenCompanion?: (companion?: Person) => void;
}

export function Standings({ standings, ...shared }: StandingsProps): ReactNode {
  const { onOpenCompanion } = shared;
  return (
    <>
      <SectionHeading title="Balances" />
      <Card divided>
        {standings.map((standing) => (
          <StandingRow key={standing.person.id} {...standing} {...shared} />
        ))}
        {onOpenCompanion && (
          <ListRow
            icon="plus"
            title="Add a companion"
            tone="brandText"
            strong
            onPress={() => onOpenCompanion()}
          />
        )}
      </Card>
    </>
  );
}

function formatNetPayments(netPayments: string, currency: string): string {
  if (signOf(netPayments) === 0) return '';
  const verb = signOf(netPayments) > 0 ? 'paid' : 'got';
  return `, ${verb}\u00a0back\u00a0${formatAmount(withoutSign(netPayments), currency)}`;
}

function StandingRow(props: Standing & Omit<StandingsProps, 'standings'>): ReactNode {
  const { person, paid, share, netPayments, balance, currency, onOpenCompanion } = props;
  const sign = signOf(balance);
  const open = formatAmount(withoutSign(balance), currency);
  const status = { 1: `${open} to get back`, 0: 'Settled', [-1]: `${open} to pay` }[sign];
  const canOpen = onOpenCompanion && person.role === 'companion';
  return (
    <ListRow
      title={person.isYou ? 'You' : person.name}
      subtitle={
        <>
          <Text variant="label" tone={TONES[sign]}>
            {status}
          </Text>
          {`\nPaid\u00a0${formatAmount(paid, currency)}, share\u00a0${formatAmount(share, currency)}`}
          {formatNetPayments(netPayments, currency)}
        </>
      }
      leading={<Avatar name={person.name} />}
      chevron={canOpen}
      onPress={canOpen ? () => onOpenCompanion(person) : undefined}
    />
  );
}
