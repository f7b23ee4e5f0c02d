import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export function scratchFolder(): Directory {
  return new Directory(Paths.cache, 'scratch');
}

/** A place for a file in a folder of its own, so that it can have any name. */
export function newScratchFile(name: string): File {
  const folder = new Directory(scratchFolder(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
