import type { StoreApi } from 'zustand';

export interface PausableStore<State> extends Omit<StoreApi<State>, 'setState'> {
  setPaused: (isPaused: boolean) => void;
}

/**
 * A view of `source` that calls no listener while it is paused. On resume, each listener that missed
 * a change is called once. `getState` always returns the current state.
 */
export function createPausableStore<State>(source: StoreApi<State>): PausableStore<State> {
  type Listener = (state: State, previousState: State) => void;
  const lastSeenStates = new Map<Listener, State>();
  let isPaused = false;

  return {
    getState: source.getState,
    getInitialState: source.getInitialState,
    subscribe(listener) {
      const unsubscribe = source.subscribe((state, previousState) => {
        if (!isPaused) listener(state, previousState);
        else if (!lastSeenStates.has(listener)) lastSeenStates.set(listener, previousState);
      });
      return () => {
        unsubscribe();
        lastSeenStates.delete(listener);
      };
    },
    setPaused(value) {
      isPaused = value;
      if (isPaused) return;
      for (const [listener, lastSeenState] of lastSeenStates) {
        listener(source.getState(), lastSeenState);
      }
      lastSeenStates.clear();
    },
  };
}
