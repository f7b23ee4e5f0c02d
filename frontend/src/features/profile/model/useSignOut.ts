import { countOf } from '@dayfarer/core/text';
import { useSession } from '@/shared/session';
import { useConfirm, type Question } from '@/shared/ui/useConfirm';

function unsentWorkWarning(unsentCount: number): Question {
  return {
    title: `Sign out and lose ${countOf(unsentCount, 'change')}?`,
    message:
      'Some of your work is only on this device, and signing out deletes it. To keep it, stay signed in until Sync shows “Up to date”.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  };
}

/** Signs out, after a warning if that would delete unsent work. */
export function useSignOut(unsentCount: number): () => Promise<void> {
  const session = useSession();
  const confirm = useConfirm();
  return async () => {
    if (unsentCount === 0 || (await confirm(unsentWorkWarning(unsentCount))))
      await session.signOut();
  };
}
