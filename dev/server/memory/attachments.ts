import type { AttachmentStore } from '../../../backend/src/modules/attachments';
import type { MemoryDatabase } from './database';
import { createMemoryRecordStore } from './records';

export function createMemoryAttachmentStore(db: MemoryDatabase): AttachmentStore {
  const records = createMemoryRecordStore(db);
  return {
    async storedBytes(tripId) {
      const attachments = await records.since('attachment', [{ scopeId: tripId, after: 0 }]);
      return attachments
        .filter(({ fields }) => fields.remotePath)
        .reduce((total, { fields }) => total + Number(fields.sizeBytes), 0);
    },
  };
}
