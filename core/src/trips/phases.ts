import { dayCount, daysBetween, type CalendarDate, type DateRange } from '../dates';

export type TravelPhase = 'upcoming' | 'current' | 'past';

export function phaseOf({ startDate, endDate }: DateRange, today: CalendarDate): TravelPhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'past' : 'current';
}

/** 1 on the trip's first date. */
export function dayNumberOf(trip: DateRange, date: CalendarDate): number {
  return daysBetween(trip.startDate, date) + 1;
}

/** "In 3 days", "Tomorrow" or "Day 2 of 7", for a trip that is not over. */
export function countdownOf(trip: DateRange, today: CalendarDate): string {
  const daysToGo = daysBetween(today, trip.startDate);
  if (daysToGo <= 0) return `Day ${dayNumberOf(trip, today)} of ${dayCount(trip)}`;
  return daysToGo === 1 ? 'Tomorrow' : `In ${daysToGo} days`;
}
