import { momentOf, progressOf, tickAt, XP } from '@dayfarer/core/progress';
import { routineInstanceId } from '@dayfarer/core/records';
import { describeOnEachStore } from '../support/eachStore';
import { openEngine, syncAll } from './support/engine';

const DAY_MS = 24 * 3600_000;

describeOnEachStore('two devices', (server) => {
  async function twoDevices(phoneOptions?) {
    const user = await server.signIn();
    return [await openEngine(server, user, phoneOptions), await openEngine(server, user)];
  }

  test('keep both edits and all new tasks after one was idle for 30 days', async () => {
    const [phone, tablet] = await twoDevices();
    const task = { id: phone.write.create('task', { title: 'Old title' }) };
    await syncAll(phone, tablet);

    server.advanceClock(30 * DAY_MS);
    phone.write.update('task', task, { title: 'New title' });
    for (let count = 0; count < 20; count += 1)
      phone.write.create('task', { title: `Task ${count}` });
    await phone.sync();
    tablet.write.update('task', task, { notes: 'New notes' });
    await syncAll(tablet, phone);

    for (const device of [phone, tablet]) {
      expect(device.plans().find('task', task)).toMatchObject({
        title: 'New title',
        notes: 'New notes',
      });
      expect(device.plans().openTasks()).toHaveLength(21);
    }
  });

  test('keep an item deleted that an offline one changes later', async () => {
    const [phone, tablet] = await twoDevices();
    const trip = { name: 'Kyoto', startDate: '2027-04-05', endDate: '2027-04-08', currency: 'EUR' };
    const tripId = phone.write.create('trip', trip);
    const item = { tripId, id: phone.write.create('packingItem', { tripId, name: 'Socks' }) };
    await syncAll(phone, tablet);

    phone.write.remove('packingItem', item);
    await phone.sync();
    server.advanceClock(60_000);
    tablet.write.update('packingItem', item, { qty: 4 });
    await syncAll(tablet, phone);

    expect(
      [phone, tablet].flatMap((device) => device.plans().inTrip('packingItem', tripId))
    ).toEqual([]);
  });

  test('let a later edit beat one from a clock that is a year ahead', async () => {
    let errorMs = 365 * DAY_MS;
    const [phone, tablet] = await twoDevices({ now: () => server.now().getTime() + errorMs });
    const task = { id: phone.write.create('task', { title: 'x' }) };
    await syncAll(phone, tablet);
    tablet.write.update('task', task, { title: 'y' });
    const titles = () => [phone, tablet].map((device) => device.plans().find('task', task).title);

    await syncAll(tablet, phone);
    expect(titles()).toEqual(['y', 'y']);

    errorMs = 0;
    await syncAll(phone, tablet);
    expect(titles()).toEqual(['y', 'y']);

    phone.write.update('task', task, { title: 'z' });
    await syncAll(phone, tablet);
    expect(titles()).toEqual(['z', 'z']);
  });

  test('let an edit beat what it was made on, after a restart with a clock set back', async () => {
    const [phone, tablet] = await twoDevices();
    const task = { id: tablet.write.create('task', { title: 'First' }) };
    await syncAll(tablet, phone);

    const slowPhone = await phone.restart({ now: () => server.now().getTime() - 365 * DAY_MS });
    slowPhone.write.update('task', task, { title: 'Second' });
    await syncAll(slowPhone, tablet);

    expect(tablet.plans().find('task', task).title).toBe('Second');
  });

  test('end with one ticked instance when both generate it', async () => {
    const [phone, tablet] = await twoDevices();
    const routineId = phone.write.create('routine', { title: 'Run', weekdays: [1] });
    const instance = {
      id: routineInstanceId(routineId, '2027-04-05'),
      title: 'Run',
      dueDate: '2027-04-05',
      routineId,
    };
    const now = momentOf(server.now());
    phone.write.generate('task', instance);
    phone.write.update('task', instance, tickAt(now, XP.routineInstance, new Map()));
    await phone.sync();
    tablet.write.generate('task', instance);
    await syncAll(tablet, phone);

    for (const device of [phone, tablet]) {
      expect(device.plans().tasksDueOn('2027-04-05')).toMatchObject([{ done: true }]);
      expect(progressOf(device.plans().tickDays(), now).xp).toBe(5);
    }
  });

  test('never mix the two dates of a trip', async () => {
    const [phone, tablet] = await twoDevices();
    const fields = {
      name: 'Kyoto',
      startDate: '2027-04-05',
      endDate: '2027-04-20',
      currency: 'EUR',
    };
    const trip = { id: phone.write.create('trip', fields) };
    await syncAll(phone, tablet);

    phone.write.update('trip', trip, { endDate: '2027-04-08' });
    server.advanceClock(1000);
    tablet.write.update('trip', trip, { startDate: '2027-04-15' });
    await syncAll(phone, tablet);

    expect(phone.plans().trips()).toMatchObject([
      { startDate: '2027-04-15', endDate: '2027-04-20' },
    ]);
  });
});
