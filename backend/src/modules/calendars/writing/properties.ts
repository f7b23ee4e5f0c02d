import { addDays, type CalendarDate } from '@dayfarer/core/dates';
import { EXTRAS_PROPERTY, packExtras, uidFor } from '../ownEvents';
import type { Property } from '../reading/components';
import { instantOf, type WallTime, type Zone } from '../zones';

export type EventComponent = ['vevent', Property[], []];

/** Calendar apps take an event again only when its sequence has grown, and it must fit 31 bits. */
const SEQUENCE_START = Date.parse('2025-01-01');

export function eventFor(
  record: { id: string; updatedAt: string },
  properties: Property[],
  extras: Parameters<typeof packExtras>[0]
): EventComponent {
  const updatedAt = Date.parse(record.updatedAt);
  const sequence = Math.max(0, Math.floor((updatedAt - SEQUENCE_START) / 1000));
  return [
    'vevent',
    [
      ...createTextProperty('uid', uidFor(record.id)),
      ['dtstamp', {}, 'date-time', `${dateTimeText(updatedAt)}Z`],
      ['sequence', {}, 'integer', sequence],
      ...properties,
      [EXTRAS_PROPERTY, {}, 'unknown', packExtras(extras)],
    ],
    [],
  ];
}

/** ical.js escapes a line feed, but would let a carriage return end the line. */
export function createTextProperty(name: string, value: string | null): Property[] {
  if (!value) return [];
  return [[name, {}, 'text', value.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '')]];
}

/** Both dates included. It leaves the days free for other plans. */
export function createAllDayProperties(first: CalendarDate, last: CalendarDate): Property[] {
  return [
    ['dtstart', {}, 'date', first],
    ['dtend', {}, 'date', addDays(last > first ? last : first, 1)],
    ...createTextProperty('transp', 'TRANSPARENT'),
  ];
}

/** In UTC where the zone is known. Otherwise floating, which keeps its clock time everywhere. */
export interface Moment {
  ms: number;
  isUtc: boolean;
}

export function momentOf(wall: WallTime, zone: Zone | null): Moment {
  return { ms: zone ? instantOf(wall, zone) : wall, isUtc: zone !== null };
}

/** An end is left out unless it is of the start's kind and later, as the format demands. */
export function createTimeProperties(start: Moment, end: Moment): Property[] {
  const property = (name: string, { ms, isUtc }: Moment): Property => [
    name,
    {},
    'date-time',
    dateTimeText(ms) + (isUtc ? 'Z' : ''),
  ];
  const hasEnd = end.isUtc === start.isUtc && end.ms > start.ms;
  return [property('dtstart', start), ...(hasEnd ? [property('dtend', end)] : [])];
}

function dateTimeText(ms: number): string {
  return new Date(ms).toISOString().slice(0, 19);
}
