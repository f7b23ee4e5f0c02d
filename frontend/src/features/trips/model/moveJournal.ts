import { addDays, type CalendarDate } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { journalDayId, type JournalEntry } from '@dayfarer/core/records';
import { getResolvedTextIds } from '@/shared/journal/resolvedTexts';
import type { Writer } from '@/shared/sync';

type DayEntry = JournalEntry & { dayDate: CalendarDate };

interface CombinedText {
  text: string;
  /** The ids of the other texts that are in `text`, or were dismissed. */
  resolvedIds: string[];
}

export function writtenDays(entries: readonly JournalEntry[]): DayEntry[] {
  return entries.filter(
    (entry): entry is DayEntry =>
      entry.dayDate !== null && !entry.isAiSummary && combineTexts(entry).text !== ''
  );
}

/**
 * A journal day's id derives from its date, so the records stay and their texts move. Each write
 * replaces only texts that this device has seen: one written elsewhere meanwhile is kept.
 */
export function moveJournal(
  write: Writer,
  entries: readonly JournalEntry[],
  days: number,
  newId: () => string
): void {
  function rewrite(entry: JournalEntry, text: string): void {
    const seenIds = [...(entry.textId ? [entry.textId] : []), ...combineTexts(entry).resolvedIds];
    write.update('journalEntry', entry, { text, textId: newId(), replacesTextIds: seenIds });
  }

  const vacated = new Set<JournalEntry>(writtenDays(entries));
  for (const source of writtenDays(entries)) {
    const { tripId } = source;
    const { text } = combineTexts(source);
    const dayDate = addDays(source.dayDate, days);
    const id = journalDayId(tripId, dayDate);
    const target = entries.find((entry) => entry.id === id);
    if (target) {
      rewrite(target, text);
      vacated.delete(target);
    } else {
      write.create('journalEntry', { id, tripId, dayDate, text, textId: newId(), deleted: false });
    }
  }
  for (const entry of vacated) rewrite(entry, '');
}

/** Appends the unresolved other texts. One that exceeds the length limit stays on its old date. */
function combineTexts(entry: JournalEntry): CombinedText {
  const combined: CombinedText = { text: entry.text, resolvedIds: getResolvedTextIds(entry) };
  for (const other of entry.otherTexts) {
    if (combined.resolvedIds.includes(other.textId)) continue;
    const joined = [combined.text, other.text].filter(Boolean).join('\n\n');
    if (joined.length > LIMITS.journalLength) continue;
    combined.text = joined;
    combined.resolvedIds.push(other.textId);
  }
  return combined;
}
