import {
  addDays,
  daysBetween,
  weekdayOf,
  type CalendarDate,
  type DateRange,
} from '@dayfarer/core/dates';

interface DatePreset extends DateRange {
  label: string;
}

interface PickedDates {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

const SATURDAY = 6;
const SUNDAY = 7;
const LENGTHS = { '3 days': 3, '1 week': 7, '2 weeks': 14 };

/** Two weekends, and lengths that count from the picked start, or else from today. */
export function datePresets(today: CalendarDate, pickedStart: CalendarDate | null): DatePreset[] {
  const saturday = addDays(today, SATURDAY - weekdayOf(today));
  const startDate = pickedStart ?? today;
  return [
    {
      label: 'This weekend',
      startDate: weekdayOf(today) === SUNDAY ? today : saturday,
      endDate: addDays(saturday, 1),
    },
    { label: 'Next weekend', startDate: addDays(saturday, 7), endDate: addDays(saturday, 8) },
    ...Object.entries(LENGTHS).map(([label, days]) => ({
      label,
      startDate,
      endDate: addDays(startDate, days - 1),
    })),
  ];
}

/** The end stays where it is, unless the new start passes it: then the length is kept. */
export function endDateFor(newStart: CalendarDate, before: PickedDates): CalendarDate {
  if (before.endDate === null) return newStart;
  if (newStart <= before.endDate || before.startDate === null) return before.endDate;
  return addDays(newStart, Math.max(0, daysBetween(before.startDate, before.endDate)));
}
