import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../src/shared/services';

// AsyncStorage throws when it is given nothing to write or remove.
export const storage: KeyValueStorage = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
