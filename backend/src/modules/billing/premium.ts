import type { Transaction } from '../../services';
import { updateAccount } from '../accounts';
import { readAccount } from '../records';

const OPERATOR = 'operator';
const FREE = { isPremium: false, premiumSource: null, premiumPlanId: null, premiumUntil: null };

/** An operator's grant has no end date, and outlasts any purchase. */
export function grantPremium(tx: Transaction, userId: string, now: Date): Promise<void> {
  return updateAccount(tx, userId, { ...FREE, isPremium: true, premiumSource: OPERATOR }, now);
}

/** Ends a grant. A subscription that is paid for runs on, as only its store can end it. */
export async function endPremium(tx: Transaction, userId: string, now: Date): Promise<void> {
  await updateAccount(tx, userId, FREE, now);
  await updatePlanFromPurchases(tx, userId, now);
}

/** Gives an account the plan that its purchases pay for. The caller has locked its scope. */
export async function updatePlanFromPurchases(
  tx: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const account = await readAccount(tx, userId);
  if (account.premiumSource === OPERATOR) return;

  const purchase = await tx.purchases.findLatestEnding(userId);
  if (!purchase || !isSubscriptionActive(purchase, now))
    return updateAccount(tx, userId, FREE, now);
  const paid = {
    isPremium: true,
    premiumSource: purchase.source,
    premiumPlanId: purchase.planId,
    premiumUntil: purchase.endsAt,
  };
  await updateAccount(tx, userId, paid, now);
}

export function isSubscriptionActive({ endsAt }: { endsAt: string }, now: Date): boolean {
  return endsAt > now.toISOString();
}
