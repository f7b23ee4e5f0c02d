import type { Tick } from '@dayfarer/core/progress';
import type { Database } from '../../common/postgres/database';
import type { AccountStore } from './store';

type Tables = {
  users: { id: string; email: string };
  travellers: { scopeId: string; id: string; role: string };
  tasks: Tick & { scopeId: string };
  subtasks: Tick & { scopeId: string };
};

export function createPostgresAccountStore(database: Database): AccountStore {
  const db = database.withTables<Tables>();
  return {
    async idOf(email) {
      const user = await db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      return user?.id;
    },
    async tripIdsNaming(userId) {
      const travellers = await db
        .selectFrom('travellers')
        .select('scopeId')
        .where('id', '=', userId)
        .where('role', '<>', 'companion')
        .execute();
      return travellers.map(({ scopeId }) => scopeId);
    },
    ticks: (kind, userId) =>
      db
        .selectFrom(`${kind}s`)
        .select(['done', 'doneAt', 'doneUtcOffsetMin', 'xpGranted'])
        .where('scopeId', '=', userId)
        .where('done', '=', true)
        .execute(),
  };
}
