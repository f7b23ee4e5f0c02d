import { minutesOfDay, type CalendarDate, type ClockTime } from '@dayfarer/core/dates';
import type { ItineraryItem } from '@dayfarer/core/records';
import { kmBetweenStops, listOvernightArrivals, stopsOn } from '@dayfarer/core/trips';

/** How long a stop with no length of its own stays under way, for someone who runs late. */
const USUAL_STOP_MIN = 30;
const FOLDED_STOP_COUNT = 4;

type Moment =
  | { status: 'over' | 'now' | 'later' | 'anytime' }
  | { status: 'next'; inMin: number; km: number | null };

interface DayStop {
  item: ItineraryItem;
  time: ClockTime | null;
  /** A ride that left on an earlier day, and ends on this one. */
  isArrival: boolean;
}

export type LiveStop = DayStop & Moment;

/** A day's stops in the itinerary's order, each with where it stands at `time`. */
export function liveDay(
  items: readonly ItineraryItem[],
  date: CalendarDate,
  time: ClockTime
): LiveStop[] {
  const stops = dayStops(items, date);
  const now = minutesOfDay(time);
  const starts = stops.map((stop) => (stop.time === null ? null : minutesOfDay(stop.time)));
  const knownStarts = starts.filter((start) => start !== null);
  const latestStart = Math.max(...knownStarts.filter((start) => start <= now));
  const nextIndex = starts.indexOf(Math.min(...knownStarts.filter((start) => start > now)));

  return stops.map((stop, index): LiveStop => {
    const start = starts[index] ?? null;
    if (start === null) return { ...stop, status: 'anytime' };
    if (index === nextIndex) {
      const km = kmBetweenStops(stops[index - 1]?.item, stop.item);
      return { ...stop, status: 'next', inMin: start - now, km };
    }
    if (start > now) return { ...stop, status: 'later' };
    const isUnderWay = start === latestStart && now < endOf(stop, start);
    return { ...stop, status: isUnderWay ? 'now' : 'over' };
  });
}

function dayStops(items: readonly ItineraryItem[], date: CalendarDate): DayStop[] {
  const arriving = listOvernightArrivals(items, date);
  return [
    ...arriving.map((item) => ({ item, time: item.arrivalTime, isArrival: true })),
    ...stopsOn(items, date).map((item) => ({ item, time: item.time, isArrival: false })),
  ];
}

function endOf({ item, isArrival }: DayStop, start: number): number {
  const { dayDate, arrivalDate, arrivalTime, durationMin } = item;
  if (isArrival) return start + USUAL_STOP_MIN;
  if (dayDate && arrivalDate && arrivalDate > dayDate) return Infinity;
  const arrival = arrivalTime === null ? 0 : minutesOfDay(arrivalTime);
  return arrival > start ? arrival : start + (durationMin || USUAL_STOP_MIN);
}

/** What a long day shows until it is unfolded: a few stops around now, and every ride still to come. */
export function foldDay(stops: readonly LiveStop[]): readonly LiveStop[] {
  // A row that unfolds one stop would take that stop's room.
  if (stops.length <= FOLDED_STOP_COUNT + 1) return stops;
  const focus =
    stops.find(({ status }) => status === 'next') ??
    stops.find(({ status }) => status === 'now') ??
    stops.find(({ status }) => status === 'anytime');
  const beforeFocus = focus ? Math.max(stops.indexOf(focus) - 1, 0) : Infinity;
  const first = Math.min(beforeFocus, stops.length - FOLDED_STOP_COUNT);
  return stops.filter(
    ({ item, status }, index) =>
      (index >= first && index < first + FOLDED_STOP_COUNT) || (item.ride && status !== 'over')
  );
}
