import { createMutex, type RunExclusive } from './mutex';
import type { Unsubscribe } from './keyValueStorage';

/** Coordinates app instances that share one storage, as browser tabs do. */
export interface TabCoordinator {
  /** Runs a task under a lock that all tabs share. The lock is not reentrant. */
  runExclusive: RunExclusive;
  /** Calls the `onStorageChange` listeners of every other tab. */
  broadcastStorageChange(): void;
  onStorageChange(listener: () => void): Unsubscribe;
}

/** For an app that runs once on its storage, as on a phone. */
export function createSingleTabCoordinator(): TabCoordinator {
  return {
    runExclusive: createMutex(),
    broadcastStorageChange: () => undefined,
    onStorageChange: () => () => undefined,
  };
}
