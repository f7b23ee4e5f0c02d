import { sql } from 'kysely';
import type { Database } from '../../common/postgres/database';
import type { QuotaStore, Usage } from './store';

export function createPostgresQuotaStore(database: Database): QuotaStore {
  const db = database.withTables<{ quotas: Usage & { key: string } }>();
  return {
    increment(key, now, expiresAt) {
      const expired = sql`quotas.expires_at <= ${now}`;
      return db
        .insertInto('quotas')
        .values({ key, used: 1, expiresAt })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            used: sql`case when ${expired} then 1 else quotas.used + 1 end`,
            expiresAt: sql`case when ${expired} then excluded.expires_at else quotas.expires_at end`,
          })
        )
        .returning(['used', 'expiresAt'])
        .executeTakeFirstOrThrow();
    },
    async decrement(key) {
      await db
        .updateTable('quotas')
        .set({ used: sql`greatest(used - 1, 0)` })
        .where('key', '=', key)
        .execute();
    },
  };
}
