import { addDays, datesIn, isWithin, type CalendarDate } from '@dayfarer/core/dates';
import { getDistanceKm, hasCoordinates } from '@dayfarer/core/geo';
import { byOrder } from '@dayfarer/core/order';
import type { Destination, ItineraryItem } from '@dayfarer/core/records';
import { containsPhrase } from '@dayfarer/core/text';
import { staysOf, type Stay } from '@dayfarer/core/trips';
import { guideTowns } from '../../../guide';
import { locateDestination, placeNamedIn, type KnownPlace } from '../../../places';
import type { TripSnapshot } from '../../tripSnapshot';
import type { LocatedTown, Town, TownDay, WithNotices } from '../types';
import { durationText, listOf } from '../../words';
import { journeyBetween } from '../days/journeys';
import { tourOf } from './tour';
import { SAME_TOWN_KM, townAt, townsOfArea, unknownTown } from './towns';

const LATE_RIDE = '14:30';

/** Settles which town each date of the trip is spent in. */
export function resolveDestinations(snapshot: TripSnapshot): WithNotices<TownDay[]> {
  const stays = staysAroundRides(snapshot);
  const resolved = stays.map((stay) => resolveStay(stay, snapshot));
  const days = resolved.flatMap(({ value }) => value);
  if (!days.some(({ town }) => town.position)) {
    const fromName = resolveTripName(snapshot);
    if (fromName) return fromName;
    if (stays.length === 0) return withoutDestination(snapshot);
  }

  const notices = resolved.flatMap((stay) => stay.notices);
  const visited = new Set(stays.map(({ destination }) => destination.id));
  const missed = snapshot.destinations.filter(({ id }) => !visited.has(id)).map(({ name }) => name);
  if (missed.length > 0) notices.push(`The trip's dates leave no day for ${listOf(missed)}.`);
  return { value: mergeReturnVisits(days), notices };
}

/** A booked ride to a destination stands in for its arrival date, if that keeps their order. */
function staysAroundRides({ trip, destinations, itineraryItems }: TripSnapshot): Stay[] {
  const rides = itineraryItems.filter((item) => item.ride && isWithin(item.dayDate, trip));
  const dated = destinations.toSorted(byOrder).map((destination, index) => {
    if (index === 0 || isWithin(destination.arrivalDate, trip)) return destination;
    const [arrivalDate = null] = rides
      .filter((ride) => containsPhrase(ride.toName ?? '', destination.name))
      .map(firstDateAfter)
      .sort();
    return { ...destination, arrivalDate };
  });
  const [asShared, asBooked] = [staysOf(trip, destinations), staysOf(trip, dated)];
  const keepsOrder = asShared.every(
    (stay, index) => stay.destination.id === asBooked[index]?.destination.id
  );
  return keepsOrder ? asBooked : asShared;
}

/** A day that ends with a ride belongs to the town that it leaves. */
function firstDateAfter({ dayDate, time, arrivalDate }: ItineraryItem): CalendarDate | null {
  const leavesLate = dayDate !== null && time !== null && time >= LATE_RIDE;
  const arrivesSameDay = arrivalDate === null || arrivalDate === dayDate;
  return leavesLate && arrivesSameDay ? addDays(dayDate, 1) : (arrivalDate ?? dayDate);
}

function resolveStay(stay: Stay, { itineraryItems }: TripSnapshot): WithNotices<TownDay[]> {
  const { name, arrivalDate } = stay.destination;
  const dates = datesIn(stay);
  const tour = tourOf(townsOfDestination(stay.destination), dates, itineraryItems);
  const unknown = unknownTown(name);
  const arrivalIndex = dates.indexOf(arrivalDate ?? '');
  const days = dates.map((date, index) => ({
    date,
    town: tour[index] ?? unknown,
    isOnTheWay: index < arrivalIndex,
  }));
  return { value: days, notices: tourNotices(name, tour) };
}

function townsOfDestination(destination: Destination): LocatedTown[] {
  const { name } = destination;
  const place = locateDestination(destination);
  if (hasCoordinates(destination)) {
    return place && place.kind !== 'town' ? townsOfArea(place) : [townAt(name, destination, place)];
  }
  if (place) return townsOf(place);
  const inGuide = guideTowns().find((town) => containsPhrase(name, town.name));
  if (inGuide) return [townAt(inGuide.name, inGuide)];
  const named = placeNamedIn(name);
  return named ? townsOf(named) : [];
}

function townsOf(place: KnownPlace): LocatedTown[] {
  return place.kind === 'town' ? [townAt(place.name, place, place)] : townsOfArea(place);
}

function tourNotices(name: string, tour: LocatedTown[]): string[] {
  if (tour.length === 0) {
    return [
      `“${name}” could not be found, so its days have general ideas. Add it as a destination from the search to get real sights.`,
    ];
  }
  const towns = listOf([...new Set(tour.map((town) => town.name))]);
  if (containsPhrase(name, towns)) return [];
  return [`For ${name}, this plan stays in ${towns}. ${describeReturnJourney(tour)}`.trim()];
}

/** A tour is one-way, but a return flight usually departs from its first town. */
function describeReturnJourney(tour: LocatedTown[]): string {
  const [firstTown, lastTown] = [tour[0], tour.at(-1)];
  if (!firstTown || !lastTown || firstTown === lastTown) return '';
  const duration = durationText(journeyBetween(lastTown, firstTown).durationMin);
  return `If you go home from ${firstTown.name}, allow about ${duration} to get back there.`;
}

function resolveTripName({ trip, itineraryItems }: TripSnapshot): WithNotices<TownDay[]> | null {
  const place = placeNamedIn(trip.name);
  if (!place) return null;
  const dates = datesIn(trip);
  const tour = tourOf(townsOf(place), dates, itineraryItems);
  return {
    value: dates.flatMap((date, index) => {
      const town = tour[index];
      return town ? [{ date, town, isOnTheWay: false }] : [];
    }),
    notices: [
      `This plan is for ${place.name}, going by the trip's name. Add a destination if you meant somewhere else.`,
      ...tourNotices(place.name, tour),
    ],
  };
}

function withoutDestination({ trip }: TripSnapshot): WithNotices<TownDay[]> {
  const town = unknownTown(null);
  return {
    value: datesIn(trip).map((date) => ({ date, town, isOnTheWay: false })),
    notices: ['These are general ideas. Add a destination to the trip to get real sights.'],
  };
}

/** A town that the trip returns to is one town, so that its sights are shared out once. */
function mergeReturnVisits(days: TownDay[]): TownDay[] {
  const towns = [...new Set(days.map(({ town }) => town))];
  return days.map((day) => ({
    ...day,
    town: towns.find((town) => isSameTown(town, day.town)) ?? day.town,
  }));
}

function isSameTown(a: Town, b: Town): boolean {
  if (!a.position || !b.position) return a.name === b.name;
  return getDistanceKm(a.position, b.position) < SAME_TOWN_KM;
}
