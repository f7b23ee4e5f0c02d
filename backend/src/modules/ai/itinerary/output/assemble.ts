import type { ItineraryResult, SuggestedItem } from '@dayfarer/core/api';
import { roundMoney } from '@dayfarer/core/money';
import { compareText } from '@dayfarer/core/text';
import type Big from 'big.js';
import type { BudgetFit } from '../costs/fitBudget';
import type { Funds } from '../costs/funds';
import { sumMoney, type Pricing } from '../costs/prices';
import { isOuting } from '../stops/outings';
import type { DayPlan, StopVisit } from '../types';
import { describeMeal, describeStop, describeTransfer } from './describe';
import { describeOuting } from './describeOuting';

type Alternatives = ReadonlyMap<StopVisit, StopVisit[]>;

export function assembleDays(
  days: readonly DayPlan[],
  alternatives: Alternatives,
  pricing: Pricing
): Omit<ItineraryResult, 'budget' | 'notices'> {
  const { currency } = pricing;
  const items = days.flatMap((day) => itemsOf(day, alternatives, pricing));
  return {
    items,
    days: days.map(({ frame }) => ({ dayDate: frame.date, placeName: frame.town.name })),
    estimatedTotal: roundMoney(sumMoney(items.map(({ estimatedCost }) => estimatedCost)), currency),
    currency,
  };
}

export function assembleBudget(
  fit: BudgetFit,
  funds: Funds,
  { currency }: Pricing
): ItineraryResult['budget'] {
  const atLeastZero = (amount: Big): string => roundMoney(amount.gt(0) ? amount : '0', currency);
  return {
    left: atLeastZero(funds.available.minus(fit.forLodging)),
    forLodging: atLeastZero(fit.forLodging),
    forExistingItems: atLeastZero(funds.forExistingItems),
    shortfall: atLeastZero(fit.spare.neg()),
  };
}

function itemsOf(day: DayPlan, alternatives: Alternatives, pricing: Pricing): SuggestedItem[] {
  const { transfer } = day.frame;
  const items = day.visits.flatMap((visit): SuggestedItem | SuggestedItem[] => {
    if (visit.type === 'meal') return { ...describeMeal(visit, day, pricing), alternatives: [] };
    if (isOuting(visit.stop))
      return describeOuting(visit, day, pricing).map((item) => ({ ...item, alternatives: [] }));
    const swaps = (alternatives.get(visit) ?? []).map((swap) => describeStop(swap, day, pricing));
    return { ...describeStop(visit, day, pricing), alternatives: swaps };
  });
  if (transfer) items.push({ ...describeTransfer(transfer, day, pricing), alternatives: [] });
  return items.sort((a, b) => compareText(a.time, b.time));
}
