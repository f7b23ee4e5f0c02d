import { HEAD_BYTES, JPEG } from '@dayfarer/core/files';
import type { TemporaryFiles } from '../../src/shared/services';
import { fetchBlob } from './fetchBlob';
import { JPEG_QUALITY, scaleDownToFit } from './jpeg';

export const temporary: TemporaryFiles = {
  async inspect(uri) {
    const blob = await fetchBlob(uri);
    const head = new Uint8Array(await blob.slice(0, HEAD_BYTES).arrayBuffer());
    return { sizeBytes: blob.size, head };
  },

  readBytes: async (uri) => (await fetchBlob(uri)).arrayBuffer(),

  // Expo's manipulator resizes pixel by pixel in JavaScript here, which freezes the page.
  async toJpeg(uri, longestEdgePx) {
    const upright = await createImageBitmap(await fetchBlob(uri));
    const { width, height } = scaleDownToFit(upright, longestEdgePx);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas to draw on.');
    // JPEG would turn what is transparent black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, width, height);
    upright.close();
    return URL.createObjectURL(await canvas.convertToBlob({ type: JPEG, quality: JPEG_QUALITY }));
  },

  release: (uri) => URL.revokeObjectURL(uri),
  // They live in the page's memory, and each is released after its use.
  releaseAll: () => undefined,
};
