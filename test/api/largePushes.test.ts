import { edit, newTask } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';

const createTasks = (count: number) =>
  Array.from({ length: count }, (_, index) => newTask({ title: `Task ${index}` }));

describeOnEachStore('a push of many tasks', (server) => {
  let user;
  beforeEach(async () => {
    user = await server.signIn();
  });

  test('merges a late edit into a task that an early change created', async () => {
    const task = newTask({ title: 'Original', notes: 'Unchanged' });
    const rename = edit(task, { title: 'Renamed' });

    await user.save(task, ...createTasks(300), rename);

    expect(await user.read(task)).toMatchObject({ title: 'Renamed', notes: 'Unchanged' });
  });

  test('keeps the latest of many edits of one task', async () => {
    const task = newTask();
    const renames = Array.from({ length: 300 }, (_, index) =>
      edit(task, { title: `Edit ${index}` })
    );

    await user.save(task, ...renames);

    expect(await user.read(task)).toMatchObject({ title: 'Edit 299' });
  });

  test('stores text that looks like array syntax unchanged', async () => {
    const texts = ['NULL', 'null', '', ' ', '{a,b}', '"', '\\', '\\n', 'a\nb\t\u0001', "'); --"];

    await user.save(...texts.map((notes) => newTask({ notes })));

    expect((await user.all('task')).map(({ notes }) => notes)).toEqual(texts);
  });

  test('keeps a value that only the first task has off the others', async () => {
    await user.save(newTask({ dueTime: '08:30' }), ...createTasks(2));

    expect((await user.all('task')).map(({ dueTime }) => dueTime)).toEqual(['08:30', null, null]);
  });

  test('refuses invalid changes by their index, and stores the others', async () => {
    const changes = createTasks(300);
    changes[150] = newTask({ title: '' });
    changes[299] = newTask({ title: undefined });

    const refusals = await user.push(...changes);

    expect(refusals.map(({ index }) => index)).toEqual([150, 299]);
    expect(await user.all('task')).toHaveLength(298);
  });

  test('stores nothing when its last change is ahead of the clock', async () => {
    const changes = createTasks(300).map((task) => ({
      ...task,
      updatedAt: '2026-01-01T00:00:00Z',
    }));
    changes[299].updatedAt = '2199-01-01T00:00:00Z';

    const { status } = await user.request('POST', '/sync/push', { changes });

    expect(status).toBe(409);
    expect(await user.all('task')).toEqual([]);
  });
});
