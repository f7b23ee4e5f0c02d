import { addDays, type CalendarDate } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { journalDayId, type JournalEntry } from '@dayfarer/core/records';
import type { Writer } from '@/shared/sync';

type DayEntry = JournalEntry & { dayDate: CalendarDate };

interface Carried {
  text: string;
  /** The unmerged texts that went into `text`. */
  mergedIds: string[];
}

export function writtenDays(entries: readonly JournalEntry[]): DayEntry[] {
  return entries.filter(
    (entry): entry is DayEntry =>
      entry.dayDate !== null && !entry.isAiSummary && carriedFrom(entry).text !== ''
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
    const seenIds = [...(entry.textId ? [entry.textId] : []), ...carriedFrom(entry).mergedIds];
    write.update('journalEntry', entry, { text, textId: newId(), replacesTextIds: seenIds });
  }

  const vacated = new Set<JournalEntry>(writtenDays(entries));
  for (const source of writtenDays(entries)) {
    const { tripId } = source;
    const { text } = carriedFrom(source);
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

/** Unmerged texts travel under the day's own. One that does not fit stays readable where it is. */
function carriedFrom(entry: JournalEntry): Carried {
  const carried: Carried = { text: entry.text, mergedIds: [] };
  for (const other of entry.otherTexts) {
    const joined = [carried.text, other.text].filter(Boolean).join('\n\n');
    if (joined.length > LIMITS.journalLength) continue;
    carried.text = joined;
    carried.mergedIds.push(other.textId);
  }
  return carried;
}
