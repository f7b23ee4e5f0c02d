import { addDays, isWithin, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
import type { Routine } from '@dayfarer/core/records';
import { restsOn } from '@dayfarer/core/routines';
import { compareText, countOf } from '@dayfarer/core/text';
import { formatDate, formatWeekday, weekdaysInOrder } from '@/shared/format/dates';

export const RUNS_LABELS: Record<Routine['runs'], string> = {
  always: 'Always',
  home: 'At home only',
  trips: 'On trips only',
};

interface WeekdayPreset {
  label: string;
  weekdays: number[];
}

export const WEEKDAY_PRESETS: WeekdayPreset[] = [
  { label: 'Every day', weekdays: [1, 2, 3, 4, 5, 6, 7] },
  { label: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', weekdays: [6, 7] },
];

export function findWeekdayPreset(weekdays: readonly number[]): WeekdayPreset | undefined {
  return WEEKDAY_PRESETS.find((preset) => preset.weekdays.join() === [...weekdays].sort().join());
}

/** "Every day", or "Mon, Wed". */
export function describeWeekdays(weekdays: readonly number[]): string {
  const chosen = weekdaysInOrder().filter((weekday) => weekdays.includes(weekday));
  const name = findWeekdayPreset(chosen)?.label;
  return name ?? chosen.map((weekday) => formatWeekday(weekday)).join(', ');
}

/** "2 home routines rest until Apr 22", or null when none rests today. */
export function describeResting(
  routines: readonly Routine[],
  trips: readonly DateRange[],
  today: CalendarDate
): string | null {
  const resting = routines.filter((routine) => !routine.paused && restsOn(routine, today, trips));
  if (resting.length === 0) return null;

  const isAway = (date: CalendarDate): boolean => trips.some((trip) => isWithin(date, trip));
  const [wakeDate] = trips
    .flatMap((trip) => [trip.startDate, addDays(trip.endDate, 1)])
    .filter((date) => date > today && isAway(date) !== isAway(today))
    .sort(compareText);
  const kind = isAway(today) ? 'home' : 'trip';
  const subject = countOf(resting.length, `${kind} routine rests`, `${kind} routines rest`);
  return `${subject} until ${wakeDate ? formatDate(wakeDate, 'short') : 'your next trip'}`;
}
