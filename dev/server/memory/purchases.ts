import { compareText } from '@dayfarer/core/text';
import type { Purchase, PurchaseStore } from '../../../backend/src/modules/billing';
import type { MemoryDatabase } from './database';

export function createMemoryPurchaseStore(db: MemoryDatabase): PurchaseStore {
  const purchases = db.table<Purchase>('purchases', (purchase) => [purchase.userId]);
  return {
    find: async (id) => purchases.get(id),
    findLatestEnding: async (userId) =>
      purchases
        .where((purchase) => purchase.userId === userId)
        .sort((a, b) => compareText(b.endsAt, a.endsAt))[0],
    async save(purchase) {
      const holder = purchases.get(purchase.id) ?? purchase;
      if (holder.userId !== purchase.userId) return false;
      purchases.set(purchase.id, purchase);
      return true;
    },
  };
}
