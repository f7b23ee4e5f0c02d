import { useConfirm } from '@/shared/ui/useConfirm';
import { useToast } from '@/shared/ui/useToast';
import type { EntryDraft } from './EntryDraft';
import type { Version } from './versions';

type VersionActions = Record<'merge' | 'dismiss', (version: Version) => void>;

export function useVersionActions(draft: () => EntryDraft): VersionActions {
  const confirm = useConfirm();
  const toast = useToast();
  return {
    merge(version) {
      if (!draft().merge(version))
        toast('Together they are too long for one entry. Shorten it first.');
    },
    async dismiss(version) {
      const isConfirmed = await confirm({
        title: 'Dismiss this version?',
        message: 'Its text is removed for everyone on the trip.',
        confirmLabel: 'Dismiss',
        danger: true,
      });
      if (isConfirmed) draft().dismiss(version);
    },
  };
}
