import { LocalChangeFeed } from '../../../backend/src/common/changeFeed';
import type { Storage, Stores } from '../../../backend/src/services';
import { createStores } from '../../../backend/src/stores';
import { MemoryDatabase } from './database';
import { MemoryJobs, type NewJob } from './jobs';
import { MEMORY_STORES } from './stores';

type Method = (...values: unknown[]) => Promise<unknown>;

export function openMemoryStorage(): Storage {
  const db = new MemoryDatabase();
  const stores = createStores(MEMORY_STORES, db);
  const changes = new LocalChangeFeed();
  const jobs = new MemoryJobs();

  return {
    stores: withOwnTransactions(stores, db),
    changes,
    async transaction(work) {
      const changedScopeIds = new Set<string>();
      const newJobs: NewJob[] = [];
      const result = await db.transaction(() =>
        work({
          ...stores,
          jobs: {
            async add(name, payload, options) {
              newJobs.push({ name, payload, ...options });
            },
          },
          notifyScopeChanged: (scopeId) => changedScopeIds.add(scopeId),
        })
      );
      changes.publish(changedScopeIds);
      jobs.add(newJobs);
      return result;
    },
    runJobs: async (runners) => jobs.start(runners),
    ping: async () => undefined,
    close: async () => undefined,
  };
}

/** Makes each call a transaction of its own, so that it never sees another's unfinished work. */
function withOwnTransactions(stores: Stores, db: MemoryDatabase): Stores {
  return mapValues(stores, (store: object) =>
    mapValues(store, (method: Method): Method => {
      return (...values) => db.transaction(() => method(...values));
    })
  );
}

function mapValues<Shape extends object, Value>(shape: Shape, map: (value: Value) => Value): Shape {
  const entries = Object.entries(shape).map(([name, value]) => [name, map(value)]);
  return Object.fromEntries(entries);
}
