import type { ReceiptVerifier } from '../../backend/src/modules/billing';
import { readReceipt, type LocalSubscription } from './receipts';

/** Accepts the local store's receipts. Like a real store, it answers with the newest state it knows. */
export function createLocalVerifier(): ReceiptVerifier {
  const subscriptions = new Map<string, LocalSubscription>();
  return {
    async verify(receipt) {
      const shown = readReceipt(receipt);
      if (!shown) return null;
      const known = subscriptions.get(shown.id);
      const newest = known && known.revision > shown.revision ? known : shown;
      subscriptions.set(newest.id, newest);
      return {
        source: 'local',
        subscriptionId: newest.id,
        planId: newest.planId,
        endsAt: new Date(newest.endsAtMs).toISOString(),
      };
    },
  };
}
