import { addDays, datesIn, startOfWeek, type CalendarDate } from '@dayfarer/core/dates';
import type { TickDays } from '@dayfarer/core/progress';

export interface HeatDay {
  date: CalendarDate;
  /** Finished tasks. A day with any counts for the streak. */
  tasks: number;
}

/** The last `weekCount` weeks, oldest first. The last one ends at `lastDate`. */
export function heatWeeks(
  days: TickDays,
  lastDate: CalendarDate,
  weekCount: number,
  firstWeekday: number
): HeatDay[][] {
  const startDate = addDays(startOfWeek(lastDate, firstWeekday), -7 * (weekCount - 1));
  const all = datesIn({ startDate, endDate: lastDate }).map((date) => ({
    date,
    tasks: days.get(date)?.tasks ?? 0,
  }));
  return Array.from({ length: weekCount }, (_, week) => all.slice(week * 7, week * 7 + 7));
}

/** The first of a month, if a week holds one. */
export function monthStartIn(week: readonly HeatDay[]): CalendarDate | undefined {
  return week.find(({ date }) => date.endsWith('-01'))?.date;
}
