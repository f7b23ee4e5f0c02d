import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useIsOnline, usePlans } from '@/shared/sync';
import { Avatar } from '@/shared/ui/Avatar';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { useRemoveMember } from '../model/membership';
import { useMembers } from '../model/useMembers';

export function MemberList({ trip }: { trip: Trip }): ReactNode {
  const myId = usePlans((plans) => plans.account.id);
  const isOnline = useIsOnline();
  const members = useMembers(trip);
  const remove = useRemoveMember(trip);
  const isOwner = trip.ownerId === myId;

  return (
    <>
      <SectionHeading
        title="Members"
        detail={countOf(members.length, 'person', 'people')}
        first={!isOwner}
      />
      <Card divided>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.id === myId ? `${member.name} (you)` : member.name}
            subtitle={member.id === trip.ownerId ? 'Owner' : 'Collaborator'}
            endControl={
              isOwner &&
              member.id !== myId && (
                <IconButton
                  icon="account-remove-outline"
                  tone="quiet"
                  label={`Remove ${member.name}`}
                  disabled={!isOnline}
                  onPress={() => remove(member)}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
