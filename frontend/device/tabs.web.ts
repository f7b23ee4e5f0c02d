import { createMutex, type TabCoordinator } from '../src/shared/services';

const NAME = 'dayfarer';
const channel = new BroadcastChannel(NAME);

export const tabs: TabCoordinator = {
  // Plain HTTP has no locks. Tabs that then collide pull afresh, and lose no edit.
  runExclusive: window.isSecureContext
    ? async (work) => navigator.locks.request(NAME, work)
    : createMutex(),
  broadcastStorageChange: () => channel.postMessage(null),
  onStorageChange(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
