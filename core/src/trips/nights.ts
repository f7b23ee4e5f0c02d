import { datesIn, type CalendarDate, type DateRange } from '../dates';
import type { Lodging } from '../records';
import { compareText } from '../text';

/** Where the night that begins on `date` is spent. Of two bookings, the later check-in wins. */
export function lodgingForNight<Booking extends Pick<Lodging, 'id' | 'checkIn' | 'checkOut'>>(
  lodgings: readonly Booking[],
  date: CalendarDate
): Booking | undefined {
  return lodgings
    .filter(({ checkIn, checkOut }) => checkIn <= date && date < checkOut)
    .sort((a, b) => compareText(b.checkIn, a.checkIn) || compareText(a.id, b.id))[0];
}

/** The dates whose night has no lodging. The last date's night is spent at home. */
export function nightsWithoutLodging(
  trip: DateRange,
  lodgings: readonly Pick<Lodging, 'id' | 'checkIn' | 'checkOut'>[]
): CalendarDate[] {
  return datesIn(trip).filter((date) => date < trip.endDate && !lodgingForNight(lodgings, date));
}
