import type { StoreFactories } from '../../../backend/src/stores';
import { createMemoryAccountStore } from './accounts';
import { createMemoryCodeStore, createMemorySessionStore } from './auth';
import type { MemoryDatabase } from './database';
import { createMemoryQuotaStore } from './quotas';
import { createMemoryRecordStore, createMemoryScopeStore } from './records';

export const MEMORY_STORES: StoreFactories<MemoryDatabase> = {
  accounts: createMemoryAccountStore,
  codes: createMemoryCodeStore,
  quotas: createMemoryQuotaStore,
  records: createMemoryRecordStore,
  scopes: createMemoryScopeStore,
  sessions: createMemorySessionStore,
};
