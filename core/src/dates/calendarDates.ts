import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `YYYY-MM-DD`: a day on the wall calendar, in no zone. Two of them compare as strings. */
export type CalendarDate = string;

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MINUTE_MS = 60_000;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dayjs.utc(date).add(days, 'day').toISOString().slice(0, 10);
}

export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return dayjs.utc(date).add(months, 'month').format('YYYY-MM-DD');
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / (24 * 60 * MINUTE_MS);
}

/** Counts both ends. */
export function dayCount({ startDate, endDate }: DateRange): number {
  return daysBetween(startDate, endDate) + 1;
}

export function datesIn(range: DateRange): CalendarDate[] {
  return Array.from({ length: dayCount(range) }, (_, index) => addDays(range.startDate, index));
}

export function isWithin(date: CalendarDate | null, { startDate, endDate }: DateRange): boolean {
  return date !== null && date >= startDate && date <= endDate;
}

/** 1 for January to 12 for December. */
export function getMonthNumber(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return dayjs.utc(date).day() || 7;
}

export function startOfWeek(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

/** The date that this device's own clock shows at `now`. */
export function localDate(now: Date): CalendarDate {
  return dayjs(now).format('YYYY-MM-DD');
}

/** The date at `instant` for someone `utcOffsetMin` minutes east of UTC. */
export function dateAtOffset(instant: string, utcOffsetMin: number): CalendarDate {
  return new Date(Date.parse(instant) + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}
