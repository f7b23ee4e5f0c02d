import type { DateRange } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { DAY_MS } from '../../../common/time';
import { UTC, wallTimeOf } from '../zones';
import type { WorkBudget } from './workBudget';
import type { CalendarEvent } from './events';
import type { Omissions } from './notices';
import { distanceFrom, occurrencesOf, type Occurrence } from './occurrences';
import type { Span } from './repeats';

type Counts = Pick<Omissions, 'cancelled' | 'cutSeries' | 'absentSeries' | 'unreadable'>;
type Selection = Counts & Pick<Omissions, 'farFromTrip' | 'overLimit'> & { shown: Occurrence[] };

/** The dates that a record can hold, with room for any zone and any arrival. */
const STORABLE: Span = { from: wallTimeOf('1902-01-01'), to: wallTimeOf('2198-01-01') };
/** Enough to show that a file is for other dates, without listing years of a whole calendar. */
const MOST_OUTSIDE_TRIP = 200;

/** What the preview lists: all within the trip, up to the limit, and the nearest of the rest. */
export async function selectOccurrences(
  eventGroups: readonly CalendarEvent[][],
  trip: DateRange | undefined,
  budget: WorkBudget
): Promise<Selection> {
  const counts: Counts = { cancelled: 0, cutSeries: 0, absentSeries: 0, unreadable: 0 };
  const inside: Occurrence[] = [];
  const outside: { occurrence: Occurrence; distance: number }[] = [];

  // Single events go first, so that a daily meeting never crowds out a flight.
  for (const eventGroup of eventGroups.toSorted(
    (a, b) => Number(repeats(a)) - Number(repeats(b))
  )) {
    if (inside.length > LIMITS.calendarEvents) break;
    await budget.yieldIfDue();
    const span = trip ? spanOf(trip, eventGroup) : STORABLE;
    const { occurrences, isCut } = occurrencesOf(eventGroup, span, budget);
    if (isCut) counts.cutSeries += 1;
    else if (occurrences.length === 0) counts.absentSeries += 1;

    for (const occurrence of occurrences) {
      const distance = distanceFrom(span, occurrence);
      if (occurrence.event.isCancelled) counts.cancelled += 1;
      else if (!isStorable(occurrence)) counts.unreadable += 1;
      else if (distance === 0) inside.push(occurrence);
      else outside.push({ occurrence, distance });
    }
  }

  const nearest = outside.sort((a, b) => a.distance - b.distance).slice(0, MOST_OUTSIDE_TRIP);
  const all = [...inside, ...nearest.map(({ occurrence }) => occurrence)];
  return {
    ...counts,
    shown: all.slice(0, LIMITS.calendarEvents),
    farFromTrip: outside.length - nearest.length,
    overLimit: all.length > LIMITS.calendarEvents,
  };
}

function repeats(eventGroup: readonly CalendarEvent[]): boolean {
  return eventGroup.some(({ rule }) => rule);
}

/** A UTC time can be on another date where it happens. */
function spanOf({ startDate, endDate }: DateRange, eventGroup: readonly CalendarEvent[]): Span {
  const margin = eventGroup.some(({ start }) => start.zone === UTC) ? (14 / 24) * DAY_MS : 0;
  return { from: wallTimeOf(startDate) - margin, to: wallTimeOf(endDate, '23:59') + margin };
}

function isStorable({ start, end = start }: Occurrence): boolean {
  return [start, end].every(({ wall }) => wall >= STORABLE.from && wall <= STORABLE.to + DAY_MS);
}
