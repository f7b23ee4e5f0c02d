import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import dayjs from 'dayjs';

/** A paragraph lists `condition && sentence`, so what does not apply stays in as a falsy value. */
export type Sentences = (string | false | null | undefined)[];

const NUMBER_WORDS = 'no one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** "three nights", "14 photos". */
export function spellOutCount(count: number, one: string, many?: string): string {
  return countOf(count, one, many).replace(/^\d+/, (digits) => NUMBER_WORDS[count] ?? digits);
}

export function formatMonthDay(date: CalendarDate): string {
  return dayjs(date).format('MMMM D');
}

/** "on April 15", "from April 15 to 21", "from April 28 to May 3". */
export function spanText({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return `on ${formatMonthDay(startDate)}`;
  const isOneMonth = dayjs(startDate).isSame(endDate, 'month');
  return `from ${formatMonthDay(startDate)} to ${isOneMonth ? dayjs(endDate).date() : formatMonthDay(endDate)}`;
}

export function spanTextWithYear(range: DateRange): string {
  const [first, last] = [range.startDate, range.endDate].map((date) => dayjs(date).year());
  if (first === last) return `${spanText(range)}, ${last}`;
  return `from ${formatMonthDay(range.startDate)}, ${first} to ${formatMonthDay(range.endDate)}, ${last}`;
}
