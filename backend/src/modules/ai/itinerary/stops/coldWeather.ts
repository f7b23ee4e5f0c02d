import { getMonthNumber } from '@dayfarer/core/dates';
import { usualWeather } from '../../../climate';
import type { Candidate, DayFrame, Town } from '../types';
import { isOuting } from './outings';

const BATHING_HIGH_C = 21;
const BEACH_WALK_MIN = 60;
const BEACH_WALK_APPEAL = 0.5;

export function isTooColdToBathe(town: Town, days: readonly DayFrame[]): boolean {
  const arrival = days.find((day) => day.town === town);
  if (!town.position || !arrival) return false;
  const month = getMonthNumber(arrival.date);
  return usualWeather({ ...town.position, elevationM: 0 }, month).highC < BATHING_HIGH_C;
}

/** An afternoon on a beach becomes a walk along it, and a lesser draw. An outing keeps its length. */
export function inColdWeather(candidate: Candidate): Candidate {
  if (candidate.kind !== 'beach' || candidate.durationMin <= BEACH_WALK_MIN) return candidate;
  return {
    ...candidate,
    durationMin: isOuting(candidate) ? candidate.durationMin : BEACH_WALK_MIN,
    appeal: candidate.appeal * BEACH_WALK_APPEAL,
  };
}
