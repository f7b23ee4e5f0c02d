import type Big from 'big.js';
import { sortByDescending, sumBy } from '../../lists';
import { isSight } from '../stops/candidates';
import { fillGaps, unusedOf, withoutStops } from '../stops/fillGaps';
import { growNearby } from '../stops/growDay';
import { isOutOfTown } from '../stops/hops';
import type { Candidate, DayPlan, Town } from '../types';
import type { Funds } from './funds';
import { dayCost, nightCost, sumMoney, type Comfort, type Pricing } from './prices';

/** A sight with a lower `getCostPerAppeal` is dropped only at the `shoestring` comfort level. */
const MAX_THRIFTY_COST_PER_APPEAL = 70;
const OUTING_USD_PER_KM = 0.4;

type Pools = ReadonlyMap<Town, Candidate[]>;

interface PlanVariant {
  days: DayPlan[];
  comfort: Comfort;
}

export interface BudgetFit extends PlanVariant {
  forLodging: Big;
  /** What the plan and the nights leave of the funds; negative when they do not fit. */
  spare: Big;
}

/**
 * The first of a fixed series of ever cheaper plans that the funds cover, or else the cheapest.
 * The series does not depend on the budget, so a smaller budget never gives a dearer plan.
 */
export async function fitBudget(
  days: DayPlan[],
  { pools, funds, pricing }: { pools: Pools; funds: Funds; pricing: Pricing },
  pause: () => Promise<void>
): Promise<BudgetFit> {
  const costOf = createCostCalculator(pricing);
  const priced = (variant: PlanVariant): BudgetFit => {
    const { comfort } = variant;
    const forLodging = sumMoney(
      funds.unpaidNights.map((town) => nightCost(town, { ...pricing, comfort }))
    );
    return {
      ...variant,
      forLodging,
      spare: funds.available.minus(forLodging).minus(costOf(variant)),
    };
  };

  let cheapest = priced({ days, comfort: 'generous' });
  for (const variant of generateCheaperVariants(days, pools, costOf)) {
    if (cheapest.spare.gte(0)) break;
    cheapest = priced(variant);
    await pause();
  }
  return cheapest;
}

/** Most days are the same from one variant to the next, so their costs are cached. */
function createCostCalculator(pricing: Pricing): (variant: PlanVariant) => Big {
  const known = new Map<DayPlan, Partial<Record<Comfort, Big>>>();
  return ({ days, comfort }) =>
    sumMoney(
      days.map((day) => {
        const costs = known.get(day) ?? {};
        known.set(day, costs);
        return (costs[comfort] ??= dayCost(day, { ...pricing, comfort }));
      })
    );
}

function* generateCheaperVariants(
  fullPlan: DayPlan[],
  pools: Pools,
  costOf: (variant: PlanVariant) => Big
): Generator<PlanVariant> {
  const cuts = sortByDescending(fullPlan.flatMap(possibleCuts), getCostPerAppeal);
  const stages: [Comfort, Candidate[][]][] = [
    ['standard', []],
    ['thrifty', cuts.filter((cut) => getCostPerAppeal(cut) > MAX_THRIFTY_COST_PER_APPEAL)],
    ['shoestring', cuts],
  ];
  let days = fullPlan;
  for (const [comfort, stageCuts] of stages) {
    yield { days, comfort };
    for (const cut of stageCuts) {
      const cheaper = replaceWithFree(days, cut, pools);
      if (cheaper === days || costOf({ days: cheaper, comfort }).gte(costOf({ days, comfort })))
        continue;
      days = cheaper;
      yield { days, comfort };
    }
  }
}

/** Each ticket, and a day trip as a whole, since its fares are saved only when all of it goes. */
function possibleCuts({ stops }: DayPlan): Candidate[][] {
  const tickets = stops.filter(({ ticketUsd }) => ticketUsd > 0).map((stop) => [stop]);
  const outing = stops.filter(isOutOfTown);
  return outing.length > 0 ? [...tickets, outing] : tickets;
}

/** Dollars a head, weighed so that a famous sight may cost much more than a minor one. */
function getCostPerAppeal(cut: Candidate[]): number {
  const faresUsd =
    Math.max(...cut.map((stop) => (isOutOfTown(stop) ? stop.kmFromTown : 0))) * OUTING_USD_PER_KM;
  return (
    (sumBy(cut, ({ ticketUsd }) => ticketUsd) + faresUsd) / sumBy(cut, ({ appeal }) => appeal ** 2)
  );
}

function replaceWithFree(days: DayPlan[], cut: Candidate[], pools: Pools): DayPlan[] {
  const day = days.find(({ stops }) => cut.some((stop) => stops.includes(stop)));
  if (!day) return days;
  const { town } = day.frame;
  const free = (pools.get(town) ?? []).filter((stop) => stop.ticketUsd === 0 && !isOutOfTown(stop));
  const townDays = days.filter(({ frame }) => frame.town === town);
  const index = townDays.indexOf(day);

  const regrown = growNearby(
    withoutStops(day, cut),
    unusedOf(free, townDays).filter(isSight),
    day.stops.length + 1
  );
  const filled = fillGaps(townDays.with(index, regrown), free, index);
  return days.map((each) => filled[townDays.indexOf(each)] ?? each);
}
