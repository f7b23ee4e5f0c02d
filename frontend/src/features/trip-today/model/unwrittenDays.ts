import { datesIn, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
import type { JournalEntry } from '@dayfarer/core/records';

export function unwrittenDays(trip: DateRange, entries: readonly JournalEntry[]): CalendarDate[] {
  const written = entries.filter(({ text }) => text.trim() !== '').map(({ dayDate }) => dayDate);
  return datesIn(trip).filter((date) => !written.includes(date));
}
