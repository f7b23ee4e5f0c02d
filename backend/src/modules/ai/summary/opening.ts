import { dayCount, daysBetween } from '@dayfarer/core/dates';
import { byOrder } from '@dayfarer/core/order';
import { compareText } from '@dayfarer/core/text';
import { dayNumberOf, phaseOf, staysOf } from '@dayfarer/core/trips';
import { listOf } from '../words';
import type { TripSnapshot } from '../tripSnapshot';
import { spanTextWithYear, spellOutCount, type Sentences } from './wording';

/** What the trip is: where, when and who. */
export function opening(snapshot: TripSnapshot): Sentences {
  const { trip, today } = snapshot;
  const outline = `${spellOutCount(dayCount(trip), 'day')} ${whereText(snapshot)}, ${spanTextWithYear(trip)}`;
  const people = peopleText(snapshot);
  const daysToGo = daysBetween(today, trip.startDate);
  switch (phaseOf(trip, today)) {
    case 'upcoming':
      return [
        `“${trip.name}” begins ${daysToGo === 1 ? 'tomorrow' : `in ${spellOutCount(daysToGo, 'day')}`}.`,
        `It will be ${outline}${people}.`,
      ];
    case 'current':
      return [
        `“${trip.name}” is under way: ${outline}${people}.`,
        dayCount(trip) > 1 &&
          `Today is ${today === trip.endDate ? 'the last day' : `day ${dayNumberOf(trip, today)}`}.`,
      ];
    case 'past':
      return [`“${trip.name}” was ${outline}${people}.`];
  }
}

function whereText({ trip, destinations }: TripSnapshot): string {
  const byArrival = staysOf(trip, destinations).map(({ destination }) => destination);
  const names = new Set([...byArrival, ...destinations.toSorted(byOrder)].map(({ name }) => name));
  return names.size > 0 ? `in ${listOf([...names])}` : 'away';
}

function peopleText({ travellers }: TripSnapshot): string {
  const names = travellers.filter(({ role }) => role !== 'former').map(({ name }) => name);
  return names.length > 1 ? `, for ${listOf(names.sort(compareText))}` : '';
}
