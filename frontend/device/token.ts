import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from '../src/shared/services';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const token: TokenStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (value) => setItemAsync(KEY, value, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
