import { createApi } from '../../src/shared/api';
import type { Transfers } from '../../src/shared/services';
import { throwUnreachableError, requestFile } from './requestFile';
import { fetchBlob } from './fetchBlob';

export const transfers: Transfers = {
  async upload(uri, { url, headers }, { signal, onProgress }) {
    await createApi({ baseUrl: url }).send({
      method: 'PUT',
      headers,
      data: await fetchBlob(uri),
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
  },

  async download(target, signal) {
    const response = await requestFile(target, signal);
    return URL.createObjectURL(await response.blob().catch(throwUnreachableError));
  },
};
