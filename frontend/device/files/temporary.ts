import { HEAD_BYTES } from '@dayfarer/core/files';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { TemporaryFiles } from '../../src/shared/services';
import { JPEG_QUALITY, scaleDownToFit } from './jpeg';
import { deleteIfExists, getTemporaryDirectory } from './temporaryDirectory';

export const temporary: TemporaryFiles = {
  async inspect(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, head: handle.readBytes(Math.min(HEAD_BYTES, file.size)) };
    } finally {
      handle.close();
    }
  },

  readBytes: (uri) => new File(uri).arrayBuffer(),

  // The manipulator turns a picture upright as it loads it, and saves only its pixels.
  async toJpeg(uri, longestEdgePx) {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo takes some 50 MB, too much to leave to the garbage collector.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const upright = await context.renderAsync();
      nativeObjects.push(upright);
      const shrunk = await context.resize(scaleDownToFit(upright, longestEdgePx)).renderAsync();
      nativeObjects.push(shrunk);
      return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      for (const each of nativeObjects) each.release();
    }
  },

  release: (uri) => deleteIfExists(new File(uri)),
  releaseAll: () => deleteIfExists(getTemporaryDirectory()),
};
