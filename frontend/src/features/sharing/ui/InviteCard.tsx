import type { ReceivedInvite } from '@dayfarer/core/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/shared/api';
import { formatDateRange } from '@/shared/format/dates';
import { useIsOnline } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Avatar } from '@/shared/ui/Avatar';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Cover } from '@/shared/ui/Cover';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { useAnswering, type InviteAnswer } from '../model/receivedInvites';
import { OfflineNotice } from './OfflineNotice';

interface InviteCardProps {
  invite: ReceivedInvite;
  onAnswered: (answer: InviteAnswer) => void;
}

export function InviteCard({ invite, onAnswered }: InviteCardProps): ReactNode {
  const today = useToday();
  const isOnline = useIsOnline();
  const answering = useAnswering(invite, onAnswered);
  const running = answering.isPending ? answering.variables : null;

  return (
    <Card role="group" aria-label={`Invite to ${invite.tripName}`} className="mb-3">
      <Cover colorIndex={invite.colorIndex} className="min-h-[116px] items-start px-3.5 py-3">
        <Pill tint="white" label={formatDateRange(invite, today)} />
      </Cover>
      <View className="gap-3 p-3.5 pt-3">
        <View className="flex-row items-center gap-3">
          <Avatar name={invite.ownerName} size={40} />
          <View className="flex-1">
            <Text variant="section" numberOfLines={2}>
              {invite.tripName}
            </Text>
            <Text variant="secondary">{invite.ownerName} invited you</Text>
          </View>
        </View>
        {!isOnline && <OfflineNotice />}
        {isOnline && answering.isError && (
          <Banner tint="bad" message={messageOf(answering.error)} />
        )}
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outlined"
            label="Decline"
            className="grow"
            loading={running === 'decline'}
            disabled={!isOnline || running === 'accept'}
            onPress={() => answering.mutate('decline')}
          />
          <Button
            label="Accept"
            className="grow-[8]"
            loading={running === 'accept'}
            disabled={!isOnline || running === 'decline'}
            onPress={() => answering.mutate('accept')}
          />
        </View>
      </View>
    </Card>
  );
}
