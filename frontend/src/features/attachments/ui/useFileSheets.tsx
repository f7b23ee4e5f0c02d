import type { CalendarDate } from '@dayfarer/core/dates';
import type { Attachment, Trip } from '@dayfarer/core/records';
import { useMemo, useState, type ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { ActionMenu } from '@/shared/ui/ActionMenu';
import { useAttaching } from '../model/useAttaching';
import { AttachingDialog } from './AttachingDialog';
import { AttachmentSheet } from './AttachmentSheet';

const PHOTO_SOURCES = [
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose photos', icon: 'image-multiple-outline' },
] as const;
const ALL_SOURCES = [
  ...PHOTO_SOURCES,
  {
    source: 'documents',
    label: 'Add a document',
    detail: 'A PDF or an image, up to 20 MB',
    icon: 'file-document-outline',
  },
] as const;

export interface FileControls {
  open(attachment: Attachment): void;
  attachTo(date: CalendarDate): void;
}

/** `sheets` goes beside a list, whose recycled rows get only `controls`. */
export function useFileSheets(
  trip: Trip,
  { photosOnly = false } = {}
): { controls: FileControls; sheets: ReactNode } {
  const [opened, open] = useState<Attachment | null>(null);
  const [date, attachTo] = useState<CalendarDate | null>(null);
  const { state, attach, dismiss } = useAttaching(trip.id);
  const controls = useMemo(() => ({ open, attachTo }), []);

  const sheets = (
    <>
      {opened && (
        <AttachmentSheet trip={trip} opened={opened} onOpen={open} onClose={() => open(null)} />
      )}
      {date && (
        <ActionMenu
          title={`Add to ${formatDate(date)}`}
          actions={(photosOnly ? PHOTO_SOURCES : ALL_SOURCES).map(({ source, ...look }) => ({
            ...look,
            onPress: () => attach(source, date),
          }))}
          onClose={() => attachTo(null)}
        />
      )}
      <AttachingDialog state={state} onDismiss={dismiss} />
    </>
  );
  return { controls, sheets };
}
