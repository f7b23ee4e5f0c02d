import { decodePullResponse, pullResponseSchema } from '@dayfarer/core/api';
import { KIND_NAMES } from '@dayfarer/core/records';
import { create, newTask } from '../support/changes';
import { describeOnEachStore, describeOnPostgres } from '../support/eachStore';
import { createEveryKind } from '../support/everyKind';

const ESCAPED_TEXT = '"\\\n\u0001旅😀'.repeat(100);

async function pullFirstPage(user, layout) {
  return (await user.request('POST', '/sync/pull', { cursor: null, layout })).body;
}

describeOnEachStore("a pull's layouts", (server) => {
  let user;
  beforeAll(async () => {
    user = await server.signIn();
    await user.save(
      ...createEveryKind(user.id),
      newTask({ notes: ESCAPED_TEXT, done: true, doneAt: '1900-01-01T00:00:00.001Z' }),
      newTask({ done: true, doneAt: '2199-12-31T23:59:59.999Z' }),
      create('routine', { title: 'Stretch', weekdays: [7] })
    );
  });

  test('hold the same records in the same order', async () => {
    const { records } = await pullFirstPage(user, 'records');

    const response = pullResponseSchema.parse(await pullFirstPage(user, 'columns'));

    expect(response).toHaveProperty('batches');
    expect(decodePullResponse(response).records).toEqual(records);
  });

  test.each(['records', 'columns'])(
    '%s stay within the size that pages are cut by',
    async (layout) => {
      const { records, scopes } = server.services.stores;
      const { heads } = await scopes.visibleTo(user.id);
      const ranges = heads.map(({ id }) => ({ scopeId: id, after: 0 }));

      const pages = await Promise.all(
        KIND_NAMES.map((kind) => records.listSince(kind, ranges, layout))
      );

      expect(pages.flat().length).toBeGreaterThanOrEqual(KIND_NAMES.length);
      for (const { json, maxJsonBytes } of pages.flat()) {
        expect(Buffer.byteLength(json)).toBeLessThan(maxJsonBytes);
      }
    }
  );
});

describeOnPostgres('the columns layout', (server) => {
  test('sends a value that all records share once', async () => {
    const user = await server.signIn();
    await user.save(newTask({ title: 'Run', dueTime: '08:30' }), newTask({ title: 'Run' }));

    const { batches } = await pullFirstPage(user, 'columns');

    expect(batches[1].fields).toMatchObject({
      title: ['Run'],
      routineId: [null],
      dueTime: ['08:30', null],
    });
  });
});
