import { newTask } from '../support/changes';
import { createTestDatabase, runSql } from '../support/database';
import { describeWithDatabase } from '../support/eachStore';
import { startTestServer } from '../support/testServer';

describeWithDatabase('a database with its own DateStyle and TimeZone', () => {
  let database;
  let server;
  beforeAll(async () => {
    database = await createTestDatabase();
    const name = new URL(database.url).pathname.slice(1);
    await runSql(database.url, `alter database ${name} set datestyle = 'SQL, DMY'`);
    await runSql(database.url, `alter database ${name} set timezone = 'Asia/Tokyo'`);
    server = await startTestServer({ databaseUrl: database.url });
  });
  afterAll(async () => {
    await server?.close();
    await database.drop();
  });

  test('returns dates and instants as they were pushed', async () => {
    const user = await server.signIn();
    const fields = { dueDate: '2027-04-05', done: true, doneAt: '2027-01-02T20:30:00.000Z' };
    const task = newTask(fields);

    await user.save(task);

    expect(await user.read(task)).toMatchObject(fields);
  });
});
