import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Each file gets its own directory, so `name` cannot collide. The file itself is not created. */
export function allocateTemporaryFile(name: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
