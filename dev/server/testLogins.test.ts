import { createLogger } from '../../backend/src/common/logger';
import { listTrips } from '../../backend/src/modules/records';
import { createServer } from '../../backend/src/server';
import { createDevServer } from '.';
import { openDevServices } from './services';
import { seedTestLogins } from './testLogins';

const origin = 'http://localhost:8081';

async function start(tz = 'UTC', create = createDevServer) {
  const services = await openDevServices({
    logger: createLogger('silent'),
    mailer: { send: async () => undefined },
    settings: { corsOrigins: [origin] },
  });
  services.clock = () => new Date('2027-04-12T03:00:00Z');
  await seedTestLogins(services, tz);
  const server = create(services);
  const signIn = (email: string) =>
    server.inject({ method: 'POST', url: '/dev/sessions', body: { email, tz } });
  return { services, server, signIn };
}

test.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])(
  'the Premium login has a running streak and three trips in %s, seeded once',
  async (tz) => {
    const { services, signIn } = await start(tz);
    await seedTestLogins(services, tz);

    const { user } = (await signIn('premium@dayfarer.test')).json();

    expect(user).toMatchObject({ isPremium: true, streakCurrent: 12, streakBest: 31 });
    expect(await listTrips(services.stores, user.id)).toHaveLength(3);
  }
);

test('the free login has nothing, and no other address gets in without a code', async () => {
  const { signIn } = await start();
  expect((await signIn('free@dayfarer.test')).json().user).toMatchObject({
    isPremium: false,
    xp: 0,
  });
  expect((await signIn('someone@example.com')).statusCode).toBe(400);
});

test('the real server has no test logins', async () => {
  const { signIn } = await start('UTC', createServer);
  expect((await signIn('premium@dayfarer.test')).statusCode).toBe(404);
});

test('only the dev app may read answers, refusals included', async () => {
  const { server } = await start();

  const own = await server.inject({ url: '/me', headers: { origin } });
  const other = await server.inject({
    url: '/dev/logins',
    headers: { origin: 'http://other.test' },
  });

  expect(own.statusCode).toBe(401);
  expect(own.headers['access-control-allow-origin']).toBe(origin);
  expect(own.headers['access-control-expose-headers']).toMatch(/Retry-After, Date/);
  expect(other.headers['access-control-allow-origin']).toBeUndefined();
});
