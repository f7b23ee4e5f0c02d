import type { Database } from '../../../common/postgres/database';
import type { AiJobStore, StoredAiJob } from './store';

type Row = Omit<StoredAiJob, 'parameters' | 'result'> & { parameters: unknown; result: unknown };

export function createPostgresAiJobStore(database: Database): AiJobStore {
  const db = database.withTables<{ aiJobs: Row }>();
  return {
    async add({ parameters, result, ...job }) {
      await db
        .insertInto('aiJobs')
        .values({
          ...job,
          parameters: JSON.stringify(parameters),
          result: result && JSON.stringify(result),
        })
        .execute();
    },
    find(id) {
      return db
        .selectFrom('aiJobs')
        .selectAll()
        .where('id', '=', id)
        .$castTo<StoredAiJob>()
        .executeTakeFirst();
    },
    async updateUnfinished(id, { result, ...state }) {
      await db
        .updateTable('aiJobs')
        .set({ ...state, result: result && JSON.stringify(result) })
        .where('id', '=', id)
        .where('status', 'in', ['queued', 'running'])
        .execute();
    },
    async remove(id) {
      await db.deleteFrom('aiJobs').where('id', '=', id).execute();
    },
  };
}
