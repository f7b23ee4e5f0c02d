import type { JournalEntry } from '@dayfarer/core/records';
import { getResolvedTextIds } from '@/shared/journal/resolvedTexts';
import type { Workspace } from '@/shared/sync';

interface Editor extends Pick<Workspace, 'write'> {
  newId(): string;
}

/** Whether it holds anyone's own words. */
export function isEdited({ text, textId, generatedTextId }: JournalEntry): boolean {
  return text.trim() !== '' && (textId === null || textId !== generatedTextId);
}

/** The summary that a new one would take the place of: an untouched one before an edited one. */
export function earlierSummary(entries: readonly JournalEntry[]): JournalEntry | undefined {
  const summaries = entries.filter(({ isAiSummary }) => isAiSummary);
  return summaries.find((summary) => !isEdited(summary)) ?? summaries[0];
}

/** Returns an undo function. */
export function addSummary({ write, newId }: Editor, tripId: string, text: string): () => void {
  const textId = newId();
  const fields = { text, textId, generatedTextId: textId, isAiSummary: true };
  const id = write.create('journalEntry', { ...fields, tripId });
  return () => write.remove('journalEntry', { tripId, id });
}

/** Returns an undo function. */
export function replaceSummary(editor: Editor, earlier: JournalEntry, text: string): () => void {
  const replaced = rewrite(editor, earlier, text, { isGenerated: true });
  return () => void rewrite(editor, replaced, earlier.text, { isGenerated: !isEdited(earlier) });
}

/** Names only the text that was seen here, so an edit made meanwhile on another device is kept. */
function rewrite(
  { write, newId }: Editor,
  entry: JournalEntry,
  text: string,
  { isGenerated }: { isGenerated: boolean }
): JournalEntry {
  const textId = newId();
  const fields = {
    text,
    textId,
    replacesTextIds: getResolvedTextIds(entry).concat(entry.textId ?? []),
    generatedTextId: isGenerated ? textId : entry.generatedTextId,
  };
  write.update('journalEntry', entry, fields);
  return { ...entry, ...fields };
}
