import type { ItineraryParameters, Pace } from '@dayfarer/core/api';
import { getMonthNumber, weekdayOf } from '@dayfarer/core/dates';
import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { sumBy } from '../../lists';
import { DAY_MIN, toMinutes } from '../numbers';
import type { Commitment, DayFrame, Daylight, Meal, Town, TownDay } from '../types';
import { daylightOn } from './daylight';
import { ASSUMED_DURATION_MIN, coversMeal, isActivity, isArrival, positionOf } from './ownItems';
import { addTravel, type TravelDay } from './transfers';

const PACES: Record<Pace, Pick<DayFrame, 'firstStopAt' | 'effortMin' | 'maxStops'>> = {
  relaxed: { firstStopAt: toMinutes(10), effortMin: 410, maxStops: 4 },
  balanced: { firstStopAt: toMinutes(9), effortMin: 560, maxStops: 6 },
  packed: { firstStopAt: toMinutes(8, 30), effortMin: 690, maxStops: 7 },
};
export const SIGHTS_ON_A_FULL_DAY = 3;
export const LIGHT_DAY_SHARE = 0.6;
const SHORT_TRIP_SHARE = 0.8;
/** A trip this long has later evenings for shows and nightlife. */
const MIN_TRIP_DAYS_FOR_EARLY_FIRST_NIGHT = 4;
const CHILDREN_SHARE = 0.85;
/** A day gets no more stops when its items take this share of the pace. */
const FILLED_SHARE = { own: 0.8, accepted: 0.38 };
/** A day trip may set out this long before the usual first stop. */
const EARLY_START_MIN = 180;
/** An item further away than this is at home or on the way, and says nothing about the day. */
const ITEM_REACH_KM = 200;
const SMALLEST_USEFUL_GAP_MIN = 30;
const LATE_DINING_COUNTRIES = new Set(['AR', 'ES', 'GR', 'IT', 'PT', 'UY']);

/** Settles each day's hours, meals and load, around the items that the trip already has. */
export function frameDays(
  townDays: readonly TownDay[],
  items: readonly ItineraryItem[],
  parameters: ItineraryParameters
): DayFrame[] {
  const days = addTravel(townDays, items);
  const { firstStopAt } = PACES[parameters.pace];
  const isShortTrip = days.length <= 2;

  return days.map((day, index) => {
    const { date, town, transfer, inTown } = day;
    const ownItems = items.filter((item) => item.dayDate === date);
    const isLast = index === days.length - 1;
    const isFull = !isLast && isSpentInTown(day);
    const endsEarly = index === 0 && days.length >= MIN_TRIP_DAYS_FOR_EARLY_FIRST_NIGHT;

    const daylight = daylightOn(town, date);
    return {
      date,
      month: getMonthNumber(date),
      weekday: weekdayOf(date),
      town,
      daylight,
      dayInTown: index - 1 - days.slice(0, index).findLastIndex((each) => each.town !== town),
      isFull,
      hours: {
        start: Math.max(inTown.start, firstStopAt - EARLY_START_MIN),
        end: isLast ? homeTime(day, isShortTrip) : inTown.end,
      },
      firstStopAt,
      bedtime: parameters.withChildren || endsEarly ? toMinutes(21) : toMinutes(23),
      transfer,
      commitments: commitmentsOf(day),
      anchors: ownItems.flatMap((item) => inReach(positionOf(item), town) ?? []),
      meals: mealsIn(town, daylight, parameters).filter(
        (meal) => !ownItems.some((item) => coversMeal(item, meal.name))
      ),
      ...loadOf(isFull ? 1 : lightShareOf(day, isShortTrip), ownItems, parameters),
    };
  });
}

function isSpentInTown({ inTown, ownSpans }: TravelDay): boolean {
  const flies = ownSpans.some(({ item }) => item.ride === 'flight');
  return inTown.start === 0 && inTown.end === DAY_MIN && !flies;
}

