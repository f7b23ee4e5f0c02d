import { randomUUID } from 'node:crypto';
import { createMutex } from '@/shared/services';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryNotifications } from './memoryNotifications';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Storage as unkind as a phone's: keys are written one by one, and a value over 2 MB cannot be read. */
export function createMemoryStorage(values = new Map()) {
  const storage = {
    values,
    /** Called before each key is written or removed; throw from it to fail there. */
    beforeWrite(_key, _value?) {},
    keys: async () => [...values.keys()],
    getMany: async (keys) =>
      keys.map((key) => {
        const value = values.get(key) ?? null;
        if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) throw new Error('Row too big');
        return value;
      }),
    async setMany(entries) {
      for (const [key, value] of entries) {
        storage.beforeWrite(key, value);
        values.set(key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        storage.beforeWrite(key);
        values.delete(key);
      }
    },
  };
  return storage;
}

function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value?) => listeners.forEach((listener) => listener(value)),
  };
}

/** Returns a function that opens one more tab of the same browser. */
export function createBrowserTabs() {
  const runExclusive = createMutex();
  const all = [];
  return () => {
    const own = createListeners();
    all.push(own);
    const broadcastStorageChange = () =>
      all.filter((other) => other !== own).forEach((other) => other.emit());
    return { runExclusive, broadcastStorageChange, onStorageChange: own.add };
  };
}

export function createMemoryDeviceStatus() {
  const [foreground, network] = [createListeners(), createListeners()];
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: foreground.add,
    onNetworkChange: network.add,
    setConnected: network.emit,
    setForeground(value) {
      isForeground = value;
      foreground.emit(value);
    },
  };
}

/** The services that sessions and sync need, in memory. */
export function createMemoryDevice(apiUrl) {
  let token = null;
  return {
    apiUrl,
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    tabs: createBrowserTabs()(),
    deviceStatus: createMemoryDeviceStatus(),
    notifications: createMemoryNotifications(),
    haptics: { light: () => undefined },
    token: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    newId: () => randomUUID(),
  };
}
