import { userSchema, type User } from '@dayfarer/core/api';
import { hasCode } from '@/shared/api';
import { readText, type BillingService, type Purchase } from '@/shared/services';
import type { Workspace } from '@/shared/sync';

/** The store's state as this account last dealt with it. Whatever differs is still to be sent. */
const SETTLED_KEY = 'settled-purchase';

function fingerprintOf(purchase: Purchase | null): string {
  return purchase ? `${purchase.isActive} ${purchase.receipt}` : 'none';
}

export function markSettled({ unsent }: Workspace, purchase: Purchase | null): Promise<void> {
  return unsent.setMany([[SETTLED_KEY, fingerprintOf(purchase)]]);
}

export async function unsentPurchase(
  workspace: Workspace,
  billing: BillingService
): Promise<Purchase | null> {
  const settled = await readText(workspace.unsent, SETTLED_KEY);
  // An account that has bought nothing must not claim what someone else bought on this device.
  if (settled === null && !workspace.plans().account.premiumPlanId) return null;
  const purchase = await billing.status();
  return fingerprintOf(purchase) === settled ? null : purchase;
}

/** Sending the receipt again would not help. */
export function isReceiptRefused(error: unknown): boolean {
  return hasCode(error, 'invalid', 'invalid_receipt', 'conflict');
}

export async function sendReceipt(workspace: Workspace, purchase: Purchase): Promise<User> {
  const data = { planId: purchase.planId, receipt: purchase.receipt };
  try {
    const user = await workspace.api.fetch(userSchema, { method: 'POST', url: '/purchases', data });
    await markSettled(workspace, purchase);
    await workspace.syncNow();
    return user;
  } catch (error) {
    if (isReceiptRefused(error)) await markSettled(workspace, purchase);
    throw error;
  }
}
