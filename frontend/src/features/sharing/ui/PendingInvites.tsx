import { localDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/shared/format/dates';
import { useIsOnline } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { TextLink } from '@/shared/ui/TextLink';
import { useRevoking, useSentInvites } from '../model/sentInvites';

export function PendingInvites({ trip }: { trip: Trip }): ReactNode {
  const isOnline = useIsOnline();
  const { data: invites = [], error, refetch } = useSentInvites(trip);
  const revoking = useRevoking();
  // Offline, the form above has said so already.
  const hasFailed = isOnline && error !== null;
  if (invites.length === 0 && !hasFailed) return null;

  return (
    <>
      <SectionHeading title="Pending invites" />
      {!trip.ownerIsPremium && !hasFailed && (
        <Banner
          tint="warn"
          icon="lock-outline"
          message="Nobody can accept an invite until you renew Premium."
          className="mb-3"
        />
      )}
      {hasFailed ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <Card divided>
          {invites.map((invite) => (
            <ListRow
              key={invite.id}
              leading={<IconTile icon="email-outline" />}
              title={invite.email}
              subtitle={`Invited ${formatDate(localDate(new Date(invite.createdAt)), 'short')}`}
              endControl={
                <View className="px-2.5">
                  <TextLink
                    label="Revoke"
                    aria-label={`Revoke the invite to ${invite.email}`}
                    disabled={!isOnline || revoking.isPending}
                    onPress={() => revoking.mutate(invite)}
                  />
                </View>
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}
