import type { Invite } from '@dayfarer/core/api';
import type { Database } from '../../common/postgres/database';
import type { InviteStore } from './store';

export function createPostgresInviteStore(database: Database): InviteStore {
  const db = database.withTables<{ invites: Invite }>();
  const columns = ['id', 'tripId', 'email', 'status', 'createdAt'] as const;
  return {
    async add(invite) {
      await db.insertInto('invites').values(invite).execute();
    },
    find: (id) => db.selectFrom('invites').select(columns).where('id', '=', id).executeTakeFirst(),
    pending: (by, value) =>
      db
        .selectFrom('invites')
        .select(columns)
        .where(by, '=', value)
        .where('status', '=', 'pending')
        .orderBy('createdAt')
        .execute(),
    async setStatus(id, status) {
      await db.updateTable('invites').set({ status }).where('id', '=', id).execute();
    },
    async removeAllTo(email) {
      await db.deleteFrom('invites').where('email', '=', email).execute();
    },
  };
}
