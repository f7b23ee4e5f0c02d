import {
  daysOf,
  isOpen,
  km,
  minutesOf,
  OUTING_STOPS,
  type Case,
  type Day,
  type GuideSight,
  type Point,
} from './basics';

const MIN_SIGHT_COUNT = 3;
/** The visits and travel that fit a day at the slowest pace, besides its meals. */
const SIGHTSEEING_MIN = 7 * 60;
/** The first item of an outing is only its pier, station or gate when it is shorter than this. */
const MIN_FIRST_VISIT_MIN = 40;
const FARE_FREE_KM = 20;
const TIME_ZONE_ERROR_MIN = 120;

const getOutingStopCount = (name: string) =>
  OUTING_STOPS.filter(({ outing }) => outing === name).length;
const getTravelMin = (from: Point, to: Point) => 20 + 2 * km(from, to);
const isPastBedtime = ({ kind, time, minutes }: GuideSight) =>
  kind === 'nightlife' || (kind === 'show' && time === 'evening' && Number(minutes) > 120);

/** In the far north, darkness falls too late in the evening from April to September. */
function lacksDarkness({ time, lat }: GuideSight, date: string) {
  const month = Number(date.slice(5, 7));
  return time === 'dark' && Number(lat) > 55 && month >= 4 && month <= 9;
}

/** Whether the journey on `day` ends after midnight, with the time zones estimated from longitude. */
function arrivesNextDay(day: Day, previousDay?: Day) {
  const journey = day.items.find(({ title }) => title.startsWith('Travel to'));
  if (!journey || !previousDay) return false;
  const origin = previousDay.destination!;
  const clockShiftMin = origin.lng === null ? 0 : Math.max(0, 4 * (day.guide!.lng - origin.lng));
  return minutesOf(journey).to + clockShiftMin + TIME_ZONE_ERROR_MIN >= 24 * 60;
}

/** Days in a guide town, except the first, the last, a change of town and a long flight's end. */
export function getFullDays(trip: Case) {
  const days = daysOf(trip);
  return days.slice(1, -1).filter(({ guide }, previousIndex) => {
    const previousDay = days[previousIndex];
    return (
      guide && guide === previousDay.guide && !arrivesNextDay(previousDay, days[previousIndex - 1])
    );
  });
}

/** Counts guide sights, suggested or the user's own. A nearby town or a general idea is none. */
export function countNamedSights({ items, own }: Day) {
  const suggested = items.filter(
    ({ kind, label, title, durationMin }) =>
      kind === 'sight' &&
      label !== 'Nearby town' &&
      (durationMin >= MIN_FIRST_VISIT_MIN || getOutingStopCount(title) === 0)
  );
  return suggested.length + own.filter(({ placeName }) => placeName).length;
}

/** The town's sights that no earlier day has used, and that this party can visit on `day`. */
function getRemainingSights(trip: Case, day: Day) {
  const { plan, snapshot, parameters } = trip;
  const town = day.guide!;
  const days = daysOf(trip);
  const usedNames = [
    ...days
      .filter(({ date, guide }) => date < day.date || guide !== town)
      .flatMap(({ items }) => items),
    ...snapshot.itineraryItems,
  ].map(({ placeName }) => placeName?.split(',')[0]);
  const isOverBudget = plan.notices.some((notice) => /save money|cheapest/.test(notice));
  const isAffordable = (sight: GuideSight) =>
    !isOverBudget ||
    (sight.price === '0' && km(town, sight) <= FARE_FREE_KM) ||
    day.items.some(({ title }) => title === sight.name);
  return town.sights.filter(
    (sight) =>
      !usedNames.includes(sight.name) &&
      isOpen(sight, day.date) &&
      isAffordable(sight) &&
      !lacksDarkness(sight, day.date) &&
      !(parameters.withChildren && isPastBedtime(sight)) &&
      days.every(({ guide }) => !guide || km(town, sight) <= km(guide, sight))
  );
}

function getFixedTimes({ time, kind }: GuideSight) {
  if (time === 'morning') return ['morning'];
  return time || kind === 'nightlife' ? ['evening'] : [];
}

/** Whether `route` extends to `sightCount` more sights, no two at the same time of day. */
function canFitSights(
  day: Day,
  remaining: GuideSight[],
  sightCount: number,
  route: GuideSight[] = []
): boolean {
  const town = day.guide!;
  const durations = [
    ...route.map(
      (sight, index) => getTravelMin(route[index - 1] ?? town, sight) + Number(sight.minutes)
    ),
    getTravelMin(route.at(-1) ?? town, town),
    ...day.own.map(
      (item) => (item.durationMin ?? 60) + 2 * getTravelMin(town, item.lat === null ? town : item)
    ),
  ];
  const times = route.flatMap(getFixedTimes);
  const totalMin = durations.reduce((sum, minutes) => sum + minutes);
  if (totalMin > SIGHTSEEING_MIN || new Set(times).size < times.length) return false;
  return (
    sightCount <= 0 ||
    remaining.some(
      (sight) =>
        !route.includes(sight) &&
        canFitSights(day, remaining, sightCount - 1 - getOutingStopCount(sight.name), [
          ...route,
          sight,
        ])
    )
  );
}

/** The guide has run out when its remaining sights cannot make a day of three. */
export function findDaysLackingSights(trip: Case) {
  return getFullDays(trip).flatMap((day) => {
    const sightCount = countNamedSights(day);
    if (sightCount >= MIN_SIGHT_COUNT) return [];
    const remaining = getRemainingSights(trip, day);
    const requiredCount = MIN_SIGHT_COUNT - countNamedSights({ ...day, items: [] });
    return canFitSights(day, remaining, requiredCount)
      ? [
          `${day.date} in ${day.guide!.name} has ${sightCount}; remaining: ${remaining.map(({ name }) => name)}`,
        ]
      : [];
  });
}
