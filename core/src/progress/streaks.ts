import { dateAtOffset, daysBetween, MAX_UTC_OFFSET_MIN, type CalendarDate } from '../dates';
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

// A flight that raises the UTC offset by this much can skip a whole date.
const DATE_SKIPPING_OFFSET_CHANGE_MIN = 7 * 60;

export function progressOf(days: TickDays, now: Moment): Progress {
  let xp = 0;
  const counted: CountedDay[] = [];
  for (const [date, day] of days) {
    xp += dayXp(day);
    if (day.tasks > 0) counted.push({ date, offsets: day.offsets });
  }
  counted.sort((a, b) => compareText(a.date, b.date));

  const lengths = getStreakLengths(counted);
  // A date that has not begun in any time zone comes from a wrong clock, and must not end the streak.
  const latestPossibleDate = dateAtOffset(now.instant, MAX_UTC_OFFSET_MIN);
  const elapsed = counted.filter(({ date }) => date <= latestPossibleDate);
  const lastDay = elapsed.at(-1);
  const today = { date: dateAtOffset(now.instant, now.utcOffsetMin), offsets: [now.utcOffsetMin] };
  const isActive = lastDay !== undefined && continuesStreak(lastDay, today);
  return {
    xp,
    streakCurrent: isActive ? (lengths[elapsed.length - 1] ?? 0) : 0,
    streakBest: lengths.reduce((best, length) => Math.max(best, length), 0),
    lastStreakDate: counted.at(-1)?.date ?? null,
  };
}

/** The length of the streak on each of `sortedDays`. */
function getStreakLengths(sortedDays: readonly CountedDay[]): number[] {
  let length = 0;
  return sortedDays.map((day, index) => {
    const previous = sortedDays[index - 1];
    length = previous && continuesStreak(previous, day) ? length + 1 : 1;
    return length;
  });
}

function continuesStreak(earlier: CountedDay, later: CountedDay): boolean {
  const gap = daysBetween(earlier.date, later.date);
  if (gap !== 2) return gap < 2;
  const offsetChangeMin = Math.max(...later.offsets) - Math.min(...earlier.offsets);
  return offsetChangeMin >= DATE_SKIPPING_OFFSET_CHANGE_MIN;
}
