import type { ReactNode } from 'react';
import { useReceivedInvites } from '@/features/sharing/model/receivedInvites';
import { InviteCard } from '@/features/sharing/ui/InviteCard';
import type { PageProps } from '@/shared/navigation/routes';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { usePlans } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { Spinner } from '@/shared/ui/Spinner';
import { StackScreen } from '@/shared/ui/StackScreen';

const WHAT_JOINING_MEANS =
  'Joining is free, and does not count as one of your own trips. The others see your name, but never your tasks or routines.';

/** Where the link in an invite's mail leads. */
export function InvitePage(props: PageProps<'Invite'>): ReactNode {
  return (
    <StackScreen title="Invite" testID="sharing-invite-screen">
      <LinkedInvite {...props} />
    </StackScreen>
  );
}

function LinkedInvite({ route, navigation }: PageProps<'Invite'>): ReactNode {
  const email = usePlans((plans) => plans.account.email);
  const showTrips = useShowTrips();
  const { data: invites, error, isFetchedAfterMount, refetch } = useReceivedInvites();
  const invite = invites?.find(({ id }) => id === route.params.inviteId);

  if (invite) {
    const openTrip = (): void => navigation.replace('Trip', { tripId: invite.tripId });
    return (
      <>
        <InviteCard
          invite={invite}
          onAnswered={(answer) => (answer === 'accept' ? openTrip() : showTrips())}
        />
        <Banner icon="shield-account-outline" message={WHAT_JOINING_MEANS} />
      </>
    );
  }
  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!isFetchedAfterMount) return <Spinner label="Loading the invite" />;
  return (
    <EmptyState
      icon="email-remove-outline"
      tint="neutral"
      title="This invite isn’t open"
      message={`It was answered or withdrawn, or it is for another address. You are signed in as ${email}.`}
      action={{ label: 'See your trips', onPress: showTrips }}
    />
  );
}
