import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '@/shared/api';
import type { KeyValueStorage, DeviceStatus } from '@/shared/services';
import { sleep } from './client/delays';
import { SyncClient } from './client/SyncClient';
import { discardScope, retryScope } from './client/refusals';
import { Scheduler, type Connection } from './client/Scheduler';
import { createTransport } from './client/transport';
import { LocalData, type LocalOptions, type LocalState } from './LocalData';
import type { Plans } from './view/plans';
import { createWriter, type Writer } from './writer';

/** One signed-in account's data on this device, kept in sync until it is closed. */
export interface Workspace {
  api: Api;
  write: Writer;
  /** For actions and background work; screens use `usePlans`. */
  plans(): Plans;
  local: StoreApi<LocalState>;
  connection: StoreApi<Connection>;
  /** Per-account storage for features. Cleared when the session ends. */
  cache: KeyValueStorage;
  /** The same, for unsent work: it is kept when the session expires. */
  unsent: KeyValueStorage;
  /** Sends the queue and pulls. Fails with an `ApiError` if that cannot be done now. */
  syncNow(): Promise<void>;
  retry(tripId: string | undefined): void;
  discard(tripId: string | undefined): void;
  dismissLostEdit(): void;
  close(): Promise<void>;
}

/** The part of a workspace that a function needs to read and write records. */
export type RecordEditor = Pick<Workspace, 'plans' | 'write'>;

interface WorkspaceOptions extends LocalOptions {
  api: Api;
  deviceStatus: DeviceStatus;
}

export async function openWorkspace({
  api,
  deviceStatus,
  ...options
}: WorkspaceOptions): Promise<Workspace> {
  const local = new LocalData(options);
  await local.open();
  const scheduler = createScheduler(
    local,
    new SyncClient(local, createTransport(api)),
    deviceStatus
  );
  const running = scheduler.run();
  // A read that fails here fails again in the next sync, which reports it.
  const stopListening = options.tabs.onStorageChange(
    () => void local.refresh().catch(() => scheduler.wake())
  );

  return {
    api,
    write: createWriter(local, () => scheduler.wake()),
    plans: () => local.plans,
    local: local.store,
    connection: scheduler.store,
    cache: options.cache,
    unsent: options.unsent,
    syncNow: () => scheduler.syncNow(),
    retry(tripId) {
      retryScope(local, tripId);
      void local.saveQueue();
      scheduler.wake();
    },
    discard(tripId) {
      discardScope(local, tripId);
      void local.saveQueue();
    },
    dismissLostEdit: () => local.dismissLostEdit(),
    async close() {
      stopListening();
      scheduler.stop();
      await running;
      await local.saveQueue();
    },
  };
}

function createScheduler(
  local: LocalData,
  client: SyncClient,
  deviceStatus: DeviceStatus
): Scheduler {
  let hasLoaded = false;
  return new Scheduler(
    {
      async sync(signal) {
        // A pull replaces records wherever they are stored, so it needs all of them in memory.
        if (!hasLoaded) await loadInBackground(local, signal);
        hasLoaded = true;
        await client.sync(signal);
      },
      waitForChanges: (signal) => client.pull(signal, true),
      canWait: () => local.store.getState().pendingCount === 0 && hasPriority(local.plans),
      hasUnsent: () => client.listUnsent().length > 0,
    },
    deviceStatus
  );
}

async function loadInBackground(local: LocalData, signal: AbortSignal): Promise<void> {
  const yieldToUi = (): Promise<void> => sleep(0, signal);
  await yieldToUi();
  await local.loadTickTotals();
  await local.loadHistory(yieldToUi);
}

function hasPriority(plans: Plans): boolean {
  return plans.account.isPremium || plans.trips().some((trip) => trip.ownerIsPremium);
}
