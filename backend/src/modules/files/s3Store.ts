import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../../common/settings';
import { MINUTE_MS } from '../../common/time';
import type { FileStore } from './fileStore';

const ANSWER_WITHIN_MS = 2 * MINUTE_MS;

/** Node's `fetch` options. Spelled out, because `bench` checks this file with the DOM's types. */
type NodeRequestInit = Omit<RequestInit, 'body'> & { body?: Readable; duplex?: 'half' };

/** For any S3-compatible server, addressed path-style. The bucket has to exist. */
export function createS3Store({ endpoint, bucket, ...credentials }: S3Settings): FileStore {
  // A stream cannot be sent twice. Devices and jobs try again by themselves.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });

  /** The deadline ends with the answer's headers, as its body goes at the pace of a phone. */
  async function call(path: string, request: NodeRequestInit): Promise<Response> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), ANSWER_WITHIN_MS);
    const options = { ...request, redirect: 'error', signal: deadline.signal } as RequestInit;
    return client
      .fetch(`${endpoint}/${bucket}/${path}`, options)
      .finally(() => clearTimeout(timer));
  }

  return {
    async put(path, { stream, sizeBytes }) {
      const headers = { 'content-length': String(sizeBytes) };
      await settle(await call(path, { method: 'PUT', headers, body: stream, duplex: 'half' }));
    },
    async get(path) {
      const answer = await call(path, { headers: { 'accept-encoding': 'identity' } });
      if (answer.ok && answer.body) {
        const sizeBytes = Number(answer.headers.get('content-length'));
        return { sizeBytes, stream: Readable.fromWeb(answer.body as ReadableStream) };
      }
      await settle(answer, 404);
      return null;
    },
    remove: async (path) => settle(await call(path, { method: 'DELETE' }), 404),
  };
}

async function settle(answer: Response, harmlessStatus?: number): Promise<void> {
  await answer.arrayBuffer();
  if (answer.ok || answer.status === harmlessStatus) return;
  throw Object.assign(new Error('The S3 store refused.'), { code: `S3_${answer.status}` });
}
