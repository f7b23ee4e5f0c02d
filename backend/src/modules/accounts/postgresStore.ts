import type { Tick } from '@dayfarer/core/progress';
import type { Database } from '../../common/postgres/database';
import type { AccountStore } from './store';

type Tables = {
  users: { id: string; email: string };
  travellers: { scopeId: string; id: string; role: string };
};

export function createPostgresAccountStore(database: Database): AccountStore {
  const db = database.withTables<Tables>();
  return {
    async findIdByEmail(email) {
      const user = await db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      return user?.id;
    },
    async listJoinedTripIds(userId) {
      const travellers = await db
        .selectFrom('travellers')
        .select('scopeId')
        .where('id', '=', userId)
        .where('role', '<>', 'companion')
        .execute();
      return travellers.map(({ scopeId }) => scopeId);
    },
    listTicks: (kind, userId) => database.rows<Tick>(buildDailyTicksQuery(`${kind}s`), [userId]),
  };
}

function buildDailyTicksQuery(table: string): string {
  return `
    select true as done, min(done_at) as "doneAt", done_utc_offset_min as "doneUtcOffsetMin",
      sum(xp_granted) as "xpGranted"
    from ${table} where scope_id = $1 and done
    group by (done_at + make_interval(mins => coalesce(done_utc_offset_min, 0)))::date,
      done_utc_offset_min`;
}
