import ICAL from 'ical.js';
import { DAY_MS, MINUTE_MS } from '../../../common/time';
import { instantOf, startOfDay, UTC, wallTimeAt, type WallTime, type Zone } from '../zones';
import { propertiesOf, type Component } from './components';

export interface EventTime {
  wall: WallTime;
  isDate: boolean;
  /** Null for a date, a floating time, and a zone that nothing explains. */
  zone: Zone | null;
}

export type ZoneLookup = (name: string) => Zone | null;

const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?(Z)?|T::|$)/i;
/** In summer, midnight in New Zealand is 11:00 UTC on the day before. */
const EARLIEST_MIDNIGHT_MS = 13 * 60 * MINUTE_MS;

export function parseTime(value: unknown, zone: Zone | null = null): EventTime | undefined {
  const [, date, clock, seconds = '00', utcMark] = JCAL_TIME.exec(String(value)) ?? [];
  const day = Date.parse(`${date}T00:00Z`);
  const wall = Date.parse(`${date}T${clock ?? '00:00'}:${seconds}Z`);
  // Date.parse takes 30 February for a day in March.
  if (Number.isNaN(wall) || !new Date(day).toISOString().startsWith(`${date}`)) return undefined;
  if (!clock) return { wall, isDate: true, zone: null };
  return { wall, isDate: false, zone: utcMark ? UTC : zone };
}

/** Every time on every line of one property. A period counts by its start. */
export function timesOf(component: Component, name: string, zoneNamed?: ZoneLookup): EventTime[] {
  return propertiesOf(component, name).flatMap(([, { tzid }, , ...values]) => {
    const zone = tzid ? zoneNamed?.(tzid) : null;
    return values.flatMap((value) => parseTime(value, zone) ?? []);
  });
}

/** Days follow the clock and hours are exact, which differs across a clock change. */
export function timeAfter(start: EventTime, duration: string): EventTime | undefined {
  if (!/^\+?P(?=T?\d)(\d{1,4}[WD])*(T(\d{1,8}[HMS])+)?$/.test(duration)) return undefined;
  const { weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(duration);
  const zone = start.zone ?? UTC;
  const afterDays = instantOf(start.wall + (weeks * 7 + days) * DAY_MS, zone);
  const exactMs = (hours * 60 + minutes) * MINUTE_MS + seconds * 1000;
  return { ...start, wall: wallTimeAt(afterDays + exactMs, zone) };
}

/** The wall time of `time` in the zone of `reference`. */
export function convertToZoneOf(reference: EventTime, time: EventTime): WallTime {
  if (reference.isDate) {
    // Outlook names a day by its local midnight, in UTC.
    const isMidnight = time.zone === UTC && time.wall % (15 * MINUTE_MS) === 0;
    return startOfDay(time.wall + (isMidnight ? EARLIEST_MIDNIGHT_MS : 0));
  }
  if (!reference.zone || !time.zone || reference.zone === time.zone) return time.wall;
  return wallTimeAt(instantOf(time.wall, time.zone), reference.zone);
}

export function minutesBetween(start: EventTime, end: EventTime): number {
  const elapsed =
    start.zone && end.zone
      ? instantOf(end.wall, end.zone) - instantOf(start.wall, start.zone)
      : end.wall - start.wall;
  return Math.round(elapsed / MINUTE_MS);
}
