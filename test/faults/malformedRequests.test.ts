import { randomUUID } from 'node:crypto';
import { runSql } from '../support/database';
import { createEveryKind } from '../support/everyKind';
import { createRandom } from '../support/random';
import { describeRelease, SEEDS } from './support/describeRelease';
import {
  HUGE_VALUES,
  listArrayPaths,
  listPaths,
  MALFORMED_VALUES,
  mutateText,
  serializeWith,
} from './support/malformedValues';
import { isHandled, sendRequest, sendUnfinishedRequest } from './support/rawRequests';
import { createSampleRequests, listRoutes } from './support/sampleRequests';

const HEAP_LIMIT_MB = 192;
const MUTATIONS_PER_REQUEST = 40;
const MAX_URL_VALUE_LENGTH = 2000;

const URL_VALUES = [
  ...MALFORMED_VALUES.map((json) => (json.startsWith('"') ? JSON.parse(json) : json))
    .map((text) => text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed())
    .map(encodeURIComponent),
  ...['%', '%zz', '%ff', '%ed%a0%80', 'a&q=b&tz=c&lat=1'],
];
const MALFORMED_HEADERS = [
  ...['', 'Bearer', 'Bearer \xff', `Bearer ${'9'.repeat(8000)}.x`, 'Bearer -1.x'].map((value) => ({
    authorization: value,
  })),
  ...['', ';', 'text/plain', 'application/json; charset=utf-7', 'multipart/form-data'].map(
    (value) => ({ 'content-type': value })
  ),
  { 'content-encoding': 'gzip' },
  { 'accept-encoding': ';q=,*;q=x' },
  { range: 'bytes=9-1' },
];

function replaceUrlValues(sample) {
  return ['params', 'query'].flatMap((part) =>
    Object.keys(sample[part]).flatMap((name) =>
      URL_VALUES.map((value) => ({ [part]: { ...sample[part], [name]: value } }))
    )
  );
}

function replaceJsonValues(value) {
  const malformed = listPaths(value).flatMap((path) =>
    MALFORMED_VALUES.map((json) => serializeWith(value, path, json))
  );
  return [...malformed, ...replaceArrays(value)];
}

function replaceArrays(value) {
  return listArrayPaths(value).flatMap((path) =>
    HUGE_VALUES.map((json) => serializeWith(value, path, json))
  );
}

