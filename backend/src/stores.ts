import type { Database } from './common/postgres/database';
import { createPostgresAccountStore } from './modules/accounts';
import { createPostgresAiJobStore } from './modules/ai';
import { createPostgresAttachmentStore } from './modules/attachments';
import { createPostgresCodeStore, createPostgresSessionStore } from './modules/auth';
import { createPostgresPurchaseStore } from './modules/billing';
import { createPostgresCleanupStore } from './modules/cleanup';
import { createPostgresQuotaStore } from './modules/quotas';
import { createPostgresRecordStore, createPostgresScopeStore } from './modules/records';
import { createPostgresInviteStore } from './modules/sharing';
import { createPostgresSupportRequestStore } from './modules/support';

const POSTGRES_STORES = {
  accounts: createPostgresAccountStore,
  aiJobs: createPostgresAiJobStore,
  attachments: createPostgresAttachmentStore,
  cleanup: createPostgresCleanupStore,
  codes: createPostgresCodeStore,
  invites: createPostgresInviteStore,
  purchases: createPostgresPurchaseStore,
  quotas: createPostgresQuotaStore,
  records: createPostgresRecordStore,
  scopes: createPostgresScopeStore,
  sessions: createPostgresSessionStore,
  supportRequests: createPostgresSupportRequestStore,
};

export type Stores = {
  [Name in keyof typeof POSTGRES_STORES]: ReturnType<(typeof POSTGRES_STORES)[Name]>;
};

export type StoreFactories<Source> = { [Name in keyof Stores]: (source: Source) => Stores[Name] };

export function createStores<Source>(factories: StoreFactories<Source>, source: Source): Stores {
  const stores: Record<string, unknown> = {};
  for (const [name, create] of Object.entries(factories)) stores[name] = create(source);
  return stores as Stores;
}

export function createPostgresStores(db: Database): Stores {
  return createStores(POSTGRES_STORES, db);
}
