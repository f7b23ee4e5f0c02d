import { clockTimeAt, localDate, type CalendarDate, type ClockTime } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { dateSchema } from '@dayfarer/core/records';
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { findDayPart, maskDayPartNouns } from './dayParts';

type Span = readonly [start: number, end: number];

/** A date or time parsed from a title. */
export interface ParsedPart<Value> {
  value: Value;
  /** Stays the same while other parts of the title are typed. */
  key: string;
  /** The words that said it, which the saved title can do without. */
  spans: readonly Span[];
}

export interface ParsedDateTime {
  date?: ParsedPart<CalendarDate>;
  time?: ParsedPart<ClockTime>;
}

/** What chrono found, with the word that leads up to it. */
interface Phrase {
  result: ParsedResult;
  start: number;
  text: string;
  hasPreposition: boolean;
  isLast: boolean;
  hasEveningContext: boolean;
}

// Chrono finds a date in "sun cream" and a time in "for 30 minutes". These keep what people mean.
const TRAILING_PREPOSITION = /\b(?:due\s+)?(?:on|by|at|due|this|next)\s+$/i;
const STARTS_WITH_PREPOSITION = /^(?:on|by|at|due|this|next)\s/i;
const NOT_A_DEADLINE = /\b(?:every|each|since|from|about|of|last)\s+$/i;
const CLOCK =
  /(?:\b(?:at|by)\s+|@\s*)?\b(?:\d{1,2}(?:[:.]\d\d)?\s*[ap]\.?m\b\.?|\d{1,2}:\d\d|noon|midday)/i;
