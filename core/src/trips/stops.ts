import { daysBetween, type CalendarDate, type ClockTime } from '../dates';
import { getDistanceKm, hasCoordinates } from '../geo';
import { byOrder, placeAt, type Ordered } from '../order';
import type { ItineraryItem } from '../records';
import { countOf } from '../text';

type Timed = Pick<ItineraryItem, 'id' | 'order' | 'time'>;
type Placed = Pick<ItineraryItem, 'lat' | 'lng'> & { ride?: string | null };
export type StopDates = Pick<ItineraryItem, 'dayDate' | 'arrivalDate'> &
  Partial<Pick<ItineraryItem, 'arrivalDayOffset'>>;

/** Nearer than this, two stops are at the same place. */
const SAME_PLACE_KM = 0.02;

/** One day's items, in the order of the itinerary. */
export function stopsOn<Stop extends Ordered & Pick<ItineraryItem, 'dayDate'>>(
  items: readonly Stop[],
  date: CalendarDate
): Stop[] {
  return items.filter((item) => item.dayDate === date).sort(byOrder);
}

/** The rides that left before `date` and arrive on it. */
export function listOvernightArrivals(
  items: readonly ItineraryItem[],
  date: CalendarDate
): ItineraryItem[] {
  return items.filter(
    ({ ride, dayDate, arrivalDate }) => ride && arrivalDate === date && dayDate && dayDate < date
  );
}

/**
 * The writes that put a stop where its time says: before the first of the day's `others` that is
 * later. One with no time goes last.
 */
export function placeByTime(
  others: readonly Timed[],
  id: string,
  time: ClockTime | null
): Ordered[] {
  const later = others.findIndex((other) => time !== null && (other.time ?? '') > time);
  return placeAt(others, id, later === -1 ? others.length : later);
}

/** Null where it is unknown, as after a ride, or nothing. */
export function kmBetweenStops(from: Placed | undefined, to: Placed | undefined): number | null {
  if (!from || !to || from.ride || !hasCoordinates(from) || !hasCoordinates(to)) return null;
  const km = getDistanceKm(from, to);
  return km < SAME_PLACE_KM ? null : km;
}

/** A ride, or anything with a confirmation code. Somebody else holds it to its date. */
export function isBooking(record: { confirmationCode: string; ride?: string | null }): boolean {
  return !!record.ride || record.confirmationCode !== '';
}

/** Days from departure to arrival, or null if they are unknown. */
export function getArrivalDayOffset(dates: StopDates): number | null {
  const { dayDate, arrivalDate, arrivalDayOffset = null } = dates;
  if (dayDate && arrivalDate) return daysBetween(dayDate, arrivalDate);
  return dayDate || arrivalDate ? null : arrivalDayOffset;
}

/** "+1 day" after a night on the way, "−1 day" across the date line, and otherwise null. */
export function arrivalDayMark(dates: StopDates): string | null {
  const days = getArrivalDayOffset(dates) ?? 0;
  return days === 0 ? null : `${days > 0 ? '+' : '−'}${countOf(Math.abs(days), 'day')}`;
}
