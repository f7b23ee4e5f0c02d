import { startOfDay, type WallTime } from '../zones';
import type { WorkBudget } from './workBudget';
import type { CalendarEvent } from './events';
import { repeatsOf, type Span } from './repeats';
import { convertToZoneOf, type EventTime } from './times';

/** One time that an event takes place. */
export interface Occurrence extends Pick<CalendarEvent, 'start' | 'end'> {
  event: CalendarEvent;
  /** Tells it from others with its UID: the start that it had before any move. */
  instance: WallTime | null;
}

interface Expansion {
  occurrences: Occurrence[];
  isCut: boolean;
}

/** When the events of one UID take place, cancelled ones included. Repeats are kept to `span`. */
export function occurrencesOf(
  eventGroup: CalendarEvent[],
  span: Span,
  budget: WorkBudget
): Expansion {
  const originals = newestOriginals(eventGroup.filter(({ replaces }) => !replaces));
  const series = originals.find(({ rule, added }) => rule || added.length > 0);
  const changes = changesByInstance(eventGroup, series ?? originals[0]);
  const isCut = eventGroup.some(({ source }) => source.damaged.includes('rrule'));

  const singles = originals
    .filter((event) => event !== series && !changes.has(event.start.wall))
    .map((event) => once(event, originals.length > 1 ? event.start.wall : null));
  if (series?.isCancelled) return { occurrences: [...singles, once(series, null)], isCut };

  const changed = [...changes].map(([instance, event]) => once(event, instance));
  if (!series) return { occurrences: [...singles, ...changed], isCut };

  const repeats = expand(series, changes, span, budget);
  const inSpan = [...changed, ...repeats.occurrences].filter(
    (each) => distanceFrom(span, each) === 0
  );
  return { occurrences: [...singles, ...inSpan], isCut: repeats.isCut };
}

/** In milliseconds, and 0 for an occurrence that touches the span. */
export function distanceFrom(span: Span, { start, end = start }: Occurrence): number {
  return Math.max(0, start.wall - span.to, span.from - Math.max(start.wall, end.wall - 1));
}

/** A higher sequence replaces a lower one. Some airlines give every leg one UID, and all are kept. */
function newestOriginals(events: CalendarEvent[]): CalendarEvent[] {
  const newest = events.reduce((highest, { sequence }) => Math.max(highest, sequence), -Infinity);
  const current = events.filter(({ sequence }) => sequence === newest);
  return [...new Map(current.map((event) => [event.start.wall, event])).values()];
}

function changesByInstance(
  eventGroup: CalendarEvent[],
  original: CalendarEvent | undefined
): Map<WallTime, CalendarEvent> {
  const changes = new Map<WallTime, CalendarEvent>();
  for (const event of eventGroup.toSorted((a, b) => a.sequence - b.sequence)) {
    if (event.replaces)
      changes.set(convertToZoneOf((original ?? event).start, event.replaces), event);
  }
  return changes;
}

function expand(
  series: CalendarEvent,
  changes: ReadonlyMap<WallTime, CalendarEvent>,
  span: Span,
  budget: WorkBudget
): Expansion {
  const { start, end = start, rule, added } = series;
  const turns = [...changes]
    .filter(([, event]) => event.replacesLaterOnes)
    .sort(([a], [b]) => b - a);
  // An instance can begin outside the span and still last, or be moved, into it.
  const reach = turns.reduce(
    (longest, [instance, event]) => Math.max(longest, Math.abs(event.start.wall - instance)),
    Math.max(0, end.wall - start.wall)
  );
  const { starts, isCut } = rule
    ? repeatsOf(rule, start, { from: span.from - reach, to: span.to + reach }, budget)
    : { starts: [], isCut: false };

  const listed = [start, ...added].map((time) => convertToZoneOf(start, time));
  const isExcepted = exceptionsOf(series);
  const occurrences = [...new Set([...listed, ...(start.isDate ? starts.map(startOfDay) : starts)])]
    .filter((instance) => !changes.has(instance) && !isExcepted(instance))
    .map((instance) => {
      const [since, event] = turns.find(([turn]) => turn < instance) ?? [start.wall, series];
      const later = (time: EventTime): EventTime => ({
        ...time,
        wall: time.wall + instance - since,
      });
      return { event, instance, start: later(event.start), end: event.end && later(event.end) };
    });
  return { occurrences, isCut };
}

function exceptionsOf({ start, excepted }: CalendarEvent): (instance: WallTime) => boolean {
  const times = new Set(excepted.map((time) => convertToZoneOf(start, time)));
  const days = new Set(excepted.filter(({ isDate }) => isDate).map(({ wall }) => wall));
  return (instance) => times.has(instance) || days.has(startOfDay(instance));
}

function once(event: CalendarEvent, instance: WallTime | null): Occurrence {
  return { event, instance, start: event.start, end: event.end };
}
