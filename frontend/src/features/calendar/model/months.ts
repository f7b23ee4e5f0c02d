import {
  addDays,
  datesIn,
  daysBetween,
  startOfWeek,
  addMonths,
  type CalendarDate,
  type DateRange,
} from '@dayfarer/core/dates';
import { compareText } from '@dayfarer/core/text';

export interface Week extends DateRange {
  dates: CalendarDate[];
}

type Spanning = DateRange & { id: string };

/** The part of a trip that falls in one week. */
export interface Bar<Trip> {
  trip: Trip;
  /** From 0. */
  column: number;
  length: number;
  startsHere: boolean;
  endsHere: boolean;
}

/** A month is named by its first date. */
export function monthOf(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Whole weeks, so the first and the last may reach into other months. */
export function weeksOf(month: CalendarDate, firstWeekday: number): Week[] {
  const first = startOfWeek(month, firstWeekday);
  const count = Math.ceil(daysBetween(first, addMonths(month, 1)) / 7);
  return Array.from({ length: count }, (_, index) => {
    const range = { startDate: addDays(first, index * 7), endDate: addDays(first, index * 7 + 6) };
    return { ...range, dates: datesIn(range) };
  });
}

/** A week's bars in rows. Each goes in the first row with room, so only those that overlap stack. */
export function barRows<Trip extends Spanning>(
  week: DateRange,
  trips: readonly Trip[]
): Bar<Trip>[][] {
  const inWeek = trips
    .filter((trip) => trip.startDate <= week.endDate && trip.endDate >= week.startDate)
    .sort((a, b) => compareText(a.startDate, b.startDate) || compareText(a.id, b.id));
  const rows: Bar<Trip>[][] = [];
  for (const trip of inWeek) {
    const row = rows.find((bars) => bars.every((bar) => bar.trip.endDate < trip.startDate));
    if (row) row.push(barOf(trip, week));
    else rows.push([barOf(trip, week)]);
  }
  return rows;
}

function barOf<Trip extends Spanning>(trip: Trip, week: DateRange): Bar<Trip> {
  const first = daysBetween(week.startDate, trip.startDate);
  const last = daysBetween(week.startDate, trip.endDate);
  const column = Math.max(first, 0);
  return {
    trip,
    column,
    length: Math.min(last, 6) - column + 1,
    startsHere: first >= 0,
    endsHere: last <= 6,
  };
}
