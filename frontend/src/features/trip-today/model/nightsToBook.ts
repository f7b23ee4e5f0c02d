import type { CalendarDate } from '@dayfarer/core/dates';
import type { ItineraryItem, Trip } from '@dayfarer/core/records';
import { nightsWithoutLodging } from '@dayfarer/core/trips';
import type { Plans } from '@/shared/sync';

/** A night needs no lodging when it is spent on a ride, or an overlapping trip has a bed for it. */
export function nightsToBook(plans: Plans, trip: Trip): CalendarDate[] {
  const lodgings = plans
    .trips()
    .filter(({ startDate, endDate }) => startDate <= trip.endDate && trip.startDate <= endDate)
    .flatMap(({ id }) => plans.inTrip('lodging', id));
  const rides = plans.inTrip('itineraryItem', trip.id).filter(({ ride }) => ride !== null);
  return nightsWithoutLodging(trip, lodgings).filter(
    (night) => !rides.some((ride) => lastsThrough(ride, night))
  );
}

function lastsThrough({ dayDate, arrivalDate }: ItineraryItem, night: CalendarDate): boolean {
  return dayDate !== null && arrivalDate !== null && dayDate <= night && night < arrivalDate;
}
