import { createLine, type Tabs } from '../src/shared/services';

const NAME = 'dayfarer';
const channel = new BroadcastChannel(NAME);

export const tabs: Tabs = {
  // Plain HTTP has no locks. Tabs that then collide pull afresh, and lose no edit.
  exclusive: window.isSecureContext
    ? async (work) => navigator.locks.request(NAME, work)
    : createLine(),
  announce: () => channel.postMessage(null),
  onAnnouncement(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
