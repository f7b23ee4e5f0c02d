import { childrenOf, textOf, valueOf, type Component } from './components';
import type { Effort } from './effort';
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
  effort: Effort
): Promise<{ families: CalendarEvent[][]; unreadable: number }> {
  const families = new Map<string, CalendarEvent[]>();
  let unreadable = 0;
  for (const calendar of calendars) {
    const cancelsAll = textOf(calendar, 'method').toUpperCase() === 'CANCEL';
    for (const source of childrenOf([calendar], 'vevent')) {
      await effort.giveWay();
      const event = readEvent(source, zoneNamed, cancelsAll);
      if (!event) unreadable += 1;
      else if (families.has(event.uid)) families.get(event.uid)?.push(event);
      else families.set(event.uid, [event]);
    }
  }
  return { families: [...families.values()], unreadable };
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
    uid: textOf(source, 'uid') || madeUpUid(source, start),
    sequence: Number(valueOf(source, 'sequence')) || 0,
    isCancelled: cancelsAll || /^cancell?ed$/i.test(textOf(source, 'status')),
    start,
    end: times('dtend')[0] ?? timeAfter(start, textOf(source, 'duration').toUpperCase()),
    rule: valueOf(source, 'rrule'),
    added: times('rdate'),
    excepted: times('exdate'),
    replaces,
    replacesLaterOnes: source.properties.some(([, { range }]) => /future/i.test(range ?? '')),
  };
}

/** From what stays the same each time that a calendar is exported. */
function madeUpUid(source: Component, start: EventTime): string {
  return [textOf(source, 'summary'), textOf(source, 'location'), start.wall]
    .join('/')
    .replace(/\s/g, ' ');
}
