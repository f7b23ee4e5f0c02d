import { addDays, daysBetween, isWithin, type CalendarDate, type DateRange } from '../dates';
import { byOrder } from '../order';
import type { Destination } from '../records';
import { compareText } from '../text';

type Sequenced = Pick<Destination, 'id' | 'order' | 'arrivalDate'>;

/** The dates spent at one destination, from the day of arrival. */
export interface Stay<Place = Destination> extends DateRange {
  destination: Place;
}

/** A destination whose first date is known, with the undated ones that follow it. */
interface Run<Place> {
  startDate: CalendarDate;
  destinations: Place[];
}

/**
 * Gives each date of a trip to one destination, in date order. An arrival date inside the trip is
 * kept, and the days between two of them are shared out in order. Dates before the first arrival go
 * to the first destination. One for which no day is left has no stay.
 */
export function staysOf<Place extends Sequenced>(
  trip: DateRange,
  destinations: readonly Place[]
): Stay<Place>[] {
  const runs = runsOf(trip, destinations);
  return runs.flatMap((run, index) => {
    const startDate = index === 0 ? trip.startDate : run.startDate;
    const nextStart = runs[index + 1]?.startDate ?? addDays(trip.endDate, 1);
    return shareOut(run.destinations, startDate, daysBetween(startDate, nextStart));
  });
}

export function findDestinationByDate<Place>(
  stays: readonly Stay<Place>[],
  date: CalendarDate
): Place | undefined {
  return stays.find((stay) => isWithin(date, stay))?.destination;
}

function runsOf<Place extends Sequenced>(
  trip: DateRange,
  destinations: readonly Place[]
): Run<Place>[] {
  const runs: Run<Place>[] = [];
  for (const destination of [...destinations].sort(byOrder)) {
    const arrival = isWithin(destination.arrivalDate, trip) ? destination.arrivalDate : null;
    const current = runs.at(-1);
    if (current && arrival === null) current.destinations.push(destination);
    else runs.push({ startDate: arrival ?? trip.startDate, destinations: [destination] });
  }
  return runs.sort((a, b) => compareText(a.startDate, b.startDate));
}

/** Days that do not divide evenly go to the earlier destinations. */
function shareOut<Place>(destinations: Place[], from: CalendarDate, days: number): Stay<Place>[] {
  const each = Math.floor(days / destinations.length);
  const daysBefore = (index: number): number =>
    index * each + Math.min(index, days % destinations.length);
  return destinations.slice(0, days).map((destination, index) => ({
    destination,
    startDate: addDays(from, daysBefore(index)),
    endDate: addDays(from, daysBefore(index + 1) - 1),
  }));
}
