import { useTripFiles, type Upload } from '@/shared/files';
import { useServices } from '@/shared/services';
import { runWithSystemSheet } from '@/shared/ui/systemSheet';
import { useConfirm } from '@/shared/ui/useConfirm';
import { useToast } from '@/shared/ui/useToast';
import type { LostWork } from './lostWork';
import { formatChangesAsText } from './refusedWork';

interface LostWorkActions {
  saveChanges(): Promise<void>;
  saveFile(file: Upload): Promise<void>;
  /** Asks for confirmation first. */
  discardWork(): Promise<void>;
}

export function useLostWorkActions({ tripId, tripName, changes }: LostWork): LostWorkActions {
  const { sharing } = useServices().files;
  const tripFiles = useTripFiles();
  const confirm = useConfirm();
  const toast = useToast();
  const showSaveError = (): void => toast('This could not be saved. Try again.');

  return {
    saveChanges() {
      const content = formatChangesAsText(tripName, changes);
      const textFile = { name: `${tripName}.txt`, mime: 'text/plain', content };
      return runWithSystemSheet(() => sharing.share(textFile)).catch(showSaveError);
    },
    saveFile: ({ record }) => tripFiles.shareFile(record).catch(showSaveError),
    async discardWork() {
      const isConfirmed = await confirm({
        title: 'Discard this work?',
        message: 'Whatever you have not saved cannot be brought back.',
        confirmLabel: 'Discard',
        danger: true,
      });
      if (isConfirmed) tripFiles.discardRefusedChanges(tripId);
    },
  };
}
