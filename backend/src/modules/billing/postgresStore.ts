import type { Database } from '../../common/postgres/database';
import type { Purchase, PurchaseStore } from './store';

export function createPostgresPurchaseStore(database: Database): PurchaseStore {
  const db = database.withTables<{ purchases: Purchase }>();
  const columns = ['id', 'userId', 'source', 'planId', 'receipt', 'endsAt'] as const;
  return {
    find: (id) =>
      db.selectFrom('purchases').select(columns).where('id', '=', id).executeTakeFirst(),
    findLatestEnding: (userId) =>
      db
        .selectFrom('purchases')
        .select(columns)
        .where('userId', '=', userId)
        .orderBy('endsAt', 'desc')
        .limit(1)
        .executeTakeFirst(),
    async save(purchase) {
      const saved = await db
        .insertInto('purchases')
        .values(purchase)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet(purchase)
            .where('purchases.userId', '=', purchase.userId)
        )
        .returning('id')
        .execute();
      return saved.length > 0;
    },
  };
}
