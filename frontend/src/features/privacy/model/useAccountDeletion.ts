import type { Trip } from '@dayfarer/core/records';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/shared/session';
import { useConfirm } from '@/shared/ui/useConfirm';

interface AccountDeletion {
  /** Asks, then deletes the account and clears the device. */
  start: () => Promise<void>;
  isPending: boolean;
  error: Error | null;
}

function buildDeletionWarning(sharedTrips: readonly Trip[]): string {
  const warning = 'It goes from all your devices, and nobody can bring it back.';
  if (sharedTrips.length === 0) return warning;
  const tripNames = sharedTrips.map(({ name }) => `“${name}”`).join(', ');
  return `${warning} The people you share with also lose ${tripNames}.`;
}

export function useAccountDeletion(sharedTrips: readonly Trip[]): AccountDeletion {
  const session = useSession();
  const confirm = useConfirm();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => session.deleteAccount() });

  async function start(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: buildDeletionWarning(sharedTrips),
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      danger: true,
    });
    if (isSure) mutate();
  }
  return { start, isPending, error };
}
