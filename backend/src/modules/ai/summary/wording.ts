import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import dayjs from 'dayjs';

/** A paragraph lists `condition && sentence`, so what does not apply stays in as a falsy value. */
export type Sentences = (string | false | null | undefined)[];

const NUMBER_WORDS = 'no one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** "three nights", "14 photos". */
export function spelled(count: number, one: string, many?: string): string {
  return countOf(count, one, many).replace(/^\d+/, (digits) => NUMBER_WORDS[count] ?? digits);
}

export function dayText(date: CalendarDate): string {
  return dayjs(date).format('MMMM D');
}

/** "on April 15", "from April 15 to 21", "from April 28 to May 3". */
export function spanText({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return `on ${dayText(startDate)}`;
  const isOneMonth = dayjs(startDate).isSame(endDate, 'month');
  return `from ${dayText(startDate)} to ${isOneMonth ? dayjs(endDate).date() : dayText(endDate)}`;
}

export function spanTextWithYear(range: DateRange): string {
  const [first, last] = [range.startDate, range.endDate].map((date) => dayjs(date).year());
  if (first === last) return `${spanText(range)}, ${last}`;
  return `from ${dayText(range.startDate)}, ${first} to ${dayText(range.endDate)}, ${last}`;
}
