import { getDistanceKm } from '@dayfarer/core/geo';
import { sumBy } from '../../lists';
import type { Candidate, DayPlan } from '../types';
import { isMustSee } from './appeal';
import { countSights, effortOf, effortOfStop, travelMinOf } from './growDay';

// For scale: a town's best-known sight is worth about 22, and its twentieth about 1.5.
const ANY_SIGHT_WORTH = 0.1;
const BONUSES = { mustSee: 12, nextDoor: 3 };
const PENALTIES = {
  travelMin: 0.02,
  betweenStopsMin: 0.03,
  missingSight: 12,
  sameKind: 0.2,
  emptyDay: 3,
};
const NEXT_DOOR_KM = 0.8;

/** How glad a visitor would be of a day. Only differences between scores mean anything. */
export function scoreOf(day: DayPlan): number {
  const { stops, visits, frame } = day;
  const laterStops = visits.filter(({ type }) => type === 'stop').slice(1);
  const unusedShare = Math.max(0, 1 - effortOf(day) / frame.effortMin);
  return (
    sumBy(stops, (stop) => worthOf(stop) + nextDoorBonus(stop, stops)) -
    PENALTIES.travelMin * travelMinOf(day) -
    PENALTIES.betweenStopsMin * sumBy(laterStops, ({ hop }) => hop.minutes) -
    PENALTIES.missingSight * Math.max(0, frame.minSights - countSights(day)) -
    PENALTIES.sameKind * (stops.length - new Set(stops.map(({ kind }) => kind)).size) -
    PENALTIES.emptyDay * unusedShare ** 2
  );
}

/** A longer visit is worth more, or three fountains would push out a great museum. */
function worthOf(stop: Candidate): number {
  const worth = (stop.appeal ** 2 + ANY_SIGHT_WORTH) * Math.sqrt(effortOfStop(stop));
  return worth + (isMustSee(stop) ? BONUSES.mustSee * stop.appeal : 0);
}

/** Keeps the Colosseum and the Forum on one day. */
function nextDoorBonus(stop: Candidate, stops: Candidate[]): number {
  const neighbours = stops.filter(
    (other) =>
      other !== stop &&
      other.position &&
      stop.position &&
      getDistanceKm(other.position, stop.position) <= NEXT_DOOR_KM
  );
  const bestNeighbour = Math.max(0, ...neighbours.map(({ appeal }) => appeal));
  return BONUSES.nextDoor * Math.min(stop.appeal, bestNeighbour) ** 2;
}
