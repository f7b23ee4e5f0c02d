import { createTestDatabase, DATABASE_URL } from './database';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** `server` is filled in before the first test, and is shared by the block's tests. */
type Tests = (server: TestServer) => void;

/** Skipped without `DATABASE_URL`, except in CI, where the tests then fail. */
export function describeWithDatabase(name: string, tests: () => void) {
  if (DATABASE_URL || process.env.CI === 'true') return describe(name, tests);
  process.stderr.write(`Skipped without DATABASE_URL: ${name}\n`);
  return describe.skip(name, tests);
}

export function describeOnEachStore(name: string, tests: Tests, options?: TestServerOptions) {
  describeInMemory(name, tests, options);
  describeOnPostgres(name, tests, options);
}

export function describeInMemory(name: string, tests: Tests, options?: TestServerOptions) {
  describe(`${name}, in memory`, () => {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer(options)));
    afterAll(() => server.close?.());
    tests(server);
  });
}

export function describeOnPostgres(name: string, tests: Tests, options?: TestServerOptions) {
  describeWithDatabase(`${name}, on PostgreSQL`, () => {
    const server = {} as TestServer;
    let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;
    beforeAll(async () => {
      database = await createTestDatabase();
      Object.assign(server, await startTestServer({ ...options, databaseUrl: database.url }));
    });
    afterAll(async () => {
      await server.close?.();
      await database?.drop();
    });
    tests(server);
  });
}
