import { createLine, type InTurn } from './inTurn';
import type { Unsubscribe } from './keyValueStorage';

/** Coordinates the copies of the app that share one storage, as browser tabs do. */
export interface Tabs {
  /** Runs work while no other tab, nor this one, runs any. */
  exclusive: InTurn;
  /** Tells the other tabs that storage has changed. */
  announce(): void;
  onAnnouncement(listener: () => void): Unsubscribe;
}

/** For an app that runs once on its storage, as on a phone. */
export function createSingleTab(): Tabs {
  return {
    exclusive: createLine(),
    announce: () => undefined,
    onAnnouncement: () => () => undefined,
  };
}
