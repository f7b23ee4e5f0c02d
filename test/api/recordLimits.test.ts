import { LIMITS } from '@dayfarer/core/limits';
import { retryScope } from '@/shared/sync/client/refusals';
import { createIn, edit, newTask, newTrip } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';
import { openEngine } from '../sync/support/engine';

const createTasks = (length: number) => Array.from({ length }, () => newTask());

/** The `user` record is in the account's scope too. */
const limitTasksTo = (count: number) => jest.replaceProperty(LIMITS, 'accountRecords', count + 1);

afterEach(() => jest.restoreAllMocks());

describeOnEachStore('limits on the number of records', (server) => {
  let user;
  beforeEach(async () => (user = await server.signIn()));

  test.each([
    ['grouped', 3],
    ['plain', 30],
    ['pipelined', 300],
  ])('a %s push is applied up to the limit of an account', async (_name, limit) => {
    limitTasksTo(limit);

    const refusals = await user.push(...createTasks(limit + 1));

    expect(refusals).toMatchObject([{ index: limit, code: 'too_large' }]);
    expect(await user.all('task')).toHaveLength(limit);
  });

  test('edits and repeated changes are not counted', async () => {
    limitTasksTo(3);
    const [first, second] = createTasks(2);
    await user.save(first, edit(first, { notes: 'Once' }));
    await user.save(first, second, edit(first, { notes: 'Twice' }));

    expect(await user.push(...createTasks(2))).toMatchObject([{ index: 1 }]);
  });

  test('a full account can still edit and delete', async () => {
    limitTasksTo(1);
    const task = newTask();
    await user.save(task);

    expect(await user.push(edit(task, { notes: 'Hi' }), edit(task, { deleted: true }))).toEqual([]);
  });

  test('a full trip does not affect another', async () => {
    // The trip and its owner's traveller are two of them.
    jest.replaceProperty(LIMITS, 'tripRecords', 3);
    const [fullTrip, otherTrip] = [newTrip(), newTrip()];
    const createItem = (trip) => createIn(trip, 'packingItem', { name: 'Socks' });
    await user.save(fullTrip, otherTrip, createItem(fullTrip));

    expect(await user.push(createItem(fullTrip), createItem(otherTrip))).toEqual([
      {
        index: 0,
        code: 'too_large',
        message:
          'A trip holds up to 3 items, counting deleted ones. This one stays on this device.',
      },
    ]);
  });

  test("deleted trips count against a Premium account's limit", async () => {
    jest.replaceProperty(LIMITS, 'accountTrips', 3);
    await server.makePremium(user);
    const deletedTrip = newTrip();
    await user.save(deletedTrip, newTrip(), edit(deletedTrip, { deleted: true }));

    expect(await user.push(newTrip(), newTrip())).toMatchObject([{ index: 1, code: 'too_large' }]);
  });

  describe('a task past the limit', () => {
    let phone;
    beforeEach(async () => {
      limitTasksTo(0);
      phone = await openEngine(server, user);
      phone.write.create('task', { title: 'One too many' });
      await phone.sync();
      phone = await phone.restart();
    });

    test('stays on its device, under Not synced with the reason', () => {
      expect(phone.plans().openTasks()).toMatchObject([{ title: 'One too many' }]);
      expect(phone.notSynced()).toMatchObject([
        { changes: [{ reason: expect.stringContaining('An account holds up to') }] },
      ]);
    });

    test('is sent by Retry once there is room', async () => {
      limitTasksTo(1);
      retryScope(phone.local, undefined);
      await phone.sync();

      expect(await user.all('task')).toMatchObject([{ title: 'One too many' }]);
    });
  });
});
