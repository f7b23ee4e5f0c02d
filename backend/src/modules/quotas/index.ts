export { createPostgresQuotaStore } from './postgresStore';
export { refundQuota, spendQuota, type Quota } from './service';
export type { QuotaStore, Usage } from './store';
