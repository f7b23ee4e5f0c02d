export type Unsubscribe = () => void;

/** Lasting text by key. One key is written whole or not at all; several keys are not atomic. */
export interface KeyValueStorage {
  keys(): Promise<string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** The part of `storage` under `prefix`, as a storage of its own. */
export function within(storage: KeyValueStorage, prefix: string): KeyValueStorage {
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
