import type { Database } from '../../common/postgres/database';
import type { StoredSupportRequest, SupportRequestStore } from './store';

export function createPostgresSupportRequestStore(database: Database): SupportRequestStore {
  const db = database.withTables<{ supportRequests: StoredSupportRequest }>();
  return {
    async add(request) {
      await db.insertInto('supportRequests').values(request).execute();
    },
    find: (id) =>
      db
        .selectFrom('supportRequests')
        .select(['id', 'userId', 'subject', 'message', 'isPriority'])
        .where('id', '=', id)
        .executeTakeFirst(),
    async remove(id) {
      await db.deleteFrom('supportRequests').where('id', '=', id).execute();
    },
  };
}
