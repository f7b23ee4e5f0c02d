import { isWithin, type CalendarDate } from '@dayfarer/core/dates';
import type { Attachment } from '@dayfarer/core/records';
import { phaseOf } from '@dayfarer/core/trips';
import { sortByDescending } from '../lists';
import { listOf } from '../words';
import type { TripSnapshot } from '../tripSnapshot';
import { selectHighlights } from './highlights';
import { formatMonthDay, spellOutCount, type Sentences } from './wording';

const MAX_IDEAS = 3;

/** What the trip holds beside its days: loose ideas, photos and journal entries. */
export function describeExtras({
  trip,
  today,
  itineraryItems,
  attachments,
  journalEntries,
}: TripSnapshot): Sentences {
  const isOver = phaseOf(trip, today) === 'past';
  const unscheduled = itineraryItems.filter(({ dayDate }) => !isWithin(dayDate, trip));
  const ideas = selectHighlights(unscheduled, MAX_IDEAS).highlights.map(({ name }) => name);
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const entries = journalEntries.filter(({ isAiSummary, text }) => !isAiSummary && text.trim());
  const kept = [
    ...(photos.length > 0 ? [spellOutCount(photos.length, 'photo')] : []),
    ...(entries.length > 0
      ? [spellOutCount(entries.length, 'journal entry', 'journal entries')]
      : []),
  ];
  const busiest = mostPhotographedDay(photos);
  return [
    ideas.length > 0 && `No day ${isOver ? 'was' : 'has yet been'} set for ${listOf(ideas)}.`,
    kept.length > 0 &&
      (isOver
        ? `The trip left ${listOf(kept)} to remember it by.`
        : `So far the trip has ${listOf(kept)}.`),
    busiest && `The most photographed day ${isOver ? 'was' : 'is'} ${formatMonthDay(busiest)}.`,
  ];
}

/** Undefined unless one of several days stands out. */
function mostPhotographedDay(photos: Attachment[]): CalendarDate | undefined {
  const counts = new Map<CalendarDate, number>();
  for (const { dayDate } of photos) counts.set(dayDate, (counts.get(dayDate) ?? 0) + 1);
  const [first, second] = sortByDescending([...counts], ([, count]) => count);
  return first && second && first[1] > second[1] ? first[0] : undefined;
}
