import type { CalendarDate } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import type { Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { phaseOf } from '@dayfarer/core/trips';

type OwnedTrip = Pick<Trip, 'id' | 'startDate' | 'endDate' | 'createdAt' | 'readOnly'>;

/**
 * The ids of a free owner's trips that are read-only. An editable trip keeps its place, so the
 * choice that is made at a lapse changes only when there is room.
 */
export function tripsOverLimit(owned: readonly OwnedTrip[], today: CalendarDate): string[] {
  const isOver = (trip: OwnedTrip): boolean => phaseOf(trip, today) === 'past';
  const ranked = [...owned].sort(
    (a, b) =>
      Number(a.readOnly) - Number(b.readOnly) ||
      Number(isOver(a)) - Number(isOver(b)) ||
      (isOver(a) ? compareText(b.endDate, a.endDate) : compareText(a.startDate, b.startDate)) ||
      compareText(a.createdAt, b.createdAt) ||
      compareText(a.id, b.id)
  );
  return ranked.slice(LIMITS.freeTrips).map((trip) => trip.id);
}
