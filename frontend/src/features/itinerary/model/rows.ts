import { datesIn, isWithin, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
import { byOrder } from '@dayfarer/core/order';
import type { Destination, ItineraryItem } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { findDestinationByDate, kmBetweenStops, staysOf, stopsOn } from '@dayfarer/core/trips';

/** A section of the itinerary. The last one has no date: it is Unscheduled. */
export interface Day {
  date: CalendarDate | null;
  title: string;
  destination: Destination | undefined;
}

/** `untimed` when no stop of the day has a time, and `early` for a time before the one above. */
export type Timing = 'untimed' | 'timed' | 'early';

export type ItineraryRow = { key: string; day: Day } & (
  | { type: 'heading'; stopCount: number }
  | { type: 'stop'; item: ItineraryItem; timing: Timing; kmToNext: number | null }
  | { type: 'foot' }
);

export function buildItineraryDays(trip: DateRange, destinations: readonly Destination[]): Day[] {
  const stays = staysOf(trip, destinations);
  const dated = datesIn(trip).map((date, index) => ({
    date,
    title: `Day ${index + 1}`,
    destination: findDestinationByDate(stays, date),
  }));
  return [...dated, { date: null, title: 'Unscheduled', destination: undefined }];
}

/** An item keeps a date that falls outside the trip, so that lengthening the trip puts it back. */
export function sectionOf(date: CalendarDate | null, trip: DateRange): Day['date'] {
  return isWithin(date, trip) ? date : null;
}

/** Unscheduled keeps the days that it took over together, after the items with no date. */
export function stopsIn(
  items: readonly ItineraryItem[],
  section: Day['date'],
  trip: DateRange
): ItineraryItem[] {
  if (section !== null) return stopsOn(items, section);
  return items
    .filter((item) => !isWithin(item.dayDate, trip))
    .sort((a, b) => compareText(a.dayDate ?? '', b.dayDate ?? '') || byOrder(a, b));
}

export function itineraryRows(
  trip: DateRange,
  days: readonly Day[],
  items: readonly ItineraryItem[]
): ItineraryRow[] {
  const itemsBySection = new Map(days.map(({ date }) => [date, [] as ItineraryItem[]]));
  for (const item of items) itemsBySection.get(sectionOf(item.dayDate, trip))?.push(item);

  return days.flatMap((day): ItineraryRow[] => {
    const stops = stopsIn(itemsBySection.get(day.date) ?? [], day.date, trip);
    const timingOf = timingsOf(stops);
    return [
      { type: 'heading', key: `heading-${day.date}`, day, stopCount: stops.length },
      ...stops.map((item, index) => ({
        type: 'stop' as const,
        key: item.id,
        day,
        item,
        timing: timingOf(item),
        kmToNext: day.date ? kmBetweenStops(item, stops[index + 1]) : null,
      })),
      { type: 'foot', key: `foot-${day.date}`, day },
    ];
  });
}

function timingsOf(stops: readonly ItineraryItem[]): (item: ItineraryItem) => Timing {
  const timed = stops.filter((stop) => stop.time !== null);
  if (timed.length === 0) return () => 'untimed';
  const early = new Set(timed.filter((stop, index) => isEarlierThan(stop, timed[index - 1])));
  return (item) => (early.has(item) ? 'early' : 'timed');
}

function isEarlierThan(stop: ItineraryItem, above: ItineraryItem | undefined): boolean {
  // A ride can end where the clocks show an earlier hour.
  if (!above || above.ride || !stop.dayDate || stop.dayDate !== above.dayDate) return false;
  return (stop.time ?? '') < (above.time ?? '');
}
