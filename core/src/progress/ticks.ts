import { dateAtOffset, localUtcOffsetMin, type CalendarDate } from '../dates';

export const XP = { task: 10, routineInstance: 5, subtask: 2, dailyCap: 200 } as const;

export interface Tick {
  done: boolean;
  doneAt: string | null;
  doneUtcOffsetMin: number | null;
  xpGranted: number;
}

/** An instant, with the UTC offset of the clock that it was read from. */
export interface Moment {
  instant: string;
  utcOffsetMin: number;
}

/** What was ticked on one date. Totals from separate sets of ticks add up with `addDayTicks`. */
export interface DayTicks {
  /** The sum of the grants, before the daily cap. */
  granted: number;
  /** Tasks and routine instances; subtasks alone do not make a day count. */
  tasks: number;
  /** The distinct UTC offsets at which those tasks were ticked. */
  offsets: readonly number[];
}

export type TickDays = ReadonlyMap<CalendarDate, DayTicks>;

export const UNTICKED: Tick = { done: false, doneAt: null, doneUtcOffsetMin: null, xpGranted: 0 };

export function momentOf(now: Date): Moment {
  return { instant: now.toISOString(), utcOffsetMin: localUtcOffsetMin(now) };
}

/** A tick worth `value`, granted as much of it as is left of the day's cap. */
export function tickAt(now: Moment, value: number, days: TickDays): Tick {
  const earned = dayXp(days.get(dateAtOffset(now.instant, now.utcOffsetMin)));
  return {
    done: true,
    doneAt: now.instant,
    doneUtcOffsetMin: now.utcOffsetMin,
    xpGranted: Math.min(value, XP.dailyCap - earned),
  };
}

/** The local date on which a tick was made, or null if there is none. */
export function tickDate({ done, doneAt, doneUtcOffsetMin }: Tick): CalendarDate | null {
  return done && doneAt ? dateAtOffset(doneAt, doneUtcOffsetMin ?? 0) : null;
}

export function dayXp(day: DayTicks | undefined): number {
  return Math.min(day?.granted ?? 0, XP.dailyCap);
}

/** Pass deleted records too: deleting a finished task keeps its XP and its day. */
export function tallyTicks(tasks: Iterable<Tick>, subtasks: Iterable<Tick>): TickDays {
  const days = new Map<CalendarDate, DayTicks>();
  const add = (tick: Tick, offsets: number[]): void => {
    const date = tickDate(tick);
    if (date) addDayTicks(days, date, { granted: tick.xpGranted, tasks: offsets.length, offsets });
  };
  for (const task of tasks) add(task, [task.doneUtcOffsetMin ?? 0]);
  for (const subtask of subtasks) add(subtask, []);
  return days;
}

export function addDayTicks(
  days: Map<CalendarDate, DayTicks>,
  date: CalendarDate,
  more: DayTicks
): void {
  const day = days.get(date);
  days.set(
    date,
    day
      ? {
          granted: day.granted + more.granted,
          tasks: day.tasks + more.tasks,
          offsets: day.offsets.concat(more.offsets.filter((each) => !day.offsets.includes(each))),
        }
      : more
  );
}
