import { ApiError } from '@/shared/api';
import { removeAll } from '@/shared/services';
import { InvalidRecordError } from '@/shared/sync';
import { discardScope, retryScope } from '@/shared/sync/client/refusals';
import { edit, newTask, newTrip } from '../support/changes';
import { describeInMemory } from '../support/eachStore';
import { createBrowserTabs } from '../support/memoryDevice';
import { openEngine, syncAll, transportTo } from './support/engine';

describeInMemory('a change that cannot be synced', (server) => {
  async function collaboratorsPhone() {
    const [owner, friend, trip] = [await server.signIn(), await server.signIn(), newTrip()];
    await owner.save(trip);
    await server.addMember(trip, friend);
    const phone = await openEngine(server, friend);
    await phone.sync();
    return { owner, trip, phone };
  }

  async function phoneWithThirdTrip() {
    const user = await server.signIn();
    const first = newTrip();
    await user.save(first, newTrip());
    const phone = await openEngine(server, user);
    const tripId = phone.write.create('trip', newTrip({ name: 'Third' }).fields);
    phone.write.create('packingItem', { tripId, name: 'Socks' });
    await syncAll(phone);
    return { user, first, phone, tripId };
  }

  test('is sent again if a restore lost it between its push and the next pull', async () => {
    const user = await server.signIn();
    const transport = transportTo(server, user);
    const phone = await openEngine(server, user, { transport });
    await phone.sync();
    jest.spyOn(transport, 'push').mockResolvedValueOnce({ refused: [] });
    await server.services.stores.scopes.renewEpoch();

    phone.write.create('task', { title: 'Acknowledged' });
    await syncAll(phone);

    expect(await user.all('task')).toMatchObject([{ title: 'Acknowledged' }]);
  });

  test('is not listed by a tab that repeats what another tab has synced', async () => {
    const [user, openTab] = [await server.signIn(), createBrowserTabs()];
    const firstTab = await openEngine(server, user, { tabs: openTab() });
    const id = firstTab.write.create('trip', newTrip().fields);
    const secondTab = await firstTab.restart({ tabs: openTab() });
    secondTab.write.remove('trip', { id });
    await secondTab.sync();

    await firstTab.sync();

    expect([firstTab.notSynced(), firstTab.plans().trips()]).toEqual([[], []]);
  });

  test('is listed with its reason, blocks nothing, and leaves the record as the server has it', async () => {
    const { trip, phone } = await collaboratorsPhone();
    phone.write.update('trip', trip, { name: 'Mine now' });
    phone.write.create('packingItem', { tripId: trip.id, name: 'Socks' });
    await phone.sync();

    const restarted = await phone.restart();
    expect(restarted.notSynced()).toMatchObject([
      { tripId: trip.id, isTripLost: false, changes: [{ reason: expect.stringMatching(/owner/) }] },
    ]);
    expect(restarted.plans().trips()).toMatchObject([{ name: 'Kyoto' }]);
    expect(restarted.state().pendingCount).toBe(0);

    discardScope(restarted.local, trip.id);
    expect((await restarted.restart()).notSynced()).toEqual([]);
  });

  test('stays on its device as a third trip, and goes up once there is room', async () => {
    const { user, first, phone, tripId } = await phoneWithThirdTrip();
    expect(phone.plans().inTrip('packingItem', tripId)).toHaveLength(1);
    expect(phone.notSynced()).toMatchObject([{ tripName: 'Third', isTripLost: false }]);

    await user.save(edit(first, { deleted: true }));
    await syncAll(phone);

    expect(phone.notSynced()).toEqual([]);
    expect(await user.all('packingItem')).toMatchObject([{ tripId, name: 'Socks' }]);
  });

  test('in a third trip is discarded with that trip, even if it was not sent yet', async () => {
    const { phone, tripId } = await phoneWithThirdTrip();
    phone.write.create('packingItem', { tripId, name: 'Hat' });

    discardScope(phone.local, tripId);
    await phone.sync();

    expect(phone.notSynced()).toEqual([]);
  });

  test('is discarded without the pending changes of a trip that the server has', async () => {
    const { owner, trip, phone } = await collaboratorsPhone();
    phone.write.update('trip', trip, { name: 'Mine now' });
    await phone.sync();
    phone.write.create('packingItem', { tripId: trip.id, name: 'Hat' });

    discardScope(phone.local, trip.id);
    await phone.sync();

    expect(await owner.all('packingItem')).toMatchObject([{ name: 'Hat' }]);
  });

  test('in a third trip gives the unsynced trip as its reason', async () => {
    const { phone } = await phoneWithThirdTrip();

    expect(phone.notSynced()[0].changes).toMatchObject([
      { kind: 'trip', reason: expect.stringContaining('free plan') },
      { kind: 'packingItem', reason: 'This syncs as soon as its trip does.' },
    ]);
  });

  test('goes with a third trip that the user deletes', async () => {
    const { user, phone, tripId } = await phoneWithThirdTrip();
    phone.write.remove('trip', { id: tripId });
    await syncAll(phone);

    expect([phone.notSynced(), phone.plans().trips().length]).toEqual([[], 2]);
    expect(await user.all('trip')).toHaveLength(2);
  });

  test('is kept, with its names, when its trip is lost', async () => {
    const { owner, trip, phone } = await collaboratorsPhone();
    phone.write.create('itineraryItem', { tripId: trip.id, title: 'Tea ceremony' });
    await owner.save(edit(trip, { deleted: true }));
    await phone.sync();

    expect(phone.plans().inTrip('itineraryItem', trip.id)).toEqual([]);
    expect(phone.notSynced()).toMatchObject([
      { tripName: 'Kyoto', isTripLost: true, changes: [{ title: 'Tea ceremony' }] },
    ]);
  });

  test('does not report its trip as lost before the first pull of a new session', async () => {
    const { trip, phone } = await collaboratorsPhone();
    phone.write.update('trip', trip, { name: 'Mine now' });
    await phone.sync();
    await removeAll(phone.local.options.cache);

    const restarted = await phone.restart();

    expect(restarted.notSynced()).toMatchObject([{ tripId: trip.id, isTripLost: false }]);
  });

  test('is singled out when a proxy turns its whole batch away, and Retry keeps its stamp', async () => {
    const user = await server.signIn();
    const direct = transportTo(server, user);
    let limit = 5000;
    const push = async (changes) => {
      if (JSON.stringify(changes).length > limit)
        throw new ApiError({ status: 413, body: '<html>' });
      return direct.push(changes);
    };
    const phone = await openEngine(server, user, { transport: { ...direct, push } });
    for (const notes of ['', '', 'x'.repeat(6000), ''])
      phone.write.create('task', { title: 'Task', notes });
    await phone.sync();
    expect(await user.all('task')).toHaveLength(3);

    const [{ change }] = phone.state().refused;
    limit = Infinity;
    retryScope(phone.local, undefined);
    await phone.sync();
    expect(await user.read(change)).toMatchObject({ updatedAt: change.updatedAt });
  });

  test('is never queued if it is invalid, and neither is the rest of its batch', async () => {
    const phone = await openEngine(server, await server.signIn());
    const addBoth = () => ['Fine', ''].forEach((title) => phone.write.create('task', { title }));

    expect(() => phone.write.batch(addBoth)).toThrow(InvalidRecordError);
    expect([phone.plans().openTasks(), phone.state().pendingCount]).toEqual([[], 0]);
  });
});

describeInMemory('an abandoned pull', (server) => {
  test('is ignored when its answer comes after all', async () => {
    const user = await server.signIn();
    await user.save(newTask());
    const phone = await openEngine(server, user);
    const attempt = new AbortController();

    const pulling = phone.client.pull(attempt.signal);
    attempt.abort();

    await expect(pulling).rejects.toThrow('abandoned');
    expect(phone.plans().openTasks()).toEqual([]);
  });
});
