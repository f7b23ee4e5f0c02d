import type { Trip } from '@dayfarer/core/records';
import { messageOf, removeMember } from '@/shared/api';
import { useWorkspace, type Workspace } from '@/shared/sync';
import { useConfirm } from '@/shared/ui/useConfirm';
import { useToast } from '@/shared/ui/useToast';
import type { Member } from './useMembers';

const UNSENT_WARNING =
  'Some of your work has not reached the others. You can save a copy of it after leaving.';

export function useRemoveMember(trip: Trip): (member: Member) => Promise<void> {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();

  return async ({ id, name }) => {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: 'They lose this trip on all their devices. What they added stays.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!isSure) return;
    await endMembership(workspace, trip, id).then(
      () => toast(`${name} was removed`),
      (error) => toast(messageOf(error))
    );
  };
}

/** `hasUnsentWork` covers refused changes and pending uploads. Queued edits are pushed first. */
export function useLeaveTrip(
  trip: Trip,
  hasUnsentWork: boolean,
  onLeft: () => void
): () => Promise<void> {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();

  return async () => {
    const isSure = await confirm({
      title: `Leave “${trip.name}”?`,
      message: `You need a new invite to come back. ${hasUnsentWork ? UNSENT_WARNING : 'What you added stays for the others.'}`,
      confirmLabel: 'Leave trip',
      danger: true,
    });
    if (!isSure) return;
    try {
      // Waiting edits go first, while they are still allowed.
      if (workspace.local.getState().pendingCount > 0) await workspace.syncNow();
      await endMembership(workspace, trip, workspace.plans().account.id);
      onLeft();
      toast('You left the trip');
    } catch (error) {
      toast(messageOf(error));
    }
  };
}

async function endMembership(
  { api, syncNow }: Workspace,
  trip: Trip,
  userId: string
): Promise<void> {
  await removeMember(api, { tripId: trip.id, id: userId });
  // It is done whether or not this sync gets through.
  syncNow().catch(() => undefined);
}
