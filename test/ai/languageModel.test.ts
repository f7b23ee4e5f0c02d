import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { aiJobRequestSchema, type AiJobKind, type AiResult } from '@dayfarer/core/api';
import { createAiTools } from '../../backend/src/modules/ai';
import { planOf, tripOf } from './trips';

type Behaviour = (response: ServerResponse, account: string) => void;

const tartu = tripOf({ days: 3, to: ['Tartu'] });
const sight = {
  kind: 'landmark',
  lat: 58.38,
  lng: 26.722,
  durationMin: 45,
  price: 'free',
  indoors: false,
};
const requests: (Pick<IncomingMessage, 'url' | 'headers'> & { body: unknown })[] = [];
let behaviour: Behaviour;

const mock = createServer(async (request, response) => {
  const body = (await json(request)) as { messages: { content: string }[] };
  requests.push({ url: request.url, headers: request.headers, body });
  behaviour(
    response.setHeader('content-type', 'application/json'),
    JSON.parse(body.messages[1].content).account
  );
});
beforeAll(() => once(mock.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => void requests.splice(0));
afterAll(() => void mock.close().closeAllConnections());

function says(answer: unknown): Behaviour {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return (response) =>
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
}

async function run<Kind extends AiJobKind>(
  kind: Kind,
  model: Behaviour,
  { trip = tartu, timeoutMs = 30_000 } = {}
) {
  behaviour = model;
  const baseUrl = `http://127.0.0.1:${(mock.address() as AddressInfo).port}/v1`;
  const request = aiJobRequestSchema.parse({ kind, tripId: crypto.randomUUID() });
  const tools = createAiTools({ baseUrl, model: 'small', timeoutMs });
  return (await tools.run(request, trip, async () => {})) as AiResult<Kind>;
}

test('proposed sights are timed by the solver and marked, and a misplaced one is dropped', async () => {
  const sights = [
    { ...sight, name: 'Town Hall Square' },
    { ...sight, name: 'town hall square' },
    { ...sight, name: 'Eiffel Tower', lat: 48.858, lng: 2.294 },
  ];
  const plan = await run('itinerary', says({ sights }));
  expect(plan.items.filter(({ unverified }) => unverified)).toMatchObject([
    { title: 'Town Hall Square', durationMin: 45, note: expect.stringContaining('Unverified') },
  ]);
  expect(plan.notices).toContainEqual(expect.stringContaining('come from a language model'));
  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      body: { model: 'small', response_format: { type: 'json_schema' } },
    },
  ]);
});

test('the model is not asked about a town in the guide', async () => {
  await run('itinerary', says(''), { trip: tripOf({ days: 3, to: ['Rome'] }) });
  expect(requests).toEqual([]);
});

test.each<[string, Behaviour, string]>([
  ['never answers', () => {}, 'took too long'],
  ['stops in mid-answer', (response) => response.write('{"choices":'), 'took too long'],
  ['answers in prose', says('Tartu is lovely!'), 'could not be used'],
  [
    'breaks the schema',
    says({ sights: [{ ...sight, name: 'Square', lat: 'north' }] }),
    'could not be used',
  ],
  ['is some other service', (response) => response.end('{}'), 'could not be used'],
  ['is still loading', (response) => response.writeHead(503).end('{}'), 'could not be reached'],
  ['hangs up', (response) => response.destroy(), 'could not be reached'],
])('a model that %s leaves the built-in plan, with a notice', async (_, model, notice) => {
  const plan = await run('itinerary', model, notice === 'took too long' ? { timeoutMs: 200 } : {});
  expect(plan.items).toEqual((await planOf(tartu)).items);
  expect(plan.notices).toContainEqual(expect.stringContaining(notice));
});

test("the model's prose is used only if it adds no name or number", async () => {
  const fallback = expect.stringContaining('built-in summary');
  const adding =
    (words: string): Behaviour =>
    (response, account) =>
      says({ text: `${account} ${words}` })(response, '');
  expect(await run('journal', adding('So much for Tartu.'))).toEqual({
    text: expect.stringMatching(/So much for Tartu\.$/),
    notices: expect.not.arrayContaining([fallback]),
  });

  for (const invention of ['Then came Helsinki.', 'We saw 417 swans.']) {
    expect(await run('journal', adding(invention))).toEqual({
      text: expect.not.stringContaining(invention),
      notices: expect.arrayContaining([fallback]),
    });
  }
});

test('nothing is taken from OPENAI variables', async () => {
  const env = jest.replaceProperty(process, 'env', {
    ...process.env,
    OPENAI_API_KEY: 'leaked',
    OPENAI_ORG_ID: 'leaked',
    OPENAI_CUSTOM_HEADERS: 'x-extra: leaked',
    OPENAI_BASE_URL: `http://127.0.0.1:${(mock.address() as AddressInfo).port}/leaked`,
  });
  await run('journal', says(''));
  env.restore();
  expect(requests).toHaveLength(1);
  expect(JSON.stringify(requests)).not.toContain('leaked');
});
