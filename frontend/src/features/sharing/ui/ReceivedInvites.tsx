import type { ReactNode } from 'react';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { useReceivedInvites } from '../model/receivedInvites';
import { InviteCard } from './InviteCard';

/** Draws nothing until an invite is known, so the trips below never wait for a connection. */
export function ReceivedInvites({ onJoined }: { onJoined: (tripId: string) => void }): ReactNode {
  const { data: invites = [] } = useReceivedInvites();
  if (invites.length === 0) return null;
  return (
    <>
      <SectionHeading title="Invites" first />
      {invites.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          onAnswered={(answer) => answer === 'accept' && onJoined(invite.tripId)}
        />
      ))}
    </>
  );
}
