import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import type Big from 'big.js';
import { visitCost, type Pricing } from '../costs/prices';
import { sortByDescending } from '../../lists';
import { unusedOf } from '../stops/fillGaps';
import { hopBetween } from '../stops/hops';
import { startWindowOf } from '../stops/openingHours';
import { getEndPlace, isOuting } from '../stops/outings';
import type { Candidate, DayPlan, Span, StopVisit, Town } from '../types';

const ALTERNATIVES_A_STOP = 3;
/** A visit can be cut to this share of its usual length to fit a slot. */
const SHORTEST_SHARE = 0.7;
const NEARBY_KM = 5;

interface Options {
  pools: ReadonlyMap<Town, Candidate[]>;
  pricing: Pricing;
  /** What swaps may add to the plan's cost between them; null for no limit. */
  spare: Big | null;
}

/** What lies on one side of a slot: where the traveller is, and the minutes there are to move. */
interface Edge {
  position: Coordinates | null;
  time: number;
}

/** Deals the unused candidates out to the stops whose slots they fit, a round at a time. */
export async function findAlternatives(
  days: readonly DayPlan[],
  { pools, pricing, spare }: Options,
  pause: () => Promise<void>
): Promise<Map<StopVisit, StopVisit[]>> {
  const unused = new Map([...pools].map(([town, pool]) => [town, new Set(unusedOf(pool, days))]));
  const alternatives = new Map<StopVisit, StopVisit[]>();
  let moneyLeft = spare;

  for (let round = 0; round < ALTERNATIVES_A_STOP; round++) {
    for (const day of days) {
      const candidates = unused.get(day.frame.town) ?? new Set();
      for (const visit of day.visits.filter((each) => each.type === 'stop')) {
        // A swap replaces one item, and an outing is several.
        if (isOuting(visit.stop)) continue;
        const extraCost = (swap: StopVisit): Big =>
          visitCost(swap, day, pricing).minus(visitCost(visit, day, pricing));
        // A general idea replaces a sight only when no other sight can.
        const takesIdea = visit.stop.origin === 'idea' || !alternatives.has(visit);
        const options = [...candidates].filter(
          (stop) => !isOuting(stop) && (takesIdea || stop.origin !== 'idea')
        );
        const swap = swapsFor(visit, day, options).find(
          (each) => !moneyLeft || extraCost(each).lte(moneyLeft)
        );
        if (!swap) continue;
        if (moneyLeft && extraCost(swap).gt(0)) moneyLeft = moneyLeft.minus(extraCost(swap));
        candidates.delete(swap.stop);
        alternatives.set(visit, [...(alternatives.get(visit) ?? []), swap]);
      }
    }
    await pause();
  }
  return alternatives;
}

/** The candidates that can start when `visit` does and leave the rest of the day as it is. */
function swapsFor(visit: StopVisit, day: DayPlan, candidates: Candidate[]): StopVisit[] {
  const { frame } = day;
  const { before, after } = edgesOf(visit, day);
  const kmAway = ({ position, kmFromTown }: Candidate): number =>
    position && visit.stop.position
      ? getDistanceKm(position, visit.stop.position)
      : kmFromTown + visit.stop.kmFromTown;

  const swaps = candidates.flatMap((stop) => {
    const window = startWindowOf(stop, frame);
    if (!window || visit.start < window.earliest || visit.start > window.latest) return [];
    if (visit.includedMeal?.name === 'Dinner' && stop.kind !== 'food') return [];
    if (kmAway(stop) > Math.max(NEARBY_KM, visit.stop.kmFromTown / 2)) return [];
    const hop = hopBetween(before.position, stop.position, frame.town);
    const leaveBy = after.time - hopBetween(stop.position, after.position, frame.town).minutes;
    const nextStart = day.visits[day.visits.indexOf(visit) + 1]?.start ?? leaveBy;
    const end = Math.min(visit.start + stop.durationMin, leaveBy, nextStart);
    const fits =
      before.time + hop.minutes <= visit.start &&
      end - visit.start >= stop.durationMin * SHORTEST_SHARE;
    return fits ? [{ ...visit, stop, hop, end }] : [];
  });
  return sortByDescending(
    swaps,
    ({ stop }) => Number(stop.origin !== 'idea') + stop.appeal / (1 + kmAway(stop))
  );
}

/** The stops or commitments on either side of a visit. Meals between them take from the time to move. */
function edgesOf(visit: StopVisit, { visits, frame }: DayPlan): { before: Edge; after: Edge } {
  const stops = visits.flatMap((each) =>
    each.type === 'stop'
      ? [{ ...each, startsAt: each.stop.position, endsAt: getEndPlace(each.stop).position }]
      : []
  );
  const placed = [...stops, ...frame.commitments].sort((a, b) => a.start - b.start);
  const previous = placed.findLast(({ start }) => start < visit.start);
  const next = placed.find(({ start }) => start > visit.start);
  const from = Math.max(previous?.end ?? 0, frame.hours.start);
  const until = Math.min(next?.start ?? Infinity, frame.hours.end);
  const mealMin = (span: Span): number =>
    visits
      .filter(({ type, start }) => type === 'meal' && start >= span.start && start < span.end)
      .reduce((sum, { start, end }) => sum + end - start, 0);
  return {
    before: {
      position: previous?.endsAt ?? null,
      time: from + mealMin({ start: from, end: visit.start }),
    },
    after: {
      position: next?.startsAt ?? null,
      time: until - mealMin({ start: visit.end, end: until }),
    },
  };
}
