import { localDate } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import type { Account, Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { Card } from '@/shared/ui/Card';
import { Cover } from '@/shared/ui/Cover';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

interface PlanCardProps {
  account: Account;
  planName: string;
  ownedTrips: readonly Trip[];
}

export function PlanCard({ account, planName, ownedTrips }: PlanCardProps): ReactNode {
  const { isPremium, premiumUntil } = account;
  const used = Math.min(ownedTrips.length, LIMITS.freeTrips);
  const readOnlyCount = ownedTrips.filter((trip) => trip.readOnly).length;
  const lastDay = premiumUntil && formatDate(localDate(new Date(premiumUntil)), 'shortWithYear');
  return (
    <Card divided>
      <Cover colorIndex={isPremium ? 0 : 1} className="min-h-40 justify-end px-3.5 py-3">
        <Text role="heading" aria-level={2} variant="heading" tone="white">
          {isPremium ? 'You have Premium' : 'Free plan'}
        </Text>
      </Cover>
      {isPremium && <ListRow title="Plan" value={lastDay ? planName : 'Given by Dayfarer'} />}
      {isPremium && <ListRow title="Runs until" value={lastDay ?? 'No end date'} />}
      <ListRow
        title="Your own trips"
        value={isPremium ? 'Unlimited' : `${used} of ${LIMITS.freeTrips}`}
      />
      {readOnlyCount > 0 && (
        <ListRow
          title="Read-only"
          subtitle="Kept safe until you renew or make room."
          value={countOf(readOnlyCount, 'trip')}
        />
      )}
    </Card>
  );
}