const BARE_HOUR = /\bat\s+\d{1,2}(?:\.\d\d)?(?:\s*o.?clock)?\b/i;
const DELAY = /\bin\s+(?:\S+\s+){0,3}?\d*(?:min(?:ute)?|h(?:ou)?r|day|week|month)s?\b/i;
const NAMED_DAY = /\b(?:today|tonight|tomorrow|tmrw?|next\s+(?:week|month))\b/i;
const PART_OF_TODAY = /\bthis\s+(?:morning|afternoon|evening)\b/i;
const WEEKDAY = /\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b|\b(?:mon|tues?|thu|thurs|fri)\b/i;
const MONTH = /(?:\b|\d)(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const DAY_AND_MONTH = /\d\/\d/;
const WITH_YEAR = /\d[/.-]\d+[/.-]\d/;
const EVENING_CONTEXT = /\b(?:night|evening|dinner|supper|bedtime)\b/i;
const LAST_AFTERNOON_HOUR = 6;
const LAST_EVENING_HOUR = 9;

/** The date and the time that a title names, such as "tomorrow 9am". */
export function parseDateTime(title: string, now: Date, isDayFirst: boolean): ParsedDateTime {
  const when: ParsedDateTime = {};
  if (title === '' || title.length > 2 * LIMITS.titleLength) return when;
  // The British parser takes "April 15" for a month in 2015, so it gets only dates in digits.
  const parser = isDayFirst && (DAY_AND_MONTH.test(title) || WITH_YEAR.test(title)) ? GB : casual;
  for (const result of parser.parse(maskDayPartNouns(title), now, { forwardDate: true })) {
    const phrase = phraseOf(result, title);
    if (phrase) Object.assign(when, readPhrase(phrase, localDate(now)));
  }
  return when;
}

/** Makes chrono compile its regular expressions, which its first call would otherwise wait for. */
export function warmUpParser(): void {
  casual.parse('Call tomorrow 9am');
}

export function withoutWords(
  title: string,
  parts: readonly (ParsedPart<unknown> | undefined)[]
): string {
  const spans = parts.flatMap((part) => part?.spans ?? []);
  if (spans.length === 0) return title;
  const blanked = spans.reduce(
    (text, [start, end]) => text.slice(0, start) + ' '.repeat(end - start) + text.slice(end),
    title
  );
  return blanked
    .replace(/\(\s+\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ([,.!?])(?= |$)/g, '$1')
    .replace(/^[ ,:–-]+|[ ,:–-]+$/g, '');
}

function phraseOf(result: ParsedResult, title: string): Phrase | null {
  const before = title.slice(0, result.index);
  const after = title.slice(result.index + result.text.length);
  if (NOT_A_DEADLINE.test(before) || /^['’]s/.test(after)) return null;
  const lead = TRAILING_PREPOSITION.exec(before)?.[0] ?? '';
  const text = lead + result.text;
  return {
    result,
    start: result.index - lead.length,
    text,
    hasPreposition: STARTS_WITH_PREPOSITION.test(text),
    isLast: /^[\s.!)]*$/.test(after),
    hasEveningContext: EVENING_CONTEXT.test(title) && !/morning/i.test(text),
  };
}

function readPhrase(phrase: Phrase, today: CalendarDate): ParsedDateTime {
  const { result, start, text } = phrase;
  const end = start + text.length;
  // A range says more than a task can hold, so its words stay.
  const cut = (...spans: Span[]): Span[] => (result.end ? [] : spans);
  const when: ParsedDateTime = {};

  const clock = clockIn(phrase);
  const hasDay = namesDay(phrase, clock !== null);
  const dayPart = !clock && hasDay ? findDayPart(text) : null;
  const timeMatch = clock ?? dayPart?.match;
  const clockStart = timeMatch ? start + timeMatch.index : end;
  const clockEnd = clockStart + (timeMatch?.[0].length ?? 0);
  if (dayPart) {
    when.time = { value: dayPart.time, key: dayPart.time, spans: cut([clockStart, clockEnd]) };
  } else if (result.start.isCertain('hour') && (clock || DELAY.test(text))) {
    const value = timeOf(phrase, clock?.[0]);
    when.time = clock
      ? { value, key: value, spans: cut([clockStart, clockEnd]) }
      : { value, key: text, spans: cut([start, end]) };
  }

  // With `forwardDate`, chrono moves "this morning" to tomorrow from 06:00 on.
  const date = PART_OF_TODAY.test(text) ? today : localDate(result.start.date());
  if (hasDay && date >= today && dateSchema.safeParse(date).success) {
    const key = when.time && !timeMatch ? when.time.key : date;
    when.date = { value: date, key, spans: cut([start, clockStart], [clockEnd, end]) };
  }
  return when;
}

function clockIn({ result, text, isLast, hasPreposition }: Phrase): RegExpExecArray | null {
  const isVerse = !hasPreposition && /^\d:\d[^05]$/.test(text);
  if (isVerse) return null;
  const hasDay = result.start.isCertain('day') || result.start.isCertain('weekday');
  return CLOCK.exec(text) ?? (isLast || hasDay ? BARE_HOUR.exec(text) : null);
}

/** Nobody who writes "at 5" means five in the morning. */
function timeOf(
  { result: { start }, hasEveningContext }: Phrase,
  clock: string | undefined
): ClockTime {
  const hour = start.get('hour') ?? 0;
  const isOpen = clock !== undefined && !start.isCertain('meridiem') && !/(?:^|\s)0/.test(clock);
  const lastPmHour = hasEveningContext ? LAST_EVENING_HOUR : LAST_AFTERNOON_HOUR;
  const isAfternoon = isOpen && hour >= 1 && hour <= lastPmHour;
  return clockTimeAt((isAfternoon ? hour + 12 : hour) * 60 + (start.get('minute') ?? 0));
}

function namesDay(
  { result: { start }, text, hasPreposition, isLast }: Phrase,
  hasClock: boolean
): boolean {
  if (NAMED_DAY.test(text) || PART_OF_TODAY.test(text) || DELAY.test(text)) return true;
  const isMeant = hasPreposition || hasClock;
  if (!start.isCertain('day')) {
    return start.isCertain('weekday') && (isMeant || (isLast && WEEKDAY.test(text)));
  }
  if (MONTH.test(text)) return true;
  return WITH_YEAR.test(text) || (isMeant && DAY_AND_MONTH.test(text));
}
