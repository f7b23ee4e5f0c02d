import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { FileFolder } from '../../src/shared/services';
import { blobAt } from './blobs';

const store = createStore('dayfarer-files', 'files');
const uris = new Map<string, string>();

async function giveUris(paths: string[]): Promise<void> {
  const blobs = await getMany<Blob | undefined>(paths, store);
  paths.forEach((path, index) => {
    const blob = blobs[index];
    if (blob) uris.set(path, URL.createObjectURL(blob));
  });
}

export function folderOf(accountId: string): FileFolder {
  const prefix = `${accountId}/`;
  const uriAt = (path: string): string => uris.get(path) ?? '';
  return {
    async list() {
      const paths = (await keys<string>(store)).filter((path) => path.startsWith(prefix));
      await giveUris(paths.filter((path) => !uris.has(path)));
      return new Map(paths.map((path) => [path.slice(prefix.length), uriAt(path)]));
    },
    async keep(name, uri) {
      await set(prefix + name, await blobAt(uri), store);
      await giveUris([prefix + name]);
      return uriAt(prefix + name);
    },
    async remove(names) {
      const paths = names.map((name) => prefix + name);
      await delMany(paths, store);
      for (const path of paths) {
        URL.revokeObjectURL(uriAt(path));
        uris.delete(path);
      }
    },
  };
}
