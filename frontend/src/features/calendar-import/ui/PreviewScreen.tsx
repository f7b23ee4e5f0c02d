import type { CalendarImport } from '@dayfarer/core/api';
import type { CalendarDate } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TextLink } from '@/shared/ui/TextLink';
import { useToast } from '@/shared/ui/useToast';
import type { ImportContext } from '../model/importContext';
import { importEntries } from '../model/importEntries';
import { usePreview } from '../model/usePreview';
import { IMPORT_TITLE } from './entryText';
import { PreviewHeader } from './PreviewHeader';
import { PreviewList } from './PreviewList';

export interface PreviewScreenProps {
  fileNames: string;
  calendar: CalendarImport;
  context: ImportContext;
  onPickFiles: () => void;
  /** `firstDate` is the earliest imported date, preferring dates within the trip. */
  onDone: (firstDate?: CalendarDate) => void;
}

export function PreviewScreen(props: PreviewScreenProps): ReactNode {
  const { fileNames, calendar, context, onPickFiles, onDone } = props;
  const workspace = useWorkspace();
  const toast = useToast();
  const preview = usePreview(calendar, context);
  const { selectableEntries, selectedEntries } = preview;
  const isAllSelected = selectedEntries.size === selectableEntries.length;
  const countLabel = countOf(selectedEntries.size, 'event');

  function importSelection(): void {
    const entries = preview.rows.flatMap((row) =>
      row.type === 'entry' && selectedEntries.has(row.entry) ? [row.entry] : []
    );
    const undo = importEntries(workspace, context.trip.id, entries);
    toast(`Imported ${countLabel}`, { undo });
    onDone(entries[0]?.date);
  }

  const toggleAllLink = selectableEntries.length > 1 && (
    <TextLink
      label={isAllSelected ? 'Untick all' : 'Tick all'}
      onPress={() => preview.setSelected(selectableEntries, !isAllSelected)}
    />
  );
  const footer =
    selectableEntries.length === 0 ? (
      <Button label="Back to the trip" variant="tonal" onPress={() => onDone()} />
    ) : (
      <Button
        label={selectedEntries.size > 0 ? `Import ${countLabel}` : 'Tick the events to import'}
        disabled={selectedEntries.size === 0}
        onPress={importSelection}
      />
    );
  const header = (
    <PreviewHeader
      fileNames={fileNames}
      entries={preview.entries}
      notices={calendar.notices}
      context={context}
      onPickFiles={onPickFiles}
      onSetAllZones={preview.setAllZones}
    />
  );
  return (
    <StackScreen
      title={IMPORT_TITLE}
      action={toggleAllLink}
      footer={footer}
      scroll={false}
      testID="import-preview-screen"
    >
      <PreviewList preview={preview} context={context} header={header} />
    </StackScreen>
  );
}
