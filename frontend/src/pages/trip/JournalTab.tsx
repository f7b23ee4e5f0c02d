import { useCallback, useState, type ReactNode } from 'react';
import { SummarizeWithAi } from '@/features/ai-summary/ui/SummarizeWithAi';
import { PhotoStrip } from '@/features/attachments/ui/PhotoStrip';
import { useFileSheets } from '@/features/attachments/ui/useFileSheets';
import type { JournalPage } from '@/features/journal/model/pages';
import { EntrySheet } from '@/features/journal/ui/EntrySheet';
import { Journal } from '@/features/journal/ui/Journal';
import { useToday } from '@/shared/time/useToday';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { TabFrame } from './TabFrame';
import type { TripTabProps } from './tripTabProps';

export function JournalTab({ trip, canEdit, date }: TripTabProps): ReactNode {
  const today = useToday();
  const [page, setPage] = useState<JournalPage | null>(null);
  const { controls: files, sheets } = useFileSheets(trip, { photosOnly: true });

  const renderPhotos = useCallback(
    ({ entryKey }: JournalPage) =>
      entryKey.dayDate && (
        <PhotoStrip
          trip={trip}
          date={entryKey.dayDate}
          onOpen={files.open}
          className="pb-3.5 pl-3.5"
        />
      ),
    [trip, files]
  );

  const openDate = page?.entryKey.dayDate;
  const photos = openDate && (
    <>
      <PhotoStrip trip={trip} date={openDate} onOpen={files.open} />
      {canEdit && (
        <ChipRow>
          <Chip label="Add photos" icon="camera-outline" onPress={() => files.attachTo(openDate)} />
        </ChipRow>
      )}
    </>
  );

  return (
    <TabFrame footer={canEdit && <SummarizeWithAi trip={trip} />}>
      <Journal
        trip={trip}
        canEdit={canEdit}
        firstDate={date ?? today}
        onOpen={setPage}
        renderPhotos={renderPhotos}
      />
      {page && (
        <EntrySheet page={page} canEdit={canEdit} photos={photos} onClose={() => setPage(null)} />
      )}
      {sheets}
    </TabFrame>
  );
}
