import { Directory, File, Paths } from 'expo-file-system';
import type { FileDirectory } from '../../src/shared/services';
import { deleteIfExists } from './temporaryDirectory';

export function getAccountDirectory(accountId: string): FileDirectory {
  const directory = new Directory(Paths.document, 'files', accountId);
  return {
    list: async () =>
      new Map(directory.exists ? directory.list().map(({ name, uri }) => [name, uri]) : []),
    async copyIn(name, uri) {
      directory.create({ intermediates: true, idempotent: true });
      const [partial, destination] = [
        new File(directory, `${name}.part`),
        new File(directory, name),
      ];
      await new File(uri).copy(partial, { overwrite: true });
      await partial.move(destination, { overwrite: true });
      return destination.uri;
    },
    async remove(names) {
      for (const name of names) deleteIfExists(new File(directory, name));
    },
  };
}
