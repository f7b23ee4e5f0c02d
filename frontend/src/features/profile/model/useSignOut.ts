import { countOf } from '@dayfarer/core/text';
import { useSession } from '@/shared/session';
import { useConfirm, type Question } from '@/shared/ui/useConfirm';

interface UnsentCounts {
  changeCount: number;
  fileCount: number;
}

function buildUnsentWorkWarning({ changeCount, fileCount }: UnsentCounts): Question {
  const labels = [];
  if (changeCount > 0) labels.push(countOf(changeCount, 'change'));
  if (fileCount > 0) labels.push(countOf(fileCount, 'file'));
  return {
    title: `Sign out and lose ${labels.join(' and ')}?`,
    message:
      'Some of your work is only on this device, and signing out deletes it. To keep it, stay signed in until Sync shows “Up to date”.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  };
}

/** Signs out, after a warning if that would delete unsent work. */
export function useSignOut(unsentCounts: UnsentCounts): () => Promise<void> {
  const session = useSession();
  const confirm = useConfirm();
  const hasUnsentWork = unsentCounts.changeCount > 0 || unsentCounts.fileCount > 0;
  return async () => {
    if (hasUnsentWork && !(await confirm(buildUnsentWorkWarning(unsentCounts)))) return;
    await session.signOut();
  };
}
