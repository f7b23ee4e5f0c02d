import type { QuotaStore, Usage } from '../../../backend/src/modules/quotas';
import type { MemoryDatabase } from './database';

export function createMemoryQuotaStore(db: MemoryDatabase): QuotaStore {
  const quotas = db.table<Usage>('quotas');
  return {
    async increment(key, now, expiresAt) {
      const stored = quotas.get(key);
      const current = stored && stored.expiresAt > now ? stored : { used: 0, expiresAt };
      const usage = { ...current, used: current.used + 1 };
      quotas.set(key, usage);
      return usage;
    },
    async decrement(key) {
      quotas.update(key, { used: Math.max((quotas.get(key)?.used ?? 0) - 1, 0) });
    },
  };
}
