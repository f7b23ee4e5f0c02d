import { dateAtOffset, type CalendarDate } from '@dayfarer/core/dates';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export type Clock = () => Date;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function instantAfter(now: Date, ms: number): string {
  return new Date(now.getTime() + ms).toISOString();
}

/** Minutes east of UTC. */
export function utcOffsetIn(tz: string, now: Date): number {
  return dayjs(now).tz(tz).utcOffset();
}

export function getLocalDate(tz: string, now: Date): CalendarDate {
  return dateAtOffset(now.toISOString(), utcOffsetIn(tz, now));
}
