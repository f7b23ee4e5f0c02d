import { addDays, daysBetween, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
import { deviceLocale } from './deviceLocale';

const DATE_STYLES = {
  /** Apr 12 */
  short: { month: 'short', day: 'numeric' },
  /** Apr 12, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Mon, Apr 12 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Monday, April 12 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Monday, April 12, 2027 */
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  monthShortAndYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const A_SUNDAY = '2023-01-01';
const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

// Hermes on iOS ignores the option `calendar: 'gregory'`, but applies the same locale extension.
const GREGORIAN_LOCALE = deviceLocale.languageTag.includes('-u-')
  ? deviceLocale.languageTag
  : `${deviceLocale.languageTag}-u-ca-gregory`;

// A date string parses as midnight in UTC, so formatting it in UTC keeps its day in every zone.
function formatterFor(style: DateStyle): Intl.DateTimeFormat {
  return (formatters[style] ??= new Intl.DateTimeFormat(GREGORIAN_LOCALE, {
    ...DATE_STYLES[style],
    calendar: 'gregory',
    timeZone: 'UTC',
  }));
}

function isSameYear(a: CalendarDate, b: CalendarDate): boolean {
  return a.slice(0, 4) === b.slice(0, 4);
}

export function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
  return formatterFor(style).format(new Date(date));
}

/** "Today", "Tomorrow", "Mon, Apr 12", or "Apr 12, 2028" in another year. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const nearby = NEARBY_DAYS[daysBetween(today, date)];
  return nearby ?? formatDate(date, isSameYear(date, today) ? 'medium' : 'shortWithYear');
}

/** "Apr 15 – 21". Given `today`, a range in another year names it. */
export function formatDateRange({ startDate, endDate }: DateRange, today = startDate): string {
  const isThisYear = isSameYear(startDate, today) && isSameYear(endDate, today);
  const style = isThisYear ? 'short' : 'shortWithYear';
  if (startDate === endDate) return formatDate(startDate, style);

  const formatter = formatterFor(style);
  // Hermes has no formatRange.
  return typeof formatter.formatRange === 'function'
    ? formatter.formatRange(new Date(startDate), new Date(endDate))
    : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
}

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: Extract<DateStyle, `weekday${string}`> = 'weekdayShort'
): string {
  return formatDate(addDays(A_SUNDAY, weekday), style);
}

/** The seven weekdays, from the one that starts the week in the device's locale. */
export function weekdaysInOrder(): number[] {
  return Array.from({ length: 7 }, (_, index) => ((deviceLocale.firstWeekday - 1 + index) % 7) + 1);
}
