import type { ReceivedInvite } from '@dayfarer/core/api';
import { onOneLine, type Mail } from '../../common/mail';
import type { Services } from '../../services';
import { describeInvite } from './receivedInvites';

const DATES = new Intl.DateTimeFormat('en', { dateStyle: 'long', timeZone: 'UTC' });

export async function mailInvite(
  { stores, mailer, settings }: Services,
  { inviteId }: { inviteId: string }
): Promise<void> {
  const invite = await stores.invites.find(inviteId);
  if (!invite || invite.status === 'revoked') return;
  const described = await describeInvite(stores, invite);
  if (described) await mailer.send(inviteMail(described, settings.publicUrl));
}

function inviteMail(invite: ReceivedInvite, publicUrl: string): Mail {
  const invitation = onOneLine(`${invite.ownerName} invited you to plan “${invite.tripName}”`);
  const dates = DATES.formatRange(new Date(invite.startDate), new Date(invite.endDate));
  return {
    to: invite.email,
    subject: invitation,
    text: [
      `${invitation} (${dates}) in Dayfarer.`,
      `Accept or decline here:\n${publicUrl}/app/invites/${invite.id}`,
      `Sign in as ${invite.email}. Joining is free, and the invite also waits on your Trips tab.`,
      'If you do not know the sender, you can ignore this mail.',
    ].join('\n\n'),
  };
}
