import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import type { ItineraryItem, Lodging } from '@dayfarer/core/records';
import { nightsWithoutLodging } from '@dayfarer/core/trips';
import type { Plans } from '@/shared/sync';

/**
 * Excludes nights on a ride and nights with lodging on an overlapping trip. The trip editor passes
 * its unsaved `lodgings`, and no `trip.id` for a new trip.
 */
export function listNightsToBook(
  plans: Plans,
  trip: DateRange & { id?: string },
  lodgings?: readonly Pick<Lodging, 'id' | 'checkIn' | 'checkOut'>[]
): CalendarDate[] {
  const ownLodgings = lodgings ?? (trip.id ? plans.inTrip('lodging', trip.id) : []);
  const otherLodgings = plans
    .trips()
    .filter(({ id }) => id !== trip.id)
    .filter(({ startDate, endDate }) => startDate <= trip.endDate && trip.startDate <= endDate)
    .flatMap(({ id }) => plans.inTrip('lodging', id));
  const items = trip.id ? plans.inTrip('itineraryItem', trip.id) : [];
  const rides = items.filter(({ ride }) => ride !== null);
  return nightsWithoutLodging(trip, [...ownLodgings, ...otherLodgings]).filter(
    (night) => !rides.some((ride) => spansNight(ride, night))
  );
}

function spansNight({ dayDate, arrivalDate }: ItineraryItem, night: CalendarDate): boolean {
  return dayDate !== null && arrivalDate !== null && dayDate <= night && night < arrivalDate;
}
