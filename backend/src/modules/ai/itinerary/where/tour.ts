import type { CalendarDate } from '@dayfarer/core/dates';
import { getDistanceKm, hasCoordinates } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { minBy, sumBy } from '../../lists';
import type { LocatedTown } from '../types';

const DAYS_OUTSIDE_GUIDE = 3;
const FEWEST_DAYS_IN_TOWN = 2;
/** Someone touring a country gives a town less time than someone who came only for it. */
const TOURING_SHARE = 0.85;
/** Being this much further away costs a town one place in the order of popularity. */
const KM_PER_RANK = 300;
/** A tour that begins in the best-known town, where flights land, may be this much longer. */
const GATEWAY_ALLOWANCE = 1.4;

/**
 * The town for each of `dates`, from `towns`, which are best first. It depends on nothing that
 * "Try another" changes, so that a second plan agrees with an accepted one.
 */
export function tourOf(
  towns: readonly LocatedTown[],
  dates: readonly CalendarDate[],
  items: readonly ItineraryItem[]
): LocatedTown[] {
  const chosen = chooseTowns(towns, dates.length);
  const days = shareDays(chosen, dates.length);
  const pins = items.filter(hasCoordinates).filter((item) => item.source === 'user');
  const tours = chosen
    .map((first) => nearestFirst(first, chosen))
    .flatMap((route) => [route, route.toReversed()])
    .map((route) => route.flatMap((town) => days.filter((each) => each === town)));

  const kmFromOwnItems = (tour: LocatedTown[]): number =>
    sumBy(pins, (pin) => {
      const town = tour[dates.indexOf(pin.dayDate ?? '')];
      return town ? 2 * getDistanceKm(town.position, pin) : 0;
    });
  const burdenOf = (tour: LocatedTown[]): number =>
    lengthKm(tour) * (tour[0] === chosen[0] ? 1 : GATEWAY_ALLOWANCE) + kmFromOwnItems(tour);
  return minBy(tours, burdenOf) ?? [];
}

function daysWorth(town: LocatedTown): number {
  return Math.max(FEWEST_DAYS_IN_TOWN, town.guide?.days ?? DAYS_OUTSIDE_GUIDE);
}

function chooseTowns(towns: readonly LocatedTown[], dayCount: number): LocatedTown[] {
  const chosen = towns.slice(0, 1);
  for (;;) {
    const others = towns.filter((town) => !chosen.includes(town));
    const inGuide = others.filter((town) => town.guide);
    const next = minBy(inGuide.length > 0 ? inGuide : others, (town) => {
      const km = Math.min(...chosen.map((other) => getDistanceKm(town.position, other.position)));
      return towns.indexOf(town) + km / KM_PER_RANK;
    });
    const spareDays = dayCount - TOURING_SHARE * sumBy(chosen, daysWorth);
    // A day longer in each town of the guide beats a town about which nothing is known.
    const needed =
      FEWEST_DAYS_IN_TOWN + (next?.guide ? 0 : 2 * chosen.filter((town) => town.guide).length);
    if (!next || spareDays < needed) return chosen;
    chosen.push(next);
  }
}

/** One entry a day. Each further day goes to the town that is furthest below its worth. */
function shareDays(towns: LocatedTown[], dayCount: number): LocatedTown[] {
  const days = [...towns];
  while (days.length < dayCount) {
    const shareOf = (town: LocatedTown): number =>
      (days.filter((each) => each === town).length + 0.5) / daysWorth(town);
    const neediest = minBy(towns, shareOf);
    if (!neediest) break;
    days.push(neediest);
  }
  return days;
}

function nearestFirst(first: LocatedTown, towns: LocatedTown[]): LocatedTown[] {
  const others = towns.filter((town) => town !== first);
  const next = minBy(others, (town) => getDistanceKm(first.position, town.position));
  return next ? [first, ...nearestFirst(next, others)] : [first];
}

function lengthKm(tour: LocatedTown[]): number {
  return tour.reduce(
    (km, town, index) => km + getDistanceKm((tour[index - 1] ?? town).position, town.position),
    0
  );
}
