import type { DeviceStatus } from '../src/shared/services';

// In Chromium, NetInfo follows the connection's type instead of these events, and misses reconnects.
export const onNetworkChange: DeviceStatus['onNetworkChange'] = (listener) => {
  const subscription = new AbortController();
  const { signal } = subscription;
  window.addEventListener('online', () => listener(true), { signal });
  window.addEventListener('offline', () => listener(false), { signal });
  return () => subscription.abort();
};
