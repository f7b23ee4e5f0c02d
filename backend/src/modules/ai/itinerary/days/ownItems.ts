import { daysBetween, minutesOfDay, type CalendarDate } from '@dayfarer/core/dates';
import { hasCoordinates, type Coordinates } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { DAY_MIN, toMinutes } from '../numbers';
import type { Meal, Span } from '../types';

export const ASSUMED_DURATION_MIN = 60;
const ASSUMED_RIDE_MIN = 150;
/** Getting to a ride, and away from it. */
const RIDE_MARGINS = {
  flight: { before: 150, after: 75 },
  train: { before: 30, after: 30 },
  other: { before: 20, after: 20 },
};
const TYPED_RIDE = /^(travel|fly|flight|train|bus|ferry|drive)\b.*\b(to|home)\b/i;

/** The part of one of the trip's own items that falls on a date. */
export interface OwnSpan extends Span {
  item: ItineraryItem;
  position: Coordinates | null;
}

/** A booked ride, or an item that reads like one. */
export function isRide(item: ItineraryItem): boolean {
  return item.ride !== null || TYPED_RIDE.test(item.title);
}

export function isActivity(item: ItineraryItem): boolean {
  return !isRide(item) && !mealOf(item);
}

/** The first item of an accepted plan. */
export function isArrival({ source, title }: ItineraryItem): boolean {
  return source === 'ai' && title.startsWith('Arrive ');
}

/** Ends the note of a stop that takes the place of a meal. */
export function includedMealNote(name: Meal['name']): string {
  return `Have ${name.toLowerCase()} there; the estimate includes it.`;
}

export function coversMeal(item: ItineraryItem, name: Meal['name']): boolean {
  return mealOf(item) === name || item.note.includes(includedMealNote(name));
}

function mealOf({ title, time }: ItineraryItem): Meal['name'] | null {
  if (/\b(lunch|brunch)\b/i.test(title)) return 'Lunch';
  if (/\b(dinner|supper)\b/i.test(title)) return 'Dinner';
  if (time === null || !/\b(restaurant|ristorante|trattoria|bistro|table)\b/i.test(title))
    return null;
  return minutesOfDay(time) < toMinutes(16) ? 'Lunch' : 'Dinner';
}

export function positionOf(item: ItineraryItem): Coordinates | null {
  return hasCoordinates(item) && !isRide(item) ? { lat: item.lat, lng: item.lng } : null;
}

/** In order of time, with items that began on an earlier date and are still going. */
export function ownSpansOn(date: CalendarDate, items: readonly ItineraryItem[]): OwnSpan[] {
  return items
    .flatMap((item) => {
      if (item.dayDate === null || item.time === null || item.dayDate > date) return [];
      const elapsed = daysBetween(item.dayDate, date) * DAY_MIN;
      const { start, end } = spanOf(item, item.dayDate, minutesOfDay(item.time));
      // A pass or a festival that lasts for days does not fill them, as a long ride does.
      const isOver = end <= elapsed || (elapsed > 0 && !item.ride && end - start > DAY_MIN);
      if (isOver) return [];
      const onDate = { start: Math.max(0, start - elapsed), end: Math.min(DAY_MIN, end - elapsed) };
      return [{ ...onDate, item, position: positionOf(item) }];
    })
    .sort((a, b) => a.start - b.start);
}

function spanOf(item: ItineraryItem, date: CalendarDate, start: number): Span {
  if (!item.ride) return { start, end: start + (item.durationMin ?? ASSUMED_DURATION_MIN) };
  const { before, after } = RIDE_MARGINS[item.ride];
  return { start: start - before, end: arrivalOf(item, date, start) + after };
}

function arrivalOf(ride: ItineraryItem, date: CalendarDate, departure: number): number {
  if (ride.arrivalTime === null) return departure + (ride.durationMin ?? ASSUMED_RIDE_MIN);
  const arrivalTime = minutesOfDay(ride.arrivalTime);
  if (ride.arrivalDate === null) return arrivalTime + (arrivalTime < departure ? DAY_MIN : 0);
  // Across the date line a flight can land before it left.
  return Math.max(departure, daysBetween(date, ride.arrivalDate) * DAY_MIN + arrivalTime);
}
