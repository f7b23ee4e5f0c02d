import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import type { Lodging } from '@dayfarer/core/records';
import { lodgingForNight } from '@dayfarer/core/trips';

/** A day shows that night's lodging. Unscheduled, with no date, shows those outside the trip. */
export function lodgingsShownOn(
  date: CalendarDate | null,
  trip: DateRange,
  lodgings: readonly Lodging[]
): Lodging[] {
  if (date === null) {
    return lodgings.filter(
      (each) => each.checkOut <= trip.startDate || each.checkIn > trip.endDate
    );
  }
  const tonight = lodgingForNight(lodgings, date);
  return tonight ? [tonight] : [];
}
