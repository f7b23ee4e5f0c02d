import type { AccountStore } from '../../../backend/src/modules/accounts';
import type { MemoryDatabase } from './database';
import { recordTable } from './records';

export function createMemoryAccountStore(db: MemoryDatabase): AccountStore {
  return {
    findIdByEmail: async (email) =>
      recordTable(db, 'user').where(({ fields }) => fields.email === email)[0]?.id,
    listJoinedTripIds: async (userId) =>
      recordTable(db, 'traveller')
        .where(({ id, fields }) => id === userId && fields.role !== 'companion')
        .map(({ scopeId }) => scopeId),
    listTicks: async (kind, userId) =>
      recordTable(db, kind)
        .where(({ scopeId, fields }) => scopeId === userId && fields.done)
        .map(({ fields }) => fields),
  };
}
