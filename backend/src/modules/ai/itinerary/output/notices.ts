import { formatEstimate } from '@dayfarer/core/money';
import { countOf } from '@dayfarer/core/text';
import type { BudgetFit } from '../costs/fitBudget';
import type { Funds } from '../costs/funds';
import type { Pricing } from '../costs/prices';
import { sortByDescending } from '../../lists';
import { isMustSee } from '../stops/appeal';
import { isSight } from '../stops/candidates';
import { unusedOf } from '../stops/fillGaps';
import { isOpenOn } from '../stops/openingHours';
import { isOuting } from '../stops/outings';
import type { Candidate, DayPlan, Town } from '../types';
import { listOf } from '../../words';

const HALF_DAY_MIN = 240;

/** Tells of each fallback in the choice of stops, and of famous sights that are missing. */
export function stopNotices(
  days: readonly DayPlan[],
  pools: ReadonlyMap<Town, Candidate[]>
): string[] {
  const townsWhere = (test: (day: DayPlan) => boolean): string =>
    listOf([
      ...new Set(
        days
          .filter((day) => day.frame.town.position && test(day))
          .flatMap(({ frame }) => frame.town.name ?? [])
      ),
    ]);
  const fallsBack = ({ stops }: DayPlan): boolean => !stops.every(isSight);

  const outsideGuide = townsWhere((day) => !day.frame.town.guide);
  const exhausted = townsWhere((day) => day.frame.town.guide !== null && fallsBack(day));
  const unverified = townsWhere(({ stops }) => stops.some(({ origin }) => origin === 'model'));
  const dark = townsWhere(({ frame }) => frame.daylight.isShort);
  const closed = listOf(
    [...pools].flatMap(([town, pool]) => closedThroughout(town, pool, days)),
    4
  );
  const fullDays = days.filter(
    ({ visits, frame }) => visits.length === 0 && !frame.transfer
  ).length;

  return [
    outsideGuide &&
      `The guide does not cover ${outsideGuide}, so the plan uses general ideas and any places nearby.`,
    exhausted &&
      `The guide ran out of sights that fit in ${exhausted}, so some days have general ideas or nearby towns.`,
    unverified &&
      `Sights marked as unverified in ${unverified} come from a language model. Check them before you go.`,
    closed && `Usually closed or out of season on your dates: ${closed}.`,
    dark &&
      `Days are short in ${dark} at this time of year, so outdoor stops are kept to the hours of light.`,
    fullDays > 0 &&
      `Nothing was added on ${countOf(fullDays, 'day')} that your own items and travel already fill.`,
  ].filter((notice): notice is string => Boolean(notice));
}

function closedThroughout(town: Town, pool: Candidate[], days: readonly DayPlan[]): string[] {
  const frames = days.map(({ frame }) => frame).filter((frame) => frame.town === town);
  return pool
    .filter((sight) => isSight(sight) && isMustSee(sight))
    .filter((sight) => !frames.some((frame) => isOpenOn(sight, frame)))
    .map(({ title }) => title);
}

/** Names the famous sights that `days` omit and that are too long to be offered as a swap. */
export function getOmittedOutingNotices(
  days: readonly DayPlan[],
  pools: ReadonlyMap<Town, Candidate[]>
): string[] {
  const titles = [...pools].flatMap(([town, pool]) =>
    unusedOf(pool, days)
      .filter((sight) => isSight(sight) && isMustSee(sight))
      .filter((sight) => isOuting(sight) || sight.durationMin >= HALF_DAY_MIN)
      .filter((sight) => days.some(({ frame }) => frame.town === town && isOpenOn(sight, frame)))
      .map(({ title }) => title)
  );
  return titles.length > 0 ? [`With another day, consider: ${listOf(titles, 3)}.`] : [];
}

export function getShortfallNotices({ spare }: BudgetFit, { currency }: Pricing): string[] {
  if (spare.gte(0)) return [];
  const shortfall = formatEstimate(spare.abs().toFixed(), currency, 'en');
  return [`This is the cheapest plan, and the budget still falls short by about ${shortfall}.`];
}

export function budgetNotices(
  fullPlan: readonly DayPlan[],
  fit: BudgetFit,
  funds: Funds
): string[] {
  const dropped = unusedOf(
    fullPlan.flatMap(({ stops }) => stops.filter(isSight)),
    fit.days
  );
  const notices: string[] = [];

  if (fit.spare.gte(0) && (fit.comfort === 'thrifty' || fit.comfort === 'shoestring')) {
    notices.push('To fit the budget, meals are kept simple.');
  }
  if (dropped.length > 0) {
    const titles = sortByDescending(dropped, ({ appeal }) => appeal).map(({ title }) => title);
    notices.push(`Left out to save money: ${listOf(titles, 3)}.`);
  }
  if (fit.forLodging.gt(0) && fit.comfort === 'shoestring') {
    const nights = countOf(funds.unpaidNights.length, 'night');
    notices.push(`The budget allows only hostel prices for the ${nights} not yet paid.`);
  }
  return notices;
}

export function pricingNotices({ currency, partySize }: Pricing, tripCurrency: string): string[] {
  const scope = `Costs are for ${countOf(partySize, 'person', 'people')}, without the journey from home and back.`;
  if (currency === tripCurrency) return [scope];
  return [
    `No rate is known for ${tripCurrency}, so costs are in US dollars and are not fitted to a budget.`,
    scope,
  ];
}
