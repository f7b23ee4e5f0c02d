import { createApi } from '../../src/shared/api';
import type { Transfers } from '../../src/shared/services';
import { noAnswer, requestFile } from './answers';
import { blobAt } from './blobs';

export const transfers: Transfers = {
  async upload(uri, { url, headers }, { signal, onProgress }) {
    await createApi({ baseUrl: url }).send({
      method: 'PUT',
      headers,
      data: await blobAt(uri),
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
  },

  async download(target, signal) {
    const answer = await requestFile(target, signal);
    return URL.createObjectURL(await answer.blob().catch(noAnswer));
  },
};
