import { childrenOf, getPropertyText, getPropertyValue, type Component } from './components';
import type { WorkBudget } from './workBudget';
import { timeAfter, timesOf, type EventTime, type ZoneLookup } from './times';

/** One VEVENT: a single event, a whole series, or one changed instance of a series. */
export interface CalendarEvent {
  source: Component;
  uid: string;
  sequence: number;
  isCancelled: boolean;
  start: EventTime;
  end: EventTime | undefined;
  rule: unknown;
  added: EventTime[];
  excepted: EventTime[];
  /** The start that this instance had in its series. */
  replaces: EventTime | undefined;
  replacesLaterOnes: boolean;
}

/** The events, gathered by the UID that a series shares with its changed instances. */
export async function readEvents(
  calendars: readonly Component[],
  zoneNamed: ZoneLookup,
  budget: WorkBudget
): Promise<{ eventGroups: CalendarEvent[][]; unreadable: number }> {
  const eventGroups = new Map<string, CalendarEvent[]>();
  let unreadable = 0;
  for (const calendar of calendars) {
    const cancelsAll = getPropertyText(calendar, 'method').toUpperCase() === 'CANCEL';
    for (const source of childrenOf([calendar], 'vevent')) {
      await budget.yieldIfDue();
      const event = readEvent(source, zoneNamed, cancelsAll);
      if (!event) unreadable += 1;
      else if (eventGroups.has(event.uid)) eventGroups.get(event.uid)?.push(event);
      else eventGroups.set(event.uid, [event]);
    }
  }
  return { eventGroups: [...eventGroups.values()], unreadable };
}

function readEvent(
  source: Component,
  zoneNamed: ZoneLookup,
  cancelsAll: boolean
): CalendarEvent | undefined {
  const times = (name: string): EventTime[] => timesOf(source, name, zoneNamed);
  const [replaces] = times('recurrence-id');
  const [start = replaces] = times('dtstart');
  if (!start || source.damaged.includes('end')) return undefined;
  return {
    source,
    uid: getPropertyText(source, 'uid') || deriveUid(source, start),
    sequence: Number(getPropertyValue(source, 'sequence')) || 0,
    isCancelled: cancelsAll || /^cancell?ed$/i.test(getPropertyText(source, 'status')),
    start,
    end: times('dtend')[0] ?? timeAfter(start, getPropertyText(source, 'duration').toUpperCase()),
    rule: getPropertyValue(source, 'rrule'),
    added: times('rdate'),
    excepted: times('exdate'),
    replaces,
    replacesLaterOnes: source.properties.some(([, { range }]) => /future/i.test(range ?? '')),
  };
}

/** From what stays the same each time that a calendar is exported. */
function deriveUid(source: Component, start: EventTime): string {
  return [getPropertyText(source, 'summary'), getPropertyText(source, 'location'), start.wall]
    .join('/')
    .replace(/\s/g, ' ');
}
