import { LIMITS } from '@dayfarer/core/limits';
import { newTask } from '../support/changes';
import { describeInMemory } from '../support/eachStore';

const JSON_TYPE = { 'content-type': 'application/json' };
const problem = (code: string, more = {}) => ({
  error: { code, message: expect.any(String), ...more },
});

describeInMemory('the HTTP server', (server) => {
  let user;
  beforeAll(async () => {
    user = await server.signIn();
  });

  test.each([
    ['an unknown route', 'GET /nowhere', undefined, {}, 404, 'not_found'],
    ['a broken address', 'GET /%zz', undefined, {}, 400, 'invalid'],
    ['a made-up token', 'GET /me', undefined, { authorization: 'Bearer x' }, 401, 'unauthorized'],
    ['no token', 'POST /sync/pull', {}, { authorization: '' }, 401, 'unauthorized'],
    ['broken JSON', 'POST /sync/push', '{"changes": [', JSON_TYPE, 400, 'invalid'],
    [
      'another content type',
      'POST /sync/push',
      '<a/>',
      { 'content-type': 'text/xml' },
      415,
      'unsupported_type',
    ],
  ])('answers %s in the one error shape', async (_name, call, sent, headers, status, code) => {
    const answer = await user.request(...call.split(' '), sent, headers);
    expect([answer.status, answer.body]).toEqual([status, problem(code)]);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'ignores the content type %s on a request without a body',
    async (contentType) => {
      const otherUser = await server.signIn();
      const headers = { 'content-type': contentType };
      const { status } = await otherUser.request('DELETE', '/me', undefined, headers);
      expect(status).toBe(204);
    }
  );

  test('rejects an empty body on a route that requires one', async () => {
    const { status, body } = await user.request('POST', '/sync/pull', undefined, JSON_TYPE);
    expect([status, body.error.code]).toEqual([400, 'invalid']);
  });

  test('refuses a body over the limit', async () => {
    const headers = { ...JSON_TYPE, authorization: `Bearer ${user.token}` };
    const body = ' '.repeat(LIMITS.bodyBytes + 1);
    const answer = await server.app.inject({ method: 'POST', url: '/sync/push', headers, body });
    expect([answer.statusCode, answer.json()]).toEqual([413, problem('too_large')]);
  });

  test.each([
    ['/auth/codes', 'email', { email: 'nobody' }],
    ['/auth/codes', 'email', { email: 'a@example.com\r\nBcc: b@example.com' }],
    ['/auth/sessions', 'tz', { email: 'a@example.com', code: '123456', tz: 'Mars/Olympus' }],
    ['/sync/push', 'changes', { changes: Array(LIMITS.pushChanges + 1).fill({}) }],
    ['/sync/pull', 'body', []],
  ])('%s names a bad %s', async (path, field, sent) => {
    const { status, body } = await user.request('POST', path, sent);
    expect([status, body]).toEqual([
      400,
      problem('invalid', { fields: { [field]: expect.any(String) } }),
    ]);
  });

  test('refuses a deeply nested value by its field', async () => {
    const change = { ...newTask({ notes: 'NESTED' }), updatedAt: new Date().toISOString() };
    const nested = '['.repeat(200_000) + ']'.repeat(200_000);
    const sent = JSON.stringify({ changes: [change] }).replace('"NESTED"', nested);

    const { body } = await user.request('POST', '/sync/push', sent, JSON_TYPE);

    expect(body.refused).toMatchObject([{ index: 0, fields: { notes: expect.any(String) } }]);
  });

  test('logs requests and faults, but no token, code, address, query or text', async () => {
    const fault = new Error('Key (title)=(Secret plan) is wrong');
    jest.spyOn(server.services.stores.accounts, 'listTicks').mockRejectedValueOnce(fault);
    await user.save(newTask({ title: 'Secret plan' }));
    await user.request('GET', '/Secret');

    const { status, body } = await user.request('GET', '/me?q=Secret');

    const log = server.logs.join('');
    expect([status, body]).toEqual([500, problem('internal')]);
    expect(log).toContain('"route":"/me","status":500');
    expect(log).toContain('http.test.ts');
    expect(log).not.toMatch(new RegExp(`["\\s]${server.codeFor(user.email)}`));
    for (const secret of ['Secret', user.token, user.email]) {
      expect(log + body.error.message).not.toContain(secret);
    }
  });

  test('compresses a large answer', async () => {
    await user.save(...Array.from({ length: 20 }, () => newTask()));
    const { headers } = await user.request(
      'POST',
      '/sync/pull',
      { cursor: null },
      { 'accept-encoding': 'gzip, br' }
    );
    expect(headers.get('content-encoding')).toBe('br');
  });

  test('describes its routes in OpenAPI', async () => {
    const { paths } = (await server.request('GET', '/openapi.json')).body;

    const { requestBody, responses, security } = paths['/sync/pull'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['cursor']);
    expect(Object.keys(responses)).toEqual(['200', 'default']);
    expect(security).toEqual([{ session: [] }]);
    expect(paths['/auth/codes'].post.security).toEqual([]);
  });
});

describeInMemory(
  'the request limit',
  (server) => {
    test('asks one account to wait, and no other', async () => {
      const [busy, other] = [await server.signIn(), await server.signIn()];
      for (let count = 0; count < 3; count++) await busy.pull();

      const { status, body, headers } = await busy.request('GET', '/me');

      expect([status, body]).toEqual([429, problem('rate_limited')]);
      expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
      expect((await other.request('GET', '/me')).status).toBe(200);
    });
  },
  { settings: { requestsPerMinute: 3 } }
);
