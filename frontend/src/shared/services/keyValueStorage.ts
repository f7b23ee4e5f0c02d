export type Unsubscribe = () => void;

/** Persistent string storage. A write of one key is atomic; a write of several keys is not. */
export interface KeyValueStorage {
  keys(): Promise<string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** A view of the keys of `storage` that start with `prefix`, with the prefix removed. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const full = (key: string): string => prefix + key;
  return {
    async keys() {
      const keys = await storage.keys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    getMany: (keys) => storage.getMany(keys.map(full)),
    setMany: (entries) => storage.setMany(entries.map(([key, value]) => [full(key), value])),
    removeMany: (keys) => storage.removeMany(keys.map(full)),
  };
}

export async function readText(storage: KeyValueStorage, key: string): Promise<string | null> {
  const [text] = await storage.getMany([key]);
  return text ?? null;
}

export async function removeAll(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await storage.keys());
}
