import { AppState } from 'react-native';
import { refreshTimeZoneCache } from './refreshTimeZoneCache';

export const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function waitForNextMinute(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function tick(): void {
    waitForNextMinute();
    refreshTimeZoneCache();
    listeners.forEach((listener) => listener());
  }

  waitForNextMinute();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Calls `listener` as each minute begins and on return to the app. All listeners share one timer. */
export function watchClock(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}
