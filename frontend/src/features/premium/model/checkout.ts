import { messageOf } from '@/shared/api';
import type { BillingService, Purchase } from '@/shared/services';
import type { Workspace } from '@/shared/sync';
import { isReceiptRefused, markSettled, sendReceipt, unsentPurchase } from './receipts';

export type CheckoutOutcome =
  | { status: 'granted' }
  /** Paid for, but the server has not confirmed it yet. */
  | { status: 'waiting' }
  | { status: 'failed'; message: string };

const CANCELLED = 'The purchase was cancelled. You were not charged.';
const NOT_PAID = 'The purchase did not go through. Check your payment method and try again.';
const STORE_SILENT = 'The store is not answering. Try again in a moment.';
const NOTHING_TO_RESTORE = 'There is no running subscription to restore.';

const failed = (message: string): CheckoutOutcome => ({ status: 'failed', message });

export async function buyPlan(
  workspace: Workspace,
  billing: BillingService,
  planId: string
): Promise<CheckoutOutcome> {
  const alreadyPaid = await unsentPurchase(workspace, billing);
  if (alreadyPaid?.isActive) return redeem(workspace, alreadyPaid);

  // Noted before paying, so that the receipt is sent even if the app is closed meanwhile.
  await markSettled(workspace, await billing.status());
  return billing.purchase(planId).then(
    (purchase) => (purchase ? redeem(workspace, purchase) : failed(CANCELLED)),
    () => failed(NOT_PAID)
  );
}

export function restorePlan(
  workspace: Workspace,
  billing: BillingService
): Promise<CheckoutOutcome> {
  return billing.restore().then(
    async (purchase) => {
      if (!purchase?.isActive) return failed(NOTHING_TO_RESTORE);
      await markSettled(workspace, null);
      return redeem(workspace, purchase);
    },
    () => failed(STORE_SILENT)
  );
}

async function redeem(workspace: Workspace, purchase: Purchase): Promise<CheckoutOutcome> {
  try {
    const { isPremium } = await sendReceipt(workspace, purchase);
    return isPremium ? { status: 'granted' } : failed('This subscription has ended.');
  } catch (error) {
    return isReceiptRefused(error) ? failed(messageOf(error)) : { status: 'waiting' };
  }
}
