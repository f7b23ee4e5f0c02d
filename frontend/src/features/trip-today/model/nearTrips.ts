import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { phaseOf, type TravelPhase } from '@dayfarer/core/trips';

const NEAR_DAYS = 14;
const MOST_PRESSING_FIRST: TravelPhase[] = ['current', 'upcoming', 'past'];

/** The trips that are under way, or within two weeks of today on either side. */
export function nearTrips(trips: readonly Trip[], today: CalendarDate): Trip[] {
  const rankOf = (trip: Trip): number => MOST_PRESSING_FIRST.indexOf(phaseOf(trip, today));
  return trips
    .filter(({ startDate }) => daysBetween(today, startDate) <= NEAR_DAYS)
    .filter(({ endDate }) => daysBetween(endDate, today) <= NEAR_DAYS)
    .sort(
      (a, b) =>
        rankOf(a) - rankOf(b) || compareText(a.startDate, b.startDate) || compareText(a.id, b.id)
    );
}
