import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../src/shared/services';

const store = createStore('dayfarer', 'values');

export const storage: KeyValueStorage = {
  keys: () => keys<string>(store),
  async getMany(names) {
    const values = await getMany<string | undefined>([...names], store);
    return values.map((value) => value ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await setMany([...entries], store);
  },
  async removeMany(names) {
    if (names.length > 0) await delMany([...names], store);
  },
};
