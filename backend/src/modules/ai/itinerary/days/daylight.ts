import type { CalendarDate } from '@dayfarer/core/dates';
import dayjs from 'dayjs';
import { getTimes } from 'suncalc';
import { utcOffsetIn } from '../../../../common/time';
import { DAY_MIN, toMinutes } from '../numbers';
import type { Daylight, Town } from '../types';

const SHORT_DAY_MIN = toMinutes(7);
const ANYWHERE: Daylight = {
  start: toMinutes(7),
  end: toMinutes(18, 30),
  sunset: null,
  darkFrom: toMinutes(20),
  isShort: false,
};
const MIDNIGHT_SUN: Daylight = {
  start: 0,
  end: DAY_MIN,
  sunset: null,
  darkFrom: null,
  isShort: false,
};

export function utcOffsetMin({ tz }: Town, date: CalendarDate): number {
  return utcOffsetIn(tz, new Date(`${date}T12:00Z`));
}

export function daylightOn(town: Town, date: CalendarDate): Daylight {
  if (!town.position) return ANYWHERE;
  const offset = utcOffsetMin(town, date);
  const midnight = dayjs(`${date}T00:00Z`).subtract(offset, 'minute');
  const { lat, lng } = town.position;
  // No `utcOffset`: with it, a sunset after midnight would be the previous evening's.
  const sun = getTimes(midnight.add(12, 'hour').toDate(), lat, lng);
  if (sun.alwaysUp) return MIDNIGHT_SUN;

  const timeOf = (instant: Date): number => dayjs(instant).diff(midnight, 'minute');
  const noon = timeOf(sun.solarNoon);
  const sunset = sun.sunset && timeOf(sun.sunset);
  const sunAfterNoon = (sunset ?? noon) - noon;
  const isShort = 2 * sunAfterNoon < SHORT_DAY_MIN;
  // Far from the equator twilight lasts for hours, and its brighter half is good for sightseeing.
  const duskAfterNoon = sun.dusk ? timeOf(sun.dusk) - noon : 0;
  const withTwilight = Math.max(toMinutes(2), Math.round((sunAfterNoon + duskAfterNoon) / 2));
  const lightAfterNoon = isShort ? withTwilight : sunAfterNoon;
  return {
    start: noon - lightAfterNoon,
    end: noon + lightAfterNoon,
    sunset,
    darkFrom: sun.nauticalDusk && timeOf(sun.nauticalDusk),
    isShort,
  };
}
