import { daysOf, GUIDE, km, type Case, type Point } from './basics';

const TIMED_SIGHTS = new Set(
  GUIDE.flatMap((town) => town.sights)
    .filter(({ time, kind }) => time || kind === 'nightlife')
    .map(({ name }) => name)
);

type Stop = Point & { time: string | null; isFixed: boolean };

const lengthOf = (route: Stop[]) =>
  route.slice(1).reduce((sum, stop, index) => sum + km(route[index], stop), 0);

/** Tries every order that leaves the fixed stops in their places. */
function shortest(route: Stop[], from = 0): number {
  if (from === route.length) return lengthOf(route);
  if (route[from].isFixed) return shortest(route, from + 1);
  const lengths = route.flatMap((stop, index) =>
    index < from || stop.isFixed
      ? []
      : [shortest(route.with(from, stop).with(index, route[from]), from + 1)]
  );
  return Math.min(...lengths);
}

/**
 * For each day of three or more places, its route's length over the shortest. The user's own timed
 * items are fixed, and so are sights that the guide gives a time of day.
 */
export function routeRatios(trip: Case) {
  return daysOf(trip).flatMap(({ items, own }) => {
    const route = [
      ...items.map((item) => ({ ...item, isFixed: TIMED_SIGHTS.has(item.title) })),
      ...own.map((item) => ({ ...item, isFixed: true })),
    ]
      .filter(({ lat, time }) => lat !== null && time !== null)
      .sort((a, b) => a.time!.localeCompare(b.time!));
    return route.length >= 3 ? [lengthOf(route) / shortest(route)] : [];
  });
}
