import {
  readJson,
  writeJson,
  type AppServices,
  type BillingService,
  type Plan,
  type Purchase,
} from '@/shared/services';
import { localSubscriptionSchema, writeReceipt, type LocalSubscription } from '../billing/receipts';

const STORAGE_KEY = 'local-store';
const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: '39.99', currency: 'USD', trialDays: 7 },
  { id: 'monthly', period: 'month', price: '4.99', currency: 'USD', trialDays: 7 },
];

export type PurchaseOutcome = 'grant' | 'cancel' | 'fail';

export interface LocalBilling extends BillingService {
  /** What a purchase does from now on. */
  outcome(): PurchaseOutcome;
  setOutcome(outcome: PurchaseOutcome): void;
  /** These two do nothing before the first purchase. */
  renew(): Promise<void>;
  lapse(): Promise<void>;
}

/** A store that takes no money, and keeps its one subscription in the device's storage. */
export function createLocalBilling({
  storage,
  newId,
}: Pick<AppServices, 'storage' | 'newId'>): LocalBilling {
  let outcome: PurchaseOutcome = 'grant';
  const read = (): Promise<LocalSubscription | null> =>
    readJson(storage, STORAGE_KEY, localSubscriptionSchema);

  async function status(): Promise<Purchase | null> {
    const subscription = await read();
    if (!subscription) return null;
    return {
      planId: subscription.planId,
      receipt: writeReceipt(subscription),
      isActive: subscription.endsAtMs > Date.now(),
    };
  }

  async function updateEndTime(
    getEndTime: (subscription: LocalSubscription) => number
  ): Promise<void> {
    const subscription = await read();
    if (!subscription) return;
    const updated = {
      ...subscription,
      endsAtMs: getEndTime(subscription),
      revision: subscription.revision + 1,
    };
    await writeJson(storage, STORAGE_KEY, updated);
  }

  return {
    getPlans: async () => PLANS,
    async purchase(planId) {
      if (outcome === 'fail') throw new Error('The payment was declined.');
      if (outcome === 'cancel') return null;
      const endsAtMs = Date.now() + getPeriodMs(planId);
      await writeJson(storage, STORAGE_KEY, { id: newId(), planId, endsAtMs, revision: 1 });
      return status();
    },
    restore: status,
    status,
    outcome: () => outcome,
    setOutcome(next) {
      outcome = next;
    },
    renew: () =>
      updateEndTime(
        (subscription) =>
          Math.max(subscription.endsAtMs, Date.now()) + getPeriodMs(subscription.planId)
      ),
    lapse: () => updateEndTime(() => 0),
  };
}

function getPeriodMs(planId: string): number {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw new Error(`The local store has no plan "${planId}".`);
  return PERIOD_MS[plan.period];
}
