import { datesIn, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
import type { Lodging } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';

/** Returns the lodgings of one itinerary section. A null `date` selects those on no trip day. */
export function getSectionLodgings(
  date: CalendarDate | null,
  trip: DateRange,
  lodgings: readonly Lodging[]
): Lodging[] {
  const isInSection = (lodging: Lodging): boolean =>
    date === null
      ? !datesIn(trip).some((tripDate) => coversDate(lodging, tripDate))
      : coversDate(lodging, date);
  return lodgings
    .filter(isInSection)
    .sort((a, b) => compareText(b.checkIn, a.checkIn) || compareText(a.id, b.id));
}

/** A lodging whose `checkIn` equals its `checkOut` has no night, and covers that date. */
function coversDate({ checkIn, checkOut }: Lodging, date: CalendarDate): boolean {
  return checkIn === date || (checkIn < date && date < checkOut);
}
