import { lockScopes } from '../../backend/src/modules/records';
import { push } from '../../backend/src/modules/sync';
import { createGroupCommit } from '../../backend/src/modules/sync/groupCommit';
import { edit, newTask } from '../support/changes';
import { runSql } from '../support/database';
import { describeOnEachStore, describeOnPostgres } from '../support/eachStore';

/** Starts one push for each `[user, change]`, all in the same event loop iteration. */
function startPushes(server, ...pushes) {
  const groupCommit = createGroupCommit(server.services);
  return pushes.map(([user, change], index) => {
    const updatedAt = new Date(server.now().getTime() + 1000 + index).toISOString();
    return push(server.services, user.id, [{ ...change, updatedAt }], groupCommit);
  });
}

afterEach(() => jest.restoreAllMocks());

describeOnEachStore('simultaneous small pushes', (server) => {
  let userA, userB;
  beforeEach(async () => {
    [userA, userB] = [await server.signIn(), await server.signIn()];
  });

  test('share one transaction', async () => {
    const transaction = jest.spyOn(server.services, 'transaction');

    await Promise.all(startPushes(server, [userA, newTask()], [userB, newTask()]));

    expect(transaction).toHaveBeenCalledTimes(1);
  });

  test("stay in their authors' scopes, even with the same record id", async () => {
    const task = newTask({ title: 'A' });

    await Promise.all(startPushes(server, [userA, task], [userB, edit(task, { title: 'B' })]));

    const [tasksOfA, tasksOfB] = await Promise.all([userA.all('task'), userB.all('task')]);
    expect(tasksOfA).toMatchObject([{ title: 'A', ownerId: userA.id }]);
    expect(tasksOfB).toMatchObject([{ title: 'B', ownerId: userB.id }]);
  });

  test('merge when they edit the same record', async () => {
    const task = newTask();
    await userA.save(task);

    await Promise.all(
      startPushes(server, [userA, edit(task, { title: 'T' })], [userA, edit(task, { notes: 'N' })])
    );

    expect(await userA.read(task)).toMatchObject({ title: 'T', notes: 'N' });
  });

  test('each get their own refusals', async () => {
    const untitledTask = edit(newTask(), { notes: 'N' });

    const answers = await Promise.all(
      startPushes(server, [userA, newTask()], [userB, untitledTask])
    );

    expect(answers).toMatchObject([{ refused: [] }, { refused: [{ index: 0, code: 'invalid' }] }]);
  });

  test('reject only the push of a deleted account', async () => {
    await userA.request('DELETE', '/me');

    const results = await Promise.allSettled(
      startPushes(server, [userA, newTask()], [userB, newTask()])
    );

    expect(results).toMatchObject([
      { reason: { code: 'unauthorized' } },
      { value: { refused: [] } },
    ]);
  });
});

describeOnPostgres('a group commit', (server) => {
  test("does not wait for another user's locked scope", async () => {
    const [lockedUser, otherUser] = [await server.signIn(), await server.signIn()];
    const task = newTask();

    const { blockedPush } = await server.services.transaction(async (tx) => {
      await lockScopes(tx, { userId: lockedUser.id });
      const pushes = startPushes(server, [lockedUser, task], [otherUser, newTask()]);
      expect(await pushes[1]).toEqual({ refused: [] });
      return { blockedPush: pushes[0] };
    });

    await blockedPush;
    expect(await lockedUser.read(task)).toMatchObject(task.fields);
  });

  test('fails only the push that the database rejects', async () => {
    const [userA, userB] = [await server.signIn(), await server.signIn()];
    await runSql(server.databaseUrl, "alter table tasks add check (title <> 'Rejected')");

    const results = await Promise.allSettled(
      startPushes(server, [userA, newTask({ title: 'Rejected' })], [userB, newTask()])
    );

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(await userB.all('task')).toHaveLength(1);
  });
});
