import type { Trip } from '@dayfarer/core/records';
import { useMemo, type ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { StackScreen } from '@/shared/ui/StackScreen';
import { buildImportContext, selectImportRecords } from '../model/importContext';
import { useCalendarFiles } from '../model/useCalendarFiles';
import { IMPORT_TITLE } from './entryText';
import { PreviewScreen, type PreviewScreenProps } from './PreviewScreen';
import { UploadStatus } from './UploadStatus';

interface CalendarImporterProps extends Pick<PreviewScreenProps, 'onDone'> {
  trip: Trip;
}

export function CalendarImporter({ trip, onDone }: CalendarImporterProps): ReactNode {
  const records = usePlans((plans) => selectImportRecords(plans, trip.id));
  const context = useMemo(() => buildImportContext(trip, records), [trip, records]);
  const { state, pickFiles } = useCalendarFiles(context);

  if (
    state.status === 'success' &&
    state.calendar.items.length + state.calendar.lodgings.length > 0
  ) {
    return (
      <PreviewScreen
        fileNames={state.fileNames}
        calendar={state.calendar}
        context={context}
        onPickFiles={pickFiles}
        onDone={onDone}
      />
    );
  }
  return (
    <StackScreen title={IMPORT_TITLE} testID="import-pick-screen">
      <UploadStatus state={state} onPickFiles={pickFiles} />
    </StackScreen>
  );
}
