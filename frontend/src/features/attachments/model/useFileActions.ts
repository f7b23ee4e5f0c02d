import type { CalendarDate } from '@dayfarer/core/dates';
import type { Attachment } from '@dayfarer/core/records';
import { useTripFiles } from '@/shared/files';
import { useWorkspace } from '@/shared/sync';
import { useConfirm } from '@/shared/ui/useConfirm';
import { useToast } from '@/shared/ui/useToast';

interface FileActions {
  open(): void;
  saveCopy(): void;
  retry(): void;
  moveTo(dayDate: CalendarDate): void;
  /** Asks first. */
  remove(): void;
}

export function useFileActions(attachment: Attachment): FileActions {
  const { write } = useWorkspace();
  const files = useTripFiles();
  const confirm = useConfirm();
  const toast = useToast();
  const showOpenError = (): void => toast('This file could not be opened. Try again.');

  return {
    open: () => files.openFile(attachment).catch(showOpenError),
    saveCopy: () => files.shareFile(attachment).catch(showOpenError),
    retry: () => files.retry(attachment),
    moveTo: (dayDate) => write.update('attachment', attachment, { dayDate }),
    async remove() {
      const isConfirmed = await confirm({
        title: `Delete this ${attachment.kind}?`,
        message: `“${attachment.fileName}” is removed from the trip on every device. This cannot be undone.`,
        confirmLabel: 'Delete',
        danger: true,
      });
      if (isConfirmed) write.remove('attachment', attachment);
    },
  };
}
