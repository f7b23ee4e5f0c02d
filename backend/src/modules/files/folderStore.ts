import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './fileStore';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export async function openFolderStore(root: string): Promise<FileStore> {
  try {
    await mkdir(root, PRIVATE_FOLDER);
    await access(root, constants.W_OK);
  } catch (cause) {
    throw new Error('FILES_DIR must be a folder that the server can write to.', { cause });
  }
  const partial = (path: string): string => join(root, `${path}.part`);

  return {
    async put(path, { stream }) {
      const whole = join(root, path);
      await mkdir(dirname(whole), PRIVATE_FOLDER);
      await pipeline(stream, createWriteStream(partial(path), { flush: true }));
      await rename(partial(path), whole);
      await flushFolder(dirname(whole));
    },
    async get(path) {
      const file = await open(join(root, path)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file ? { sizeBytes: (await file.stat()).size, stream: file.createReadStream() } : null;
    },
    async remove(path) {
      await rm(partial(path), { force: true });
      await rm(join(root, path), { force: true });
    },
  };
}

/** Makes a rename outlast a power cut. Windows cannot flush a folder. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
