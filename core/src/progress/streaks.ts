import { dateAtOffset, daysBetween, type CalendarDate } from '../dates';
import { compareText } from '../text';
import { dayXp, type Moment, type TickDays } from './ticks';

export interface Progress {
  xp: number;
  streakCurrent: number;
  streakBest: number;
  lastStreakDate: CalendarDate | null;
}

interface CountedDay {
  date: CalendarDate;
  offsets: readonly number[];
}

// A flight that sets the clock this far forward can swallow a whole date.
const DATE_SWALLOWING_JUMP_MIN = 7 * 60;

export function progressOf(days: TickDays, now: Moment): Progress {
  let xp = 0;
  const counted: CountedDay[] = [];
  for (const [date, day] of days) {
    xp += dayXp(day);
    if (day.tasks > 0) counted.push({ date, offsets: day.offsets });
  }
  counted.sort((a, b) => compareText(a.date, b.date));

  let last: CountedDay | undefined;
  let run = 0;
  let streakBest = 0;
  for (const day of counted) {
    run = last && runsOn(last, day) ? run + 1 : 1;
    streakBest = Math.max(streakBest, run);
    last = day;
  }

  const today = { date: dateAtOffset(now.instant, now.utcOffsetMin), offsets: [now.utcOffsetMin] };
  const streakCurrent = last && runsOn(last, today) ? run : 0;
  return { xp, streakCurrent, streakBest, lastStreakDate: last?.date ?? null };
}

function runsOn(earlier: CountedDay, later: CountedDay): boolean {
  const gap = daysBetween(earlier.date, later.date);
  if (gap !== 2) return gap < 2;
  return Math.max(...later.offsets) - Math.min(...earlier.offsets) >= DATE_SWALLOWING_JUMP_MIN;
}
