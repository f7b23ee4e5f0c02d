import type { CalendarDate, ClockTime } from '@dayfarer/core/dates';
import { memoize } from '../../common/memoize';
import { DAY_MS, MINUTE_MS, utcOffsetIn } from '../../common/time';

/** A local date and time without a zone, encoded as the epoch milliseconds of that time in UTC. */
export type WallTime = number;

export interface Zone {
  /** Null for a zone that a file describes, and that has no IANA name we know. */
  tz: string | null;
  /** Milliseconds east of UTC. */
  offsetAt(instant: number): number;
}

const WEEK_MS = 7 * DAY_MS;

export const UTC: Zone = { tz: 'UTC', offsetAt: () => 0 };

/** Asking for an offset is slow, so a week that begins and ends with the same one is asked once. */
export function ianaZone(tz: string): Zone {
  const exactly = (instant: number): number => utcOffsetIn(tz, new Date(instant)) * MINUTE_MS;
  const atStartOf = memoize((week: number) => exactly(week * WEEK_MS));
  return {
    tz,
    offsetAt(instant) {
      const week = Math.floor(instant / WEEK_MS);
      return atStartOf(week) === atStartOf(week + 1) ? atStartOf(week) : exactly(instant);
    },
  };
}

export function wallTimeAt(instant: number, zone: Zone): WallTime {
  return instant + zone.offsetAt(instant);
}

/**
 * A time that a clock change skips moves forward by the gap, and a repeated one is the first.
 * dayjs picks between the two by the season in which it is asked, so only its offsets are used.
 */
export function instantOf(wall: WallTime, zone: Zone): number {
  const byOldOffset = wall - zone.offsetAt(wall - DAY_MS);
  const byNewOffset = wall - zone.offsetAt(wall + DAY_MS);
  return [byOldOffset, byNewOffset].find((each) => wallTimeAt(each, zone) === wall) ?? byOldOffset;
}

export function wallTimeOf(date: CalendarDate, time: ClockTime = '00:00'): WallTime {
  return Date.parse(`${date}T${time}Z`);
}

export function dateOf(wall: WallTime): CalendarDate {
  return new Date(wall).toISOString().slice(0, 10);
}

export function timeOf(wall: WallTime): ClockTime {
  return new Date(wall).toISOString().slice(11, 16);
}

export function startOfDay(wall: WallTime): WallTime {
  return Math.floor(wall / DAY_MS) * DAY_MS;
}
