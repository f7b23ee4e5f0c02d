import type { Account } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { formatAmount } from '@/shared/format/money';
import type { Plan } from '@/shared/services';

export const PERIOD_NAMES = { month: 'Monthly', year: 'Yearly' };

export function priceLine({ price, currency, period }: Plan): string {
  return `${formatAmount(price, currency)} a ${period}`;
}

export function termsOf(plan: Plan): string {
  const trial = plan.trialDays > 0 ? `Free trial for ${countOf(plan.trialDays, 'day')}, then ` : '';
  return `${trial}${priceLine(plan)}.\nIt renews until you cancel.`;
}

/** Against twelve months of the monthly plan, rounded down so that it never overstates. */
export function percentSaved(plan: Plan, plans: readonly Plan[]): number {
  const monthly = plans.find(({ period }) => period === 'month');
  if (!monthly || plan.period !== 'year') return 0;
  return Math.floor(100 - (100 * Number(plan.price)) / (12 * Number(monthly.price)));
}

/** "Free", "Yearly", or just "Premium" for a plan that this device's store does not sell. */
export function planNameOf(account: Account, plans: readonly Plan[]): string {
  if (!account.isPremium) return 'Free';
  const plan = plans.find(({ id }) => id === account.premiumPlanId);
  return plan ? PERIOD_NAMES[plan.period] : 'Premium';
}
