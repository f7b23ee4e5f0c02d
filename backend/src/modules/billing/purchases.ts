import { ApiError } from '../../common/errors';
import type { JobAttempt } from '../../common/jobs';
import { DAY_MS } from '../../common/time';
import type { Services, Transaction } from '../../services';
import { lockScopes } from '../records';
import { isSubscriptionActive, updatePlanFromPurchases } from './premium';
import type { Purchase } from './store';

// With the queue's growing pauses, a subscriber keeps Premium for some hours while the store is down.
const REVIEW_ATTEMPTS = 10;
// Stores keep trying a declined card, so a subscription can come back weeks after its end.
const LATE_RENEWAL_MS = 60 * DAY_MS;

const NOT_GENUINE = 'This purchase could not be confirmed. If you were charged, write to Support.';
const TAKEN = 'This purchase belongs to another Dayfarer account. Sign in to that one to use it.';

/** Records a purchase, a renewal or a lapse. Sending a receipt again is harmless. */
export async function recordReceipt(
  services: Services,
  userId: string,
  receipt: string
): Promise<void> {
  const now = services.clock();
  const purchase = await verify(services, { userId, receipt });
  if (!purchase) throw new ApiError('invalid_receipt', NOT_GENUINE);

  await services.transaction(async (tx) => {
    await lockScopes(tx, { userId });
    const known = await tx.purchases.find(purchase.id);
    if (!(await tx.purchases.save(purchase))) throw new ApiError('conflict', TAKEN);
    await updatePlanFromPurchases(tx, userId, now);
    const hasReview = known && isWithinRenewalWindow(known, now);
    if (!hasReview) await scheduleReview(tx, purchase, now);
  });
}

/** Asks the store again, so that renewals, lapses and refunds arrive with no device's help. */
export async function reviewPurchase(
  services: Services,
  { purchaseId }: { purchaseId: string },
  { isLast }: JobAttempt
): Promise<void> {
  const known = await services.stores.purchases.find(purchaseId);
  if (!known) return;
  const verified = await verify(services, known).catch((error: unknown) => {
    if (isLast) return known;
    throw error;
  });

  const now = services.clock();
  await services.transaction(async (tx) => {
    await lockScopes(tx, { userId: known.userId });
    const stored = (await tx.purchases.find(purchaseId)) ?? known;
    const wasReportedMeanwhile = stored.endsAt !== known.endsAt;
    const purchase = wasReportedMeanwhile ? stored : (verified ?? endPurchase(known, now));
    await tx.purchases.save(purchase);
    await updatePlanFromPurchases(tx, known.userId, now);
    await scheduleReview(tx, purchase, now);
  });
}

function isWithinRenewalWindow({ endsAt }: Purchase, now: Date): boolean {
  return now.getTime() < Date.parse(endsAt) + LATE_RENEWAL_MS;
}

function endPurchase(purchase: Purchase, now: Date): Purchase {
  return isSubscriptionActive(purchase, now)
    ? { ...purchase, endsAt: now.toISOString() }
    : purchase;
}

/** A purchase is reviewed daily, and at its end. */
async function scheduleReview(tx: Transaction, purchase: Purchase, now: Date): Promise<void> {
  if (!isWithinRenewalWindow(purchase, now)) return;
  const end = isSubscriptionActive(purchase, now) ? Date.parse(purchase.endsAt) : Infinity;
  const runAt = new Date(Math.min(end, now.getTime() + DAY_MS));
  const options = { runAt, maxAttempts: REVIEW_ATTEMPTS };
  await tx.jobs.add('reviewPurchase', { purchaseId: purchase.id }, options);
}

async function verify(
  { receiptVerifier }: Services,
  { userId, receipt }: Pick<Purchase, 'userId' | 'receipt'>
): Promise<Purchase | null> {
  const verified = await receiptVerifier?.verify(receipt).catch((cause: unknown) => {
    throw new ApiError('unavailable', 'The store is not answering. Try again soon.', { cause });
  });
  if (!verified) return null;
  const { source, subscriptionId, planId } = verified;
  const endsAt = new Date(verified.endsAt).toISOString();
  return { id: `${source}:${subscriptionId}`, userId, source, planId, receipt, endsAt };
}
