import { KINDS } from '@dayfarer/core/records';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { joinFacts } from '@/shared/format/joinFacts';
import { useServices } from '@/shared/services';
import { usePlans, useWorkspace } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useDraft } from '@/shared/ui/useDraft';
import { useSheet } from '@/shared/ui/useSheet';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { EntryDraft } from '../model/EntryDraft';
import type { JournalPage } from '../model/pages';
import { otherVersions } from '../model/versions';
import { OtherVersion } from './OtherVersion';

const TEXT_SCHEMA = KINDS.journalEntry.fields.text.unwrap();
/** Each save is queued whole, and a journal is typed for minutes on end. */
const SAVE_WITHIN_MS = 2000;

interface EntrySheetProps {
  page: JournalPage;
  canEdit: boolean;
  photos: ReactNode;
  onClose: () => void;
}

export function EntrySheet({ page, canEdit, photos, onClose }: EntrySheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const workspace = useWorkspace();
  const { newId } = useServices();
  const removeWithUndo = useRemoveWithUndo();
  const entry = usePlans((plans) => plans.find('journalEntry', page.entryKey));
  const [draft] = useState(() => new EntryDraft(workspace, page.entryKey, newId, entry));
  const seen = useStore(draft.seen);
  const field = useDraft({
    value: seen.text,
    schema: TEXT_SCHEMA,
    saveWithinMs: SAVE_WITHIN_MS,
    onSave: (text) => draft.save(text),
  });

  /** On a phone, pressing a button leaves the field focused. */
  function savedDraft(): EntryDraft {
    field.onBlur();
    return draft;
  }

  function deleteSummary(): void {
    savedDraft();
    removeWithUndo('journalEntry', page.entryKey, 'Summary deleted');
    sheet.close();
  }

  const footer = canEdit && (
    <View className="flex-row gap-3">
      {page.section === 'summary' && (
        <Button variant="danger" label="Delete" onPress={deleteSummary} />
      )}
      <Button label="Done" disabled={!!field.error} className="flex-1" onPress={sheet.close} />
    </View>
  );

  return (
    <Sheet
      control={sheet}
      title={joinFacts([page.title, page.subtitle])}
      dirty={!!field.error}
      footer={footer}
      testID="journal-entry-sheet"
    >
      {photos}
      {canEdit ? (
        <TextField
          {...field}
          label="Journal entry"
          hideLabel
          hint="Saved as you type."
          placeholder="What do you want to remember?"
          multiline
          autoFocus={seen.text === ''}
          scrollEnabled={false}
        />
      ) : (
        <Text selectable>{field.value}</Text>
      )}
      {otherVersions(entry, seen.textId)
        .filter(({ text }) => text !== seen.text)
        .map((version) => (
          <OtherVersion
            key={version.textId}
            version={version}
            canEdit={canEdit && !field.error}
            draft={savedDraft}
          />
        ))}
    </Sheet>
  );
}
