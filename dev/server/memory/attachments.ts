import type { AttachmentStore } from '../../../backend/src/modules/attachments';
import type { MemoryDatabase } from './database';
import { recordTable } from './records';

export function createMemoryAttachmentStore(db: MemoryDatabase): AttachmentStore {
  return {
    async storedBytes(tripId) {
      const attachments = recordTable(db, 'attachment').where(({ scopeId }) => scopeId === tripId);
      return attachments
        .filter(({ fields }) => fields.remotePath)
        .reduce((total, { fields }) => total + Number(fields.sizeBytes), 0);
    },
  };
}
