import type { Account, Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import type { InfoItemProps } from '@/shared/ui/InfoItem';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { InfoCard } from './InfoCard';

const DELETED: readonly InfoItemProps[] = [
  { icon: 'check-circle-outline', title: 'Tasks and routines', detail: 'With your streak and XP.' },
  {
    icon: 'bag-suitcase-outline',
    title: 'The trips that you own',
    detail: 'With their expenses, journals and files.',
  },
];

const KEPT: readonly InfoItemProps[] = [
  {
    icon: 'account-multiple-outline',
    title: 'Other people’s trips',
    detail:
      'You leave them. What you added stays, and your expenses show as paid by “Former member”.',
  },
];

interface DeletionFactsProps {
  account: Account;
  sharedTrips: readonly Trip[];
}

export function DeletionFacts({ account, sharedTrips }: DeletionFactsProps): ReactNode {
  const itself: InfoItemProps = {
    icon: 'account-outline',
    title: 'Your account',
    detail: account.email,
  };
  return (
    <>
      <SectionHeading title="Deleted for good" first />
      <InfoCard items={[itself, ...DELETED]} tint="bad" />
      {sharedTrips.length > 0 && (
        <>
          <SectionHeading title="Shared trips that go with it" />
          <Card divided>
            {sharedTrips.map(({ id, name, memberIds }) => (
              <ListRow
                key={id}
                strong
                leading={<IconTile icon="account-alert-outline" tint="warn" />}
                title={name}
                subtitle={`${countOf(memberIds.length - 1, 'other person loses', 'other people lose')} it too`}
              />
            ))}
          </Card>
        </>
      )}
      <SectionHeading title="What stays" />
      <InfoCard items={KEPT} />
      {!!account.premiumUntil && (
        <Banner
          tint="warn"
          message="This does not stop your subscription. Cancel it in the store where you bought it."
          className="mt-3"
        />
      )}
    </>
  );
}
