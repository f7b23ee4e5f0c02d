import type { CalendarDate } from '@dayfarer/core/dates';
import { TRIP_COLOR_COUNT, type Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { phaseOf, type TravelPhase } from '@dayfarer/core/trips';

export type TripListRow =
  { type: 'heading'; key: string; title: string } | { type: 'trip'; key: string; trip: Trip };

const SECTIONS: { phase: TravelPhase; title: string }[] = [
  { phase: 'current', title: 'Current' },
  { phase: 'upcoming', title: 'Upcoming' },
  { phase: 'past', title: 'Past' },
];

/** In each section, the trip nearest to today comes first. */
export function tripListRows(trips: readonly Trip[], today: CalendarDate): TripListRow[] {
  const byStart = [...trips].sort(
    (a, b) => compareText(a.startDate, b.startDate) || compareText(a.id, b.id)
  );
  return SECTIONS.flatMap(({ phase, title }): TripListRow[] => {
    const section = byStart.filter((trip) => phaseOf(trip, today) === phase);
    if (section.length === 0) return [];
    if (phase === 'past') section.reverse();
    return [
      { type: 'heading', key: phase, title },
      ...section.map((trip) => ({ type: 'trip' as const, key: trip.id, trip })),
    ];
  });
}

/** The least used colour, so that neighbours in the list and the calendar differ. */
export function freshColorIndex(trips: readonly Pick<Trip, 'colorIndex'>[]): number {
  const uses = Array.from(
    { length: TRIP_COLOR_COUNT },
    (_, index) => trips.filter((trip) => trip.colorIndex === index).length
  );
  return uses.indexOf(Math.min(...uses));
}
