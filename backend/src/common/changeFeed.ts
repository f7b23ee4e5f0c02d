import { EventEmitter } from 'node:events';

/** Tells waiting devices that a scope has changed. A signal carries no data and may be spurious. */
export interface ChangeFeed {
  /** Returns the function that unsubscribes. */
  subscribe(scopeIds: readonly string[], wake: () => void): () => void;
}

/** The feed within one process. */
export class LocalChangeFeed implements ChangeFeed {
  private readonly events = new EventEmitter().setMaxListeners(0);

  subscribe(scopeIds: readonly string[], wake: () => void): () => void {
    for (const id of scopeIds) this.events.on(id, wake);
    return () => {
      for (const id of scopeIds) this.events.off(id, wake);
    };
  }

  publish(scopeIds: Iterable<string>): void {
    for (const id of scopeIds) this.events.emit(id);
  }

  wakeAll(): void {
    this.publish(this.events.eventNames().map(String));
  }
}
