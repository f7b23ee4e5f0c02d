import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import { formatDateRange } from '@/shared/format/dates';
import type { LodgingEntry } from '../model/lodgingForm';

/** "Apr 15 – 19". */
export function stayLabel({ checkIn, checkOut }: LodgingEntry, today?: CalendarDate): string {
  return formatDateRange({ startDate: checkIn, endDate: checkOut }, today);
}

/** "Night 2 of 4". */
export function nightLabel({ checkIn, checkOut }: LodgingEntry, date: CalendarDate): string {
  const nights = daysBetween(checkIn, checkOut);
  if (nights === 0) return 'For the day';
  return nights === 1 ? 'One night' : `Night ${daysBetween(checkIn, date) + 1} of ${nights}`;
}
