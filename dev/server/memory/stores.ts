import type { StoreFactories } from '../../../backend/src/stores';
import { createMemoryAccountStore } from './accounts';
import { createMemoryAiJobStore } from './aiJobs';
import { createMemoryAttachmentStore } from './attachments';
import { createMemoryCodeStore, createMemorySessionStore } from './auth';
import { createMemoryCleanupStore } from './cleanup';
import type { MemoryDatabase } from './database';
import { createMemoryInviteStore } from './invites';
import { createMemoryPurchaseStore } from './purchases';
import { createMemoryQuotaStore } from './quotas';
import { createMemoryRecordStore, createMemoryScopeStore } from './records';
import { createMemorySupportRequestStore } from './supportRequests';

export const MEMORY_STORES: StoreFactories<MemoryDatabase> = {
  accounts: createMemoryAccountStore,
  aiJobs: createMemoryAiJobStore,
  attachments: createMemoryAttachmentStore,
  cleanup: createMemoryCleanupStore,
  codes: createMemoryCodeStore,
  invites: createMemoryInviteStore,
  purchases: createMemoryPurchaseStore,
  quotas: createMemoryQuotaStore,
  records: createMemoryRecordStore,
  scopes: createMemoryScopeStore,
  sessions: createMemorySessionStore,
  supportRequests: createMemorySupportRequestStore,
};
