import { DAY_MS, MINUTE_MS } from '../../backend/src/common/time';
import { newEmail } from '../support/apiClient';
import { dumpDatabase } from '../support/database';
import { describeOnEachStore, describeOnPostgres } from '../support/eachStore';
import { startTestServer, type TestServer } from '../support/testServer';

const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countStatus = (answers, status) => answers.filter((each) => each.status === status).length;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

const askFor = (server: TestServer, email: string, headers = {}) =>
  server.request('POST', '/auth/codes', { email }, headers);
const enter = (server: TestServer, email: string, code: string) =>
  server.request('POST', '/auth/sessions', { email, code, tz: 'Europe/Berlin' });

describeOnEachStore('signing in', (server) => {
  let email: string;
  const newCode = async () => {
    expect((await askFor(server, email)).status).toBe(204);
    return server.codeFor(email);
  };
  const tryCode = (code: string) => enter(server, email, code);

  beforeEach(() => {
    email = newEmail();
    server.advanceClock(DAY_MS);
  });

  test('a mailed code of six digits opens a new, empty account', async () => {
    const code = await newCode();
    const { body } = await tryCode(code);

    expect(code).toMatch(/^\d{6}$/);
    expect(body.user).toMatchObject({
      email,
      tz: 'Europe/Berlin',
      isPremium: false,
      xp: 0,
      streakCurrent: 0,
      lastStreakDate: null,
    });
    const me = await server.request('GET', '/me', undefined, {
      authorization: `Bearer ${body.token}`,
    });
    expect(me.body).toEqual(body.user);
  });

  test('an address and a code work as people type them, and the zone is noted', async () => {
    const first = await server.signIn(email, 'Asia/Tokyo');
    const code = await newCode();

    const { body } = await enter(
      server,
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`
    );

    expect(body.user).toMatchObject({ id: first.id, tz: 'Europe/Berlin' });
  });

  test('a code works once, also when it is sent many times at once', async () => {
    const code = await newCode();
    expect(countStatus(await times(8, () => tryCode(code)), 200)).toBe(1);
  });

  test('a code works only for its own address, and only until the next one', async () => {
    const old = await newCode();
    expect((await enter(server, newEmail(), old)).body.error.code).toBe('wrong_code');
    const code = await newCode();
    expect((await tryCode(old === code ? otherThan(code) : old)).status).toBe(400);
    expect((await tryCode(code)).status).toBe(200);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('a code that is %i minutes old gets %i', async (minutes, status) => {
    const code = await newCode();
    server.advanceClock(minutes * MINUTE_MS);
    expect((await tryCode(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once the right code gets %i', async (tries, status) => {
    const code = await newCode();
    await times(tries, () => tryCode(otherThan(code)));
    expect((await tryCode(code)).status).toBe(status);
  });

  test('of thirty tries at once, only five are held against the code', async () => {
    const code = await newCode();
    const answers = await times(30, () => tryCode(otherThan(code)));
    expect(answers.filter(({ body }) => /not right/.test(body.error.message))).toHaveLength(5);
  });

  test('new codes buy no more than twenty guesses a day', async () => {
    for (let round = 0; round < 4; round++) {
      const code = await newCode();
      await times(5, () => tryCode(otherThan(code)));
      server.advanceClock(60 * MINUTE_MS);
    }

    const refused = await tryCode(await newCode());
    expect(refused.status).toBe(429);
    expect(refused.body.error.message).toMatch(/Try again in 20 hours/);
    server.advanceClock(Number(refused.headers.get('retry-after')) * 1000);
    expect((await tryCode(await newCode())).status).toBe(200);
  });

  test('an address gets five codes in ten minutes', async () => {
    const answers = await times(8, () => askFor(server, email));
    expect([countStatus(answers, 204), countStatus(answers, 429)]).toEqual([5, 3]);
    expect(server.mails.filter((mail) => mail.to === email)).toHaveLength(5);
  });

  test('a client gets sixty unused codes, whatever address it claims to forward for', async () => {
    const answers = await times(65, (index) =>
      askFor(server, newEmail(), { 'x-forwarded-for': `192.0.2.${index}` })
    );
    expect(countStatus(answers, 429)).toBe(5);
  });

  test('sign-ins that succeed never lock a person or a household out', async () => {
    for (let count = 0; count < 65; count++) {
      expect((await tryCode(await newCode())).status).toBe(200);
    }
  });

  test('while mail is down, retries fail clearly, cost nothing and keep the last code', async () => {
    const code = await newCode();
    const send = jest.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error(email));
    for (let count = 0; count < 7; count++) {
      expect(await askFor(server, email)).toMatchObject({
        status: 503,
        body: { error: { code: 'mail_unavailable' } },
      });
    }
    send.mockRestore();

    expect((await tryCode(code)).status).toBe(200);
    expect(server.logs.join()).not.toContain(email);
  });

  test('a session lasts while it is used, and expires after ninety idle days', async () => {
    const user = await server.signIn();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.advanceClock(days * DAY_MS);
      expect((await user.request('GET', '/me')).status).toBe(status);
    }
  });

  test('signing out ends that session alone', async () => {
    const phone = await server.signIn(email);
    const tablet = await server.signIn(email);

    expect((await phone.request('DELETE', '/auth/sessions/current')).status).toBe(204);

    expect((await phone.request('GET', '/me')).body.error.code).toBe('unauthorized');
    expect((await tablet.request('GET', '/me')).status).toBe(200);
  });
});

describeOnPostgres('sign-in data', (server) => {
  test('holds no code, no token, and no address that never signed in', async () => {
    const { token, id } = await server.signIn();
    const email = newEmail();
    await askFor(server, email);

    const stored = await dumpDatabase(server.databaseUrl);

    expect(stored).toContain(id);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(email);
    expect(stored).not.toContain(`>${server.codeFor(email)}<`);
  });

  test('is shared by servers, limits included', async () => {
    const second = await startTestServer({ databaseUrl: server.databaseUrl });
    try {
      const email = newEmail();
      await times(4, () => askFor(second, email));
      await askFor(server, email);

      expect((await askFor(server, email)).status).toBe(429);
      expect((await enter(second, email, server.codeFor(email))).status).toBe(200);
    } finally {
      await second.close();
    }
  });
});
