import type {
  StoredSupportRequest,
  SupportRequestStore,
} from '../../../backend/src/modules/support';
import type { MemoryDatabase } from './database';

export function createMemorySupportRequestStore(db: MemoryDatabase): SupportRequestStore {
  const requests = db.table<StoredSupportRequest>('supportRequests', ({ userId }) => [userId]);
  return {
    add: async (request) => requests.set(request.id, request),
    find: async (id) => requests.get(id),
    remove: async (id) => requests.delete(id),
  };
}
