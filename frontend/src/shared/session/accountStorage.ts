import { readText, createPrefixedStorage, type KeyValueStorage } from '@/shared/services';

const FORMAT_KEY = 'format';
/** The layout of everything stored on the device. Raising it takes a migration in `isFormatSupported`. */
const FORMAT = 1;

export interface AccountStorage {
  cache: KeyValueStorage;
  unsent: KeyValueStorage;
}

/** Each account has its own keys, so one never sees what another left behind. */
export function getAccountRoot(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return createPrefixedStorage(storage, `accounts/${userId}/`);
}

export function getAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const root = getAccountRoot(storage, userId);
  return {
    cache: createPrefixedStorage(root, 'cache/'),
    unsent: createPrefixedStorage(root, 'unsent/'),
  };
}

/** False if a newer release wrote the data, which this one must then leave alone. */
export async function isFormatSupported(storage: KeyValueStorage): Promise<boolean> {
  return !(Number(await readText(storage, FORMAT_KEY)) > FORMAT);
}

export function writeFormatVersion(storage: KeyValueStorage): Promise<void> {
  return storage.setMany([[FORMAT_KEY, String(FORMAT)]]);
}
