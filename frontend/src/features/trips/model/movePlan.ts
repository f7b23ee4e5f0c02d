import { addDays, daysBetween, type DateRange } from '@dayfarer/core/dates';
import type {
  Attachment,
  Destination,
  ItineraryItem,
  JournalEntry,
  Lodging,
} from '@dayfarer/core/records';
import { isBooking, placeByTime, stopsOn } from '@dayfarer/core/trips';
import type { Plans, Writer } from '@/shared/sync';
import { moveJournal, writtenDays } from './moveJournal';

/** What is tied to a trip's days. Expenses are not: they happened when they did. */
export interface DatedPlan {
  items: readonly ItineraryItem[];
  lodgings: readonly Lodging[];
  destinations: readonly Destination[];
  attachments: readonly Attachment[];
  journal: readonly JournalEntry[];
}

export function datedPlanOf(plans: Plans, tripId: string): DatedPlan {
  return {
    items: plans.inTrip('itineraryItem', tripId).filter((item) => item.dayDate !== null),
    lodgings: plans.inTrip('lodging', tripId),
    destinations: plans.inTrip('destination', tripId),
    attachments: plans.inTrip('attachment', tripId),
    journal: plans.inTrip('journalEntry', tripId),
  };
}

/** How many days the plan would move. It stays when only one of the dates changes. */
export function planShift(before: DateRange, after: DateRange): number {
  return before.endDate === after.endDate ? 0 : daysBetween(before.startDate, after.startDate);
}

export function bookingCount({ items, lodgings }: DatedPlan): number {
  return [...items, ...lodgings].filter(isBooking).length;
}

export function hasMovableParts(plan: DatedPlan): boolean {
  return (
    plan.items.length + plan.lodgings.length > bookingCount(plan) ||
    plan.attachments.length > 0 ||
    plan.destinations.some((destination) => destination.arrivalDate !== null) ||
    writtenDays(plan.journal).length > 0
  );
}

/** Moves everything but bookings by `days`. */
export function movePlan(write: Writer, plan: DatedPlan, days: number, newId: () => string): void {
  moveItems(write, plan.items, days);
  for (const lodging of plan.lodgings.filter((each) => !isBooking(each))) {
    write.update('lodging', lodging, {
      checkIn: addDays(lodging.checkIn, days),
      checkOut: addDays(lodging.checkOut, days),
    });
  }
  for (const destination of plan.destinations) {
    const arrivalDate = destination.arrivalDate && addDays(destination.arrivalDate, days);
    write.update('destination', destination, { arrivalDate });
  }
  for (const attachment of plan.attachments) {
    write.update('attachment', attachment, { dayDate: addDays(attachment.dayDate, days) });
  }
  moveJournal(write, plan.journal, days, newId);
}

function moveItems(write: Writer, items: readonly ItineraryItem[], days: number): void {
  const placed = new Map<string, ItineraryItem>();
  for (const item of items.filter((each) => !isBooking(each))) {
    placed.set(item.id, {
      ...item,
      dayDate: item.dayDate && addDays(item.dayDate, days),
      arrivalDate: item.arrivalDate && addDays(item.arrivalDate, days),
    });
  }
  for (const booking of items.filter(isBooking)) placeAmongNewNeighbours(placed, booking);
  for (const { id, tripId, dayDate, arrivalDate, order } of placed.values()) {
    write.update('itineraryItem', { id, tripId }, { dayDate, arrivalDate, order });
  }
}

function placeAmongNewNeighbours(placed: Map<string, ItineraryItem>, booking: ItineraryItem): void {
  const neighbours = booking.dayDate ? stopsOn([...placed.values()], booking.dayDate) : [];
  placed.set(booking.id, booking);
  if (neighbours.every(isBooking)) return;
  for (const { id, order } of placeByTime(neighbours, booking.id, booking.time)) {
    placed.set(id, { ...(placed.get(id) ?? booking), order });
  }
}
