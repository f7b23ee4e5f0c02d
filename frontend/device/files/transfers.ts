import { File } from 'expo-file-system';
import type { Transfers } from '../../src/shared/services';
import { noAnswer, refusal, requestFile } from './answers';
import { newScratchFile } from './scratch';

export const transfers: Transfers = {
  async upload(uri, { url, headers }, { signal, onProgress }) {
    const answer = await new File(uri)
      .upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      })
      .catch(noAnswer);
    if (answer.status >= 300)
      throw refusal(answer.status, answer.body, new Headers(answer.headers));
  },

  // File.downloadFileAsync would hide the server's reason for a refusal.
  async download(target, signal) {
    const { body } = await requestFile(target, signal);
    const file = newScratchFile('download');
    file.create();
    await body?.pipeTo(file.writableStream()).catch(() => {
      file.delete();
      noAnswer();
    });
    return file.uri;
  },
};
