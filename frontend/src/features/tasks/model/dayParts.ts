import type { ClockTime } from '@dayfarer/core/dates';

const DEFAULT_TIMES: Record<string, ClockTime> = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '20:00',
};

const DAY_PART = /\b(?:this\s+|to)?(morning|afternoon|evening|night)\b/i;
const WORD_AND_DAY_PART = /(\S+\s+)?\b(morning|afternoon|evening|night)\b/gi;
const TEMPORAL_WORD =
  /^(?:this|the|at|today|tomorrow|tmrw?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)\s/i;

interface DayPartMatch {
  match: RegExpExecArray;
  time: ClockTime;
}

/** Finds "morning" or "tonight" in `text`, with the time that it defaults to. */
export function findDayPart(text: string): DayPartMatch | null {
  const match = DAY_PART.exec(text);
  const time = DEFAULT_TIMES[match?.[1]?.toLowerCase() ?? ''];
  return match && time ? { match, time } : null;
}

/**
 * Masks day parts that are nouns, preserving offsets. Given "Movie night Friday", chrono merges
 * "night" into the date and drops the weekday.
 */
export function maskDayPartNouns(title: string): string {
  return title.replace(WORD_AND_DAY_PART, (text, previousWord = '', dayPart: string) =>
    TEMPORAL_WORD.test(previousWord) ? text : previousWord + 'x'.repeat(dayPart.length)
  );
}
