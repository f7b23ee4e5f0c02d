import { readText, type TokenStore } from '../src/shared/services';
import { storage } from './storage';

const KEY = 'session-token';

/** A browser has no keychain; its storage is private to this origin. */
export const token: TokenStore = {
  read: () => readText(storage, KEY),
  async write(value) {
    await storage.setMany([[KEY, value]]);
    // Otherwise a browser that is short of space may drop unsent work.
    if (window.isSecureContext) void navigator.storage.persist();
  },
  clear: () => storage.removeMany([KEY]),
};
