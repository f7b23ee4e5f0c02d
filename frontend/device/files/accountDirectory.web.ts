import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { FileDirectory } from '../../src/shared/services';
import { fetchBlob } from './fetchBlob';

const store = createStore('dayfarer-files', 'files');
const uris = new Map<string, string>();

async function createObjectUrls(paths: string[]): Promise<void> {
  const blobs = await getMany<Blob | undefined>(paths, store);
  paths.forEach((path, index) => {
    const blob = blobs[index];
    if (blob) uris.set(path, URL.createObjectURL(blob));
  });
}

export function getAccountDirectory(accountId: string): FileDirectory {
  const prefix = `${accountId}/`;
  const getUri = (path: string): string => uris.get(path) ?? '';
  return {
    async list() {
      const paths = (await keys<string>(store)).filter((path) => path.startsWith(prefix));
      await createObjectUrls(paths.filter((path) => !uris.has(path)));
      return new Map(paths.map((path) => [path.slice(prefix.length), getUri(path)]));
    },
    async copyIn(name, uri) {
      await set(prefix + name, await fetchBlob(uri), store);
      await createObjectUrls([prefix + name]);
      return getUri(prefix + name);
    },
    async remove(names) {
      const paths = names.map((name) => prefix + name);
      await delMany(paths, store);
      for (const path of paths) {
        URL.revokeObjectURL(getUri(path));
        uris.delete(path);
      }
    },
  };
}
