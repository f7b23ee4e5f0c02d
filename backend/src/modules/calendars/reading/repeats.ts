import ICAL from 'ical.js';
import { DAY_MS, MINUTE_MS } from '../../../common/time';
import { dateOf, type WallTime } from '../zones';
import type { WorkBudget } from './workBudget';
import { convertToZoneOf, parseTime, type EventTime } from './times';

export interface Span {
  from: WallTime;
  to: WallTime;
}

interface Repeats {
  starts: WallTime[];
  /** The rule may give more in the span, but is faulty, too frequent or too slow to follow. */
  isCut: boolean;
}

const MAX_REPEATS = 366;
const STEPS_PER_RULE = 15_000;
const STEPS_PER_YEAR = 50;
const MAX_RULE_LENGTH = 2000;
const PERIOD_MS: Record<string, number> = {
  SECONDLY: 1000,
  MINUTELY: MINUTE_MS,
  HOURLY: 60 * MINUTE_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};

/** The times within `span` at which a jCal rule repeats `start`, on the clock of `start`. */
export function repeatsOf(
  rule: unknown,
  start: EventTime,
  span: Span,
  budget: WorkBudget
): Repeats {
  const starts: WallTime[] = [];
  if (JSON.stringify(rule).length > MAX_RULE_LENGTH) return { starts, isCut: true };
  // ical.js knows no zone that a file only names, so it gets clock times, and the end is kept here.
  const { until, ...parts } = rule as Record<string, unknown>;
  const last = Math.min(span.to, lastAllowed(parseTime(until), start));
  if (last < Math.max(span.from, start.wall)) return { starts, isCut: false };

  try {
    const recur = ICAL.Recur.fromData(parts);
    const iterator = boundedIterator(recur, startNear(recur, start.wall, span.from), budget);
    for (let next = iterator.next(); next; next = iterator.next()) {
      const wall = next.toUnixTime() * 1000;
      if (wall > last) break;
      if (starts.length === MAX_REPEATS) return { starts, isCut: true };
      if (wall >= span.from && !isRolledOver(recur, start.wall, wall)) starts.push(wall);
    }
    return { starts, isCut: false };
  } catch {
    return { starts, isCut: true };
  }
}

/** In a common year, ical.js puts a yearly 29 February on 1 March. */
function isRolledOver({ freq }: ICAL.Recur, start: WallTime, repeat: WallTime): boolean {
  return freq === 'YEARLY' && dateOf(start).endsWith('-02-29') && dateOf(repeat).endsWith('-03-01');
}

function lastAllowed(until: EventTime | undefined, start: EventTime): WallTime {
  if (!until) return Infinity;
  return until.isDate ? until.wall + DAY_MS - 1 : convertToZoneOf(start, until);
}

/** Skips whole periods of a rule that began long before `from`. One that counts cannot skip. */
function startNear({ freq, interval, count }: ICAL.Recur, start: WallTime, from: WallTime): Date {
  const date = new Date(start);
  if (count) return date;
  const skippable = (distance: number, period: number): number =>
    Math.max(0, Math.floor(distance / period) - 1) * period;
  const periodMs = PERIOD_MS[freq];
  if (periodMs) return new Date(start + skippable(from - start, periodMs * interval));
  // Four years at a time keep a 29 February.
  const year = date.getUTCFullYear();
  date.setUTCFullYear(year + skippable(new Date(from).getUTCFullYear() - year + 3, 4 * interval));
  return date;
}

/** Throws when it runs out of steps: ical.js would search for ever for a daily 30 February. */
function boundedIterator(rule: ICAL.Recur, start: Date, budget: WorkBudget): ICAL.RecurIterator {
  const floor = Math.max(0, budget.stepsLeft - STEPS_PER_RULE);
  function spend(steps: number): void {
    budget.stepsLeft = Math.max(floor, budget.stepsLeft - steps);
    if (budget.stepsLeft === floor) throw new RangeError('The rule takes too many steps.');
  }

  // Declared here, because the library's constructor searches before a field could be set.
  class BoundedIterator extends ICAL.RecurIterator {
    override check_contracting_rules(): boolean {
      spend(1);
      return super.check_contracting_rules();
    }
    override increment_monthday(days: number): void {
      spend(days / 7);
      super.increment_monthday(days);
    }
    override increment_year(years: number): void {
      spend(STEPS_PER_YEAR);
      super.increment_year(years);
    }
  }
  return new BoundedIterator({ rule, dtstart: ICAL.Time.fromJSDate(start, true) });
}
