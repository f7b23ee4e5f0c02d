import { setImmediate } from 'node:timers/promises';
import type { ItineraryParameters, ItineraryResult } from '@dayfarer/core/api';
import { compareText } from '@dayfarer/core/text';
import Big from 'big.js';
import type { TripSnapshot } from '../tripSnapshot';
import { fitBudget } from './costs/fitBudget';
import { fundsOf, pricingFor } from './costs/funds';
import { frameDays } from './days/frames';
import { findAlternatives } from './output/alternatives';
import { assembleBudget, assembleDays } from './output/assemble';
import { findViolations } from './output/checkPlan';
import {
  budgetNotices,
  getOmittedOutingNotices,
  getShortfallNotices,
  pricingNotices,
  stopNotices,
} from './output/notices';
import { getSeasonNotices } from './output/seasonNotices';
import { generateCandidatePools } from './stops/candidates';
import { groupIntoDays } from './stops/groupIntoDays';
import type {
  Candidate,
  DayFrame,
  DayPlan,
  LocatedTown,
  ProposedSight,
  Town,
  WithNotices,
} from './types';
import { resolveDestinations } from './where/destinations';
import { isLocated } from './where/towns';

/** The share of the work that is done when the first day is begun, and when the last is planned. */
const PROGRESS = { daysBegun: 0.1, daysPlanned: 0.9 };

interface PlannerHooks {
  /** Called between steps. Throwing from it stops the work. */
  onProgress?(share: number): Promise<void> | void;
  /** Suggests sights for towns that the guide does not cover. */
  proposeSights?(towns: LocatedTown[]): Promise<WithNotices<Map<Town, ProposedSight[]>>>;
}

/** The same trip and parameters give the same plan. Other requests are served between its steps. */
export async function buildItinerary(
  snapshot: TripSnapshot,
  parameters: ItineraryParameters,
  hooks: PlannerHooks = {}
): Promise<ItineraryResult> {
  const pause = async (share = PROGRESS.daysPlanned): Promise<void> => {
    await hooks.onProgress?.(share);
    await setImmediate();
  };
  const items = snapshot.itineraryItems;

  const route = resolveDestinations(snapshot);
  const towns = [...new Set(route.value.map(({ town }) => town))];
  await pause(PROGRESS.daysBegun / 2);
  const proposed = await hooks.proposeSights?.(
    towns.filter(isLocated).filter(({ guide }) => !guide)
  );
  const frames = frameDays(route.value, items, parameters);
  const sources = { frames, items, parameters, proposals: proposed?.value ?? new Map() };
  const pools = new Map<Town, Candidate[]>();
  for (const [town, candidates] of generateCandidatePools(towns, sources)) {
    pools.set(town, candidates);
    await pause(PROGRESS.daysBegun);
  }
  const fullPlan = await planDays(frames, pools, pause);

  const usualPricing = pricingFor(snapshot, parameters);
  const funds = fundsOf(snapshot, route.value, usualPricing);
  const fit = funds && (await fitBudget(fullPlan, { pools, funds, pricing: usualPricing }, pause));
  const days = fit?.days ?? fullPlan;
  const pricing = { ...usualPricing, comfort: fit?.comfort ?? usualPricing.comfort };
  const spare = fit && (fit.spare.gt(0) ? fit.spare : new Big(0));
  const alternatives = await findAlternatives(days, { pools, pricing, spare }, pause);

  const plan: ItineraryResult = {
    ...assembleDays(days, alternatives, pricing),
    budget: fit && assembleBudget(fit, funds, pricing),
    notices: [
      // Most important first: the app collapses a long list.
      ...(fit ? getShortfallNotices(fit, pricing) : []),
      ...route.notices,
      ...(proposed?.notices ?? []),
      ...stopNotices(days, pools),
      ...getSeasonNotices(days),
      ...(fit ? budgetNotices(fullPlan, fit, funds) : []),
      ...getOmittedOutingNotices([...fullPlan, ...days], pools),
      ...pricingNotices(pricing, snapshot.trip.currency),
    ],
  };
  const faults = findViolations(plan, snapshot);
  if (faults.length > 0) throw new Error(`The plan failed its check: ${faults.join('; ')}`);
  return plan;
}

async function planDays(
  frames: DayFrame[],
  pools: ReadonlyMap<Town, Candidate[]>,
  pause: (share: number) => Promise<void>
): Promise<DayPlan[]> {
  const days: DayPlan[] = [];
  const sharePerDay = (PROGRESS.daysPlanned - PROGRESS.daysBegun) / frames.length;
  const pauseAfter = (daysInTown: number): Promise<void> =>
    pause(PROGRESS.daysBegun + sharePerDay * (days.length + daysInTown));

  for (const [town, candidates] of pools) {
    const townFrames = frames.filter((frame) => frame.town === town);
    days.push(...(await groupIntoDays(townFrames, candidates, pauseAfter)));
  }
  return days.sort((a, b) => compareText(a.frame.date, b.frame.date));
}
