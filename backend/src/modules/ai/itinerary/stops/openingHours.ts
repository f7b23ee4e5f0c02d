import { DAY_MIN, toMinutes } from '../numbers';
import type { Candidate, DayFrame, Span, StartWindow } from '../types';
import { KIND_RULES } from './kinds';

const LATEST_MORNING_START = toMinutes(10, 15);
const MORNING_REACH_KM = 120;
/** An outing this long begins and ends on the road, which needs no daylight. */
const TOUR_WITH_ROAD_MIN = toMinutes(9);
/** A morning tour of at least `durationMin` leaves at `start` at any pace. Longest first. */
const EARLY_DEPARTURES = [
  { durationMin: toMinutes(11), start: toMinutes(7) },
  { durationMin: toMinutes(7), start: toMinutes(8, 30) },
];
/** Squares, parks and streets have no closing time, but a day's sightseeing has. */
const OPEN_AIR_CLOSES = toMinutes(19, 30);

export function isOpenOn({ months, closedWeekdays }: Candidate, frame: DayFrame): boolean {
  return !closedWeekdays.includes(frame.weekday) && (months?.includes(frame.month) ?? true);
}

/** When a visit may start on that day, or null if it cannot be made. */
export function startWindowOf(stop: Candidate, frame: DayFrame): StartWindow | null {
  if (frame.dayInTown < (stop.minDayInTown ?? 0)) return null;
  const hours = isOpenOn(stop, frame) ? visitingHours(stop, frame) : null;
  if (!hours) return null;
  const departure = EARLY_DEPARTURES.find(
    ({ durationMin }) => stop.timeOfDay === 'morning' && stop.durationMin >= durationMin
  );
  const firstStart = departure?.start ?? Math.max(hours.start, frame.firstStopAt);
  const earliest = Math.max(firstStart, frame.hours.start);
  const lastStart = Math.min(hours.end, frame.hours.end) - stop.durationMin;
  const morningEnds = Math.max(LATEST_MORNING_START, hours.start + 30);
  const needsMorning = stop.timeOfDay === 'morning' && stop.kmFromTown <= MORNING_REACH_KM;
  const latest = needsMorning ? Math.min(lastStart, morningEnds) : lastStart;
  return earliest <= latest ? { earliest, latest } : null;
}

function visitingHours(stop: Candidate, frame: DayFrame): Span | null {
  const { sunset, darkFrom } = frame.daylight;
  if (stop.timeOfDay === 'dark') {
    return darkFrom === null
      ? null
      : { start: Math.max(darkFrom, toMinutes(20)), end: DAY_MIN - 1 };
  }
  if (stop.timeOfDay === 'evening' || stop.kind === 'nightlife') {
    const evening = stop.kind === 'show' ? toMinutes(19) : toMinutes(17, 30);
    return { start: Math.max(evening, toMinutes(KIND_RULES[stop.kind].opens)), end: frame.bedtime };
  }
  // When the sun sets too late to wait for, a sunset spot is visited by day like any other.
  const lastSunset = Math.min(frame.hours.end, frame.bedtime) - 90;
  if (stop.timeOfDay === 'sunset' && sunset !== null && sunset <= lastSunset) {
    return { start: sunset - stop.durationMin - 10, end: sunset + 20 };
  }
  return stop.timeOfDay === 'sunset' && stop.origin === 'idea' ? null : daytimeHours(stop, frame);
}

function daytimeHours(stop: Candidate, { daylight }: DayFrame): Span {
  const { opens, closes } = KIND_RULES[stop.kind];
  const start = toMinutes(stop.timeOfDay === 'morning' ? Math.min(opens, 9) : opens);
  // A place that takes all day, such as a theme park, stays open for that long.
  const end = Math.max(toMinutes(closes), start + stop.durationMin + 60);
  if (stop.indoors || stop.durationMin >= TOUR_WITH_ROAD_MIN) return { start, end };
  const isOpenAir = stop.ticketUsd === 0 && stop.kind !== 'history' && stop.kind !== 'food';
  return {
    start: Math.max(start, daylight.start),
    end: Math.min(isOpenAir ? Math.max(end, OPEN_AIR_CLOSES) : end, daylight.end),
  };
}
