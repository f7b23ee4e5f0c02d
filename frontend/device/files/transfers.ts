import { File } from 'expo-file-system';
import type { Transfers } from '../../src/shared/services';
import { throwUnreachableError, createApiError, requestFile } from './requestFile';
import { allocateTemporaryFile } from './temporaryDirectory';

export const transfers: Transfers = {
  async upload(uri, { url, headers }, { signal, onProgress }) {
    const response = await new File(uri)
      .upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      })
      .catch(throwUnreachableError);
    if (response.status >= 300)
      throw createApiError(response.status, response.body, new Headers(response.headers));
  },

  // File.downloadFileAsync does not expose an error response's body.
  async download(target, signal) {
    const { body } = await requestFile(target, signal);
    const file = allocateTemporaryFile('download');
    file.create();
    await body?.pipeTo(file.writableStream()).catch(() => {
      file.delete();
      throwUnreachableError();
    });
    return file.uri;
  },
};