describeRelease(
  `every route, on a heap of ${HEAP_LIMIT_MB} MB,`,
  (server) => {
    const samples = [];
    beforeAll(async () => {
      for (const route of listRoutes((await server.request('GET', '/openapi.json')).body)) {
        samples.push(...(await createSampleRequests(server, route)));
      }
    });
    // An exhausted quota would refuse requests before they reach the code under test.
    beforeEach(() => runSql(server.databaseUrl, 'delete from quotas'));

    /** Sends each sample with each of its overrides, and describes the unhandled responses. */
    async function findUnhandled(listOverrides, selectedSamples = samples) {
      const unhandled = [];
      for (const sample of selectedSamples) {
        for (const override of listOverrides(sample)) {
          const response = await sendRequest(server, { ...sample, ...override });
          if (isHandled(response)) continue;
          const sent = JSON.stringify(override).slice(0, 300);
          unhandled.push(`${sample.route.name} ${sent}: ${response.status} ${response.text}`);
        }
      }
      return unhandled;
    }

    const findSample = (routeName: string) => samples.find(({ route }) => route.name === routeName);
    const listSamplesWithBody = () => samples.filter(({ body }) => body !== undefined);

    test('accepts the sample body that the malformed ones derive from', async () => {
      const rejected = [];
      for (const sample of listSamplesWithBody()) {
        const { text } = await sendRequest(server, sample);
        if (/"code":"(invalid|unauthorized|not_found)"/.test(text))
          rejected.push(sample.route.name);
      }
      expect(listSamplesWithBody().length).toBeGreaterThan(10);
      expect(rejected).toEqual([]);
    });

    test('handles a malformed value in each path and query parameter', async () => {
      expect(await findUnhandled(replaceUrlValues)).toEqual([]);
    });

    test('handles a malformed value at each position of a JSON body', async () => {
      const listOverrides = ({ route, body }) =>
        route.operation.requestBody
          ? replaceJsonValues(JSON.parse(body)).map((text) => ({ body: text }))
          : [];
      expect(await findUnhandled(listOverrides)).toEqual([]);
    });

    test('handles a malformed value at each position of a cursor', async () => {
      const sample = findSample('POST /sync/pull');
      const cursor = JSON.parse(
        Buffer.from(JSON.parse(sample.body).cursor, 'base64url').toString()
      );
      const [[scopeId, version]] = cursor.scopes;
      const unfinishedPass = {
        ...cursor,
        scopes: [[scopeId, 0, version]],
        last: { kind: 'user', scopeId, version: 0 },
      };
      const overrides = replaceJsonValues(unfinishedPass).map((json) => ({
        body: JSON.stringify({ cursor: Buffer.from(json).toString('base64url') }),
      }));
      expect(await findUnhandled(() => overrides, [sample])).toEqual([]);
    });

    test('handles a huge value in each array of a record', async () => {
      const sample = findSample('POST /sync/push');
      const updatedAt = new Date().toISOString();
      const changes = createEveryKind(randomUUID()).map((change) => ({ ...change, updatedAt }));
      const overrides = replaceArrays({ changes }).map((body) => ({ body }));
      expect(await findUnhandled(() => overrides, [sample])).toEqual([]);
    });

    test.each(['BEGIN:VEVENT', 'RRULE:FREQ=SECONDLY', 'EXDATE:20270405T090000'])(
      'refuses a calendar that is filled with %s',
      async (line) => {
        const sample = findSample('POST /calendar-imports');
        const lines = `${line}\n`.repeat(
          (sample.maxBodyBytes - sample.body.length) / (line.length + 1)
        );
        const body = sample.body.replace('SUMMARY', `${lines}SUMMARY`);

        const { text } = await sendRequest(server, { ...sample, body });

        expect(JSON.parse(text).error.message).toMatch('An event in this calendar is too large');
      }
    );

    test.each(SEEDS)('handles randomly mutated bodies (seed %i)', async (seed) => {
      const random = createRandom(seed);
      const listOverrides = ({ body }) =>
        Array.from({ length: MUTATIONS_PER_REQUEST }, () => ({ body: mutateText(body, random) }));
      expect(await findUnhandled(listOverrides, listSamplesWithBody())).toEqual([]);
    });

    test.each([
      ['declared', { 'content-length': 2 ** 40 }, () => '['],
      ['streamed', {}, ({ maxBodyBytes }) => Buffer.alloc(maxBodyBytes + 1, '[')],
    ])('refuses a %s oversized body before its end', async (_name, lengthHeader, createBody) => {
      for (const sample of listSamplesWithBody()) {
        const headers = { ...sample.headers, ...lengthHeader };
        const body = createBody(sample);
        const { text } = await sendUnfinishedRequest(server, { ...sample, headers, body });
        expect([sample.route.name, JSON.parse(text).error.code]).toEqual([
          sample.route.name,
          'too_large',
        ]);
      }
    });

    test('refuses an oversized URL with a message', async () => {
      const query = { q: 'x'.repeat(20_000) };
      const { status, text } = await sendRequest(server, { ...samples[0], query });
      expect([status, JSON.parse(text).message]).toEqual([431, expect.stringContaining('size')]);
    });

    // Last, because the sign-out and account deletion routes end their samples' sessions here.
    test('handles malformed headers', async () => {
      const listOverrides = ({ headers }) =>
        MALFORMED_HEADERS.map((malformed) => ({ headers: { ...headers, ...malformed } }));
      expect(await findUnhandled(listOverrides)).toEqual([]);
    });
  },
  () => ({ NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}`, REQUESTS_PER_MINUTE: '1000000' })
);
