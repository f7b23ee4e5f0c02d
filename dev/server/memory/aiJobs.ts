import { isFinished, type AiJobStore, type StoredAiJob } from '../../../backend/src/modules/ai';
import type { MemoryDatabase } from './database';

export function createMemoryAiJobStore(db: MemoryDatabase): AiJobStore {
  const jobs = db.table<StoredAiJob>('aiJobs', ({ tripId, userId }) => [tripId, userId]);
  return {
    add: async (job) => jobs.set(job.id, job),
    find: async (id) => jobs.get(id),
    async updateUnfinished(id, state) {
      const job = jobs.get(id);
      if (job && !isFinished(job)) jobs.update(id, state);
    },
    remove: async (id) => jobs.delete(id),
  };
}
