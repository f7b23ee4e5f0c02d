import type { Fields } from '@dayfarer/core/records';
import type { Database } from '../../common/postgres/database';
import type { AttachmentStore } from './store';

export function createPostgresAttachmentStore(database: Database): AttachmentStore {
  const db = database.withTables<{ attachments: Fields<'attachment'> & { scopeId: string } }>();
  return {
    async storedBytes(tripId) {
      const { total } = await db
        .selectFrom('attachments')
        .select(({ fn }) => fn.sum('sizeBytes').as('total'))
        .where('scopeId', '=', tripId)
        .where('remotePath', 'is not', null)
        .executeTakeFirstOrThrow();
      return Number(total);
    },
  };
}
