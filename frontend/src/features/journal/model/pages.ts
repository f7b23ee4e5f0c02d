import { datesIn, isWithin, type CalendarDate } from '@dayfarer/core/dates';
import {
  journalDayId,
  type Destination,
  type JournalEntry,
  type Trip,
} from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { dayNumberOf, findDestinationByDate, staysOf } from '@dayfarer/core/trips';
import { formatDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import type { EntryKey } from './EntryDraft';
import { otherVersions } from './versions';

/** A place to write: a summary, a day of the trip, or an entry outside its dates. */
export interface JournalPage {
  section: 'summary' | 'day' | 'unscheduled';
  entryKey: EntryKey;
  title: string;
  subtitle: string;
}

export function dayPages(trip: Trip, destinations: readonly Destination[]): JournalPage[] {
  const stays = staysOf(trip, destinations);
  return datesIn(trip).map((dayDate) => ({
    section: 'day',
    entryKey: { id: journalDayId(trip.id, dayDate), tripId: trip.id, dayDate },
    title: `Day ${dayNumberOf(trip, dayDate)}`,
    subtitle: joinFacts([formatDate(dayDate), findDestinationByDate(stays, dayDate)?.name]),
  }));
}

/** Summaries, then every day, then what was written for dates that the trip no longer has. */
export function journalPages(
  trip: Trip,
  days: readonly JournalPage[],
  entries: readonly JournalEntry[]
): JournalPage[] {
  const sorted = [...entries].sort(
    (a, b) => compareText(a.dayDate ?? '', b.dayDate ?? '') || compareText(a.id, b.id)
  );
  const written = sorted.filter(
    (entry) => !entry.isAiSummary && otherVersions(entry, null).length > 0
  );
  return [
    ...sorted
      .filter((entry) => entry.isAiSummary)
      .map((entry) => pageOf(entry, 'summary', 'Trip summary')),
    ...days.flatMap((day) => pagesOn(day, written)),
    ...written
      .filter(({ dayDate }) => !isWithin(dayDate, trip))
      .map((entry) => pageOf(entry, 'unscheduled', 'Unscheduled')),
  ];
}

/** The API lets another client give a day's entry any id, and its text must show all the same. */
function pagesOn(day: JournalPage, written: readonly JournalEntry[]): JournalPage[] {
  const entries = written.filter(({ dayDate }) => dayDate === day.entryKey.dayDate);
  if (entries.length === 0) return [day];
  return entries.map(({ id }) =>
    id === day.entryKey.id ? day : { ...day, entryKey: { ...day.entryKey, id } }
  );
}

function pageOf(
  { id, tripId, dayDate }: JournalEntry,
  section: JournalPage['section'],
  title: string
): JournalPage {
  return {
    section,
    entryKey: { id, tripId, dayDate },
    title,
    subtitle: dayDate ? formatDate(dayDate) : '',
  };
}

export function indexOfDate(pages: readonly JournalPage[], date: CalendarDate | undefined): number {
  return pages.findIndex(({ entryKey }) => entryKey.dayDate === date);
}
