import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { errorBodySchema } from '@dayfarer/core/api';

const RESPONSE_TIMEOUT_MS = 15_000;

function startRequest(server, { route, params, query, headers }) {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name) => params[name]);
  const search = Object.entries(query).map((pair) => pair.join('='));
  const request = createRequest(server.url, {
    method: route.method,
    path: `${path}?${search.join('&')}`,
    headers,
    timeout: RESPONSE_TIMEOUT_MS,
  });
  request.on('timeout', () => request.destroy(new Error(`${route.name} timed out.`)));
  // After an early refusal the server may close the socket while the body is still being written.
  request.on('error', () => undefined);
  return request;
}

async function readResponse(request) {
  const [response] = await once(request, 'response');
  return { status: response.statusCode, text: await readText(response) };
}

/** Unlike fetch, this normalises nothing: `params` and `query` must be percent-encoded already. */
export function sendRequest(server, sample) {
  const { body } = sample;
  const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const request = startRequest(server, { ...sample, headers: { ...sample.headers, ...length } });
  return readResponse(request.end(body));
}

/** Never ends the body, so a response proves that the server did not wait for all of it. */
export async function sendUnfinishedRequest(server, sample) {
  const request = startRequest(server, sample);
  request.write(sample.body);
  return readResponse(request).finally(() => request.destroy());
}

/** Whether the response is a success, or a 4xx in the API's error shape with a message. */
export function isHandled({ status, text }): boolean {
  if (status < 400) return true;
  return status < 500 && Boolean(errorBodySchema.safeParse(JSON.parse(text)).data?.error.message);
}