/** With no booked ride, the last afternoon is left free for going home. */
function homeTime({ inTown }: TravelDay, isShortTrip: boolean): number {
  if (inTown.end < DAY_MIN) return inTown.end;
  const usual = isShortTrip ? toMinutes(18) : toMinutes(15, 30);
  return Math.min(DAY_MIN, Math.max(usual, inTown.start + toMinutes(5)));
}

function lightShareOf({ inTown }: TravelDay, isShortTrip: boolean): number {
  const minutesInTown = Math.min(inTown.end, toMinutes(21)) - Math.max(inTown.start, toMinutes(9));
  const usual = isShortTrip ? SHORT_TRIP_SHARE : LIGHT_DAY_SHARE;
  return Math.max(0, Math.min(usual, minutesInTown / toMinutes(10)));
}

function fewestSights(dayShare: number): number {
  if (dayShare === 1) return SIGHTS_ON_A_FULL_DAY;
  return dayShare >= LIGHT_DAY_SHARE ? 1 : 0;
}

function loadOf(
  dayShare: number,
  ownItems: ItineraryItem[],
  { pace, withChildren }: ItineraryParameters
): Pick<DayFrame, 'effortMin' | 'minSights' | 'maxStops'> {
  const share = dayShare * (withChildren ? CHILDREN_SHARE : 1);
  const activities = ownItems.filter(isActivity);
  const takenMin = sumBy(activities, (item) => (item.durationMin ?? ASSUMED_DURATION_MIN) + 25);
  const ownSights = activities.filter((item) => item.placeName !== null).length;
  const paceMin = PACES[pace].effortMin * share;
  if (isFilled(ownItems, takenMin / paceMin, fewestSights(dayShare)))
    return { effortMin: 0, minSights: 0, maxStops: 0 };
  return {
    effortMin: paceMin - takenMin,
    minSights: fewestSights(dayShare) - ownSights,
    maxStops: Math.round(PACES[pace].maxStops * share) - ownSights,
  };
}

/** An accepted day counts as filled, unless the user has removed most of its stops. */
function isFilled(ownItems: ItineraryItem[], takenShare: number, minSights: number): boolean {
  const stopCount = ownItems.filter((item) => isActivity(item) && !isArrival(item)).length;
  if (stopCount === 0) return false;
  if (ownItems.every(({ source }) => source !== 'ai')) return takenShare >= FILLED_SHARE.own;
  return stopCount >= minSights || takenShare >= FILLED_SHARE.accepted;
}

function inReach(position: Coordinates | null, town: Town): Coordinates | null {
  const isNear =
    position && town.position && getDistanceKm(position, town.position) <= ITEM_REACH_KM;
  return isNear ? position : null;
}

/** Joins items with no useful time between them, which also bounds the solver's work. */
function commitmentsOf({ ownSpans, town }: TravelDay): Commitment[] {
  const commitments: Commitment[] = [];
  for (const { start, end, position } of ownSpans) {
    const place = inReach(position, town);
    const last = commitments.at(-1);
    if (!last || start - last.end >= SMALLEST_USEFUL_GAP_MIN) {
      commitments.push({ start, end, startsAt: place, endsAt: place });
    } else if (end > last.end) {
      Object.assign(last, { end, endsAt: place ?? last.endsAt });
    }
  }
  return commitments;
}

function mealsIn(town: Town, daylight: Daylight, { withChildren }: ItineraryParameters): Meal[] {
  const delay = !withChildren && LATE_DINING_COUNTRIES.has(town.countryCode ?? '') ? 60 : 0;
  return [
    {
      name: 'Lunch',
      earliest: toMinutes(11, 45) + delay / 2,
      ideal: toMinutes(12, 30) + delay / 2,
      latest: toMinutes(14, 15),
      durationMin: daylight.isShort ? 40 : 60,
    },
    {
      name: 'Dinner',
      earliest: toMinutes(18) + delay,
      ideal: withChildren ? toMinutes(18) : toMinutes(19) + delay,
      latest: toMinutes(20, 45) + delay,
      durationMin: 75,
    },
  ];
}
