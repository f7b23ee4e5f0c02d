import type { Candidate, DayFrame, Town } from '../types';
import { isMustSee } from './appeal';
import { isOutOfTown } from './hops';
import { createEmptyDayPlan, solveDay } from './solver';

const SHORT_TRIP_MAX_DAYS = 2;
const ALWAYS_KEPT_SIGHT_COUNT = 2;
const OMISSION_INTERVAL = 4;
const MAX_PINNED_DURATION_MIN = 120;
const CENTRE_RADIUS_KM = 6;
const ROTATION_LENGTH = { min: 2, max: 6 };

/** Makes `variation` differ from the previous one where reweighting `byRank` alone would not. */
export function applyVariation(
  byRank: Candidate[],
  town: Town,
  frames: readonly DayFrame[],
  variation: number
): Candidate[] {
  const [firstFrame] = frames;
  const candidates =
    firstFrame?.town === town ? rotateFirstDay(byRank, firstFrame, variation) : byRank;
  const omitsSights = variation > 0 && frames.length <= SHORT_TRIP_MAX_DAYS;
  return omitsSights ? omitSights(candidates, variation) : candidates;
}

/** Pins one stop to the first day, and keeps off it the stop that the next variation pins. */
function rotateFirstDay(byRank: Candidate[], frame: DayFrame, variation: number): Candidate[] {
  const rotation = getRotation(byRank, frame);
  if (rotation.length < ROTATION_LENGTH.min) return byRank;
  // From the end, so that the stop which variation 0 gives up is the least known.
  const nextPinned = rotation.at(-1 - (variation % rotation.length));
  const pinned = variation > 0 ? rotation.at(-(variation % rotation.length)) : undefined;
  return byRank.map((candidate) => {
    if (candidate === pinned) return { ...candidate, isPinned: true };
    return candidate === nextPinned ? { ...candidate, minDayInTown: 1 } : candidate;
  });
}

/** Short stops in town that fit `frame`. Free ones come first, since no budget removes them. */
function getRotation(byRank: Candidate[], frame: DayFrame): Candidate[] {
  if (frame.maxStops < 1) return [];
  const emptyDay = createEmptyDayPlan(frame);
  const stops = byRank.filter(
    (stop) =>
      stop.kind !== 'nightlife' &&
      stop.durationMin <= MAX_PINNED_DURATION_MIN &&
      !isOutOfTown(stop) &&
      !isMustSee(stop) &&
      solveDay(emptyDay.frame, [stop]) !== null
  );
  const sights = stops.filter(({ origin }) => origin !== 'idea');
  const freeStops = stops.filter(
    (stop) => stop.ticketUsd === 0 && stop.kmFromTown <= CENTRE_RADIUS_KM
  );
  const freeSights = sights.filter((sight) => freeStops.includes(sight));
  if (freeSights.length >= ROTATION_LENGTH.min) return freeSights.slice(0, ROTATION_LENGTH.max);
  return [...new Set([...freeSights, ...sights, ...freeStops])].slice(0, ROTATION_LENGTH.min);
}

/** The best-known sights fill a short trip, so each variation omits a different quarter of them. */
function omitSights(byRank: Candidate[], variation: number): Candidate[] {
  const isOmitted = (index: number): boolean =>
    index >= ALWAYS_KEPT_SIGHT_COUNT && (index + variation) % OMISSION_INTERVAL === 0;
  return byRank.filter(
    ({ origin, isPinned }, index) => origin === 'idea' || isPinned || !isOmitted(index)
  );
}
