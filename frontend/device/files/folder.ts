import { Directory, File, Paths } from 'expo-file-system';
import type { FileFolder } from '../../src/shared/services';
import { deleteIfThere } from './scratch';

export function folderOf(accountId: string): FileFolder {
  const folder = new Directory(Paths.document, 'files', accountId);
  return {
    list: async () =>
      new Map(folder.exists ? folder.list().map(({ name, uri }) => [name, uri]) : []),
    async keep(name, uri) {
      folder.create({ intermediates: true, idempotent: true });
      const [partial, whole] = [new File(folder, `${name}.part`), new File(folder, name)];
      await new File(uri).copy(partial, { overwrite: true });
      await partial.move(whole, { overwrite: true });
      return whole.uri;
    },
    async remove(names) {
      for (const name of names) deleteIfThere(new File(folder, name));
    },
  };
}
