import { randomUUID } from 'node:crypto';
import { ApiError } from '@/shared/api';
import { getAccountStorage } from '@/shared/session/accountStorage';
import { SyncClient } from '@/shared/sync/client/SyncClient';
import { LocalData } from '@/shared/sync/LocalData';
import { groupRefused } from '@/shared/sync/notSynced';
import { createWriter } from '@/shared/sync/writer';
import { createBrowserTabs, createMemoryStorage } from '../../support/memoryDevice';

const NEVER_ABORTED = new AbortController().signal;

/** Calls the real server's routes, without a socket. */
export function transportTo(server, user) {
  async function post(url, payload) {
    const headers = { authorization: `Bearer ${user.token}` };
    const answer = await server.app.inject({ method: 'POST', url, payload, headers });
    if (answer.statusCode === 200) return answer.json();
    throw new ApiError({ status: answer.statusCode, body: answer.json() });
  }
  return {
    push: (changes) => post('/sync/push', { changes }),
    pull: (request) => post('/sync/pull', request),
  };
}

/** The app's sync engine without its scheduler, so that a test says when it syncs. */
export async function openEngine(server, user, given = {}) {
  const parts = {
    storage: createMemoryStorage(),
    tabs: createBrowserTabs()(),
    transport: transportTo(server, user),
    now: () => server.services.clock().getTime(),
    newId: () => randomUUID(),
    ...given,
  };
  const { storage, transport, ...options } = parts;
  const local = new LocalData({
    ...options,
    ...getAccountStorage(storage, user.id),
    account: { ...user.session.user, deleted: false },
  });
  await local.open();
  const client = new SyncClient(local, transport);
  const loadHistory = () => local.loadHistory(async () => undefined);

  return {
    local,
    client,
    storage,
    write: createWriter(local, () => undefined),
    plans: () => local.plans,
    state: () => local.store.getState(),
    notSynced: () => groupRefused(local.store.getState().refused, local.plans),
    loadHistory,
    async sync() {
      if (!local.plans.hasHistory) await loadHistory();
      await client.sync(NEVER_ABORTED);
    },
    /** Another run of the app on the same storage. */
    async restart(changed = {}) {
      await local.saveQueue();
      return openEngine(server, user, { ...parts, ...changed });
    },
  };
}

export async function syncAll(...engines) {
  for (const engine of [...engines, ...engines]) await engine.sync();
}
